import type { ReactNode } from "react";
import { Text } from "react-native-paper";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useKratjeTheme } from "@/styles/themed";

/** Says what is wrong, to screen readers too, or shows nothing. */
export function Problem({ children }: { children?: string | null }): ReactNode {
  const { colors } = useKratjeTheme();
  useAnnouncement(children);

  if (!children) return null;
  return (
    <Text variant="bodySmall" role="alert" style={{ color: colors.error }}>
      {children}
    </Text>
  );
}
