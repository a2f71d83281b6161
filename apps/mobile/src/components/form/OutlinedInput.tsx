import type { ComponentProps, ReactNode } from "react";
import { TextInput } from "react-native-paper";
import { BADGE_RADIUS } from "@/styles/theme";
import { themedStyles } from "@/styles/themed";

export type OutlinedInputProps = Omit<ComponentProps<typeof TextInput>, "label"> & {
  label: string;
};

export function OutlinedInput(input: OutlinedInputProps): ReactNode {
  const styles = useStyles();
  return (
    <TextInput
      mode="outlined"
      aria-label={input.label}
      style={[styles.input, input.multiline && styles.tall]}
      outlineStyle={styles.outline}
      {...input}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  input: { backgroundColor: colors.surface },
  tall: { minHeight: 96 },
  outline: { borderRadius: BADGE_RADIUS },
}));
