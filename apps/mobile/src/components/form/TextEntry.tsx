import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Problem } from "../Problem";
import { useEntry } from "./entry-context";
import { OutlinedInput, type OutlinedInputProps } from "./OutlinedInput";

interface Props extends OutlinedInputProps {
  /** Why saving failed, in a form that has only this field. */
  failure?: string | null;
}

/** The children come under the input: shortcuts, suggestions or a hint. */
export function TextEntry({ failure, children, ...input }: Props): ReactNode {
  const { value, problem = failure, change } = useEntry();
  return (
    <View style={styles.entry}>
      <OutlinedInput value={value} onChangeText={change} error={Boolean(problem)} {...input} />
      <Problem>{problem}</Problem>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ entry: { gap: 4 } });
