import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { TextInput } from "react-native-paper";
import { BADGE_RADIUS } from "@/styles/theme";
import { themedStyles } from "@/styles/themed";
import { Problem } from "../Problem";
import { useEntry } from "./entry-context";

/** The children come under the input: shortcuts, suggestions or a hint. */
type Props = Omit<ComponentProps<typeof TextInput>, "label" | "value" | "onChangeText"> & {
  label: string;
};

export function TextEntry({ label, children, ...input }: Props): ReactNode {
  const styles = useStyles();
  const { value, problem, change } = useEntry();

  return (
    <View style={styles.entry}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        value={value}
        onChangeText={change}
        error={problem !== undefined}
        style={[styles.input, input.multiline && styles.tall]}
        outlineStyle={styles.outline}
        {...input}
      />
      <Problem>{problem}</Problem>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  entry: { gap: 4 },
  input: { backgroundColor: colors.surface },
  tall: { minHeight: 96 },
  outline: { borderRadius: BADGE_RADIUS },
}));
