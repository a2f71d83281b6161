import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { Text } from "react-native-paper";
import { useKratjeTheme } from "@/styles/themed";

/** Says what is wrong, to screen readers too, or shows nothing. */
export function Problem({ children }: { children?: string | null }): ReactNode {
  const { colors } = useKratjeTheme();
  useEffect(() => {
    if (children) AccessibilityInfo.announceForAccessibility(children);
  }, [children]);

  if (!children) return null;
  return (
    <Text variant="bodySmall" role="alert" style={{ color: colors.error }}>
      {children}
    </Text>
  );
}
