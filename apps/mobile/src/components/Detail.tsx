import type { ReactNode } from "react";
import { Text } from "react-native-paper";
import { useKratjeTheme } from "@/styles/themed";

interface Props {
  color?: string;
  children?: string | null;
}

/** A muted line of text, or nothing if there is none. */
export function Detail({ color, children }: Props): ReactNode {
  const { colors } = useKratjeTheme();
  if (!children) return null;
  return (
    <Text variant="bodySmall" style={{ color: color ?? colors.onSurfaceVariant }}>
      {children}
    </Text>
  );
}
