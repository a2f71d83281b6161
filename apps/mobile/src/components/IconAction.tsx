import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "react-native-paper";
import { useKratjeTheme } from "@/styles/themed";

type Props = ComponentProps<typeof IconButton> & { label: string };

export function IconAction({ label, style, ...button }: Props): ReactNode {
  const { colors } = useKratjeTheme();
  return (
    <IconButton
      iconColor={colors.onSurface}
      accessibilityLabel={label}
      style={[styles.button, style]}
      {...button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: 48, height: 48, borderRadius: 24, margin: 0 },
});
