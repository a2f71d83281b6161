import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Problem } from "../Problem";
import { useEntry } from "./entry-context";
import { OutlinedInput, type OutlinedInputProps } from "./OutlinedInput";

/** The children come under the input: shortcuts, suggestions or a hint. */
export function TextEntry({ children, ...input }: OutlinedInputProps): ReactNode {
  const { value, problem, change } = useEntry();
  return (
    <View style={styles.entry}>
      <OutlinedInput value={value} onChangeText={change} error={problem !== undefined} {...input} />
      <Problem>{problem}</Problem>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ entry: { gap: 4 } });
