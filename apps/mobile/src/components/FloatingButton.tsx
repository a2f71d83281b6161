import type { ReactNode } from "react";
import { FAB } from "react-native-paper";
import { useKratjeTheme } from "@/styles/themed";

export function FloatingButton({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  const { colors } = useKratjeTheme();
  return (
    <FAB
      icon="plus"
      accessibilityLabel={label}
      color={colors.onPrimary}
      style={{ backgroundColor: colors.primary }}
      onPress={onPress}
    />
  );
}
