import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { Icon } from "react-native-paper";
import { useKratjeTheme } from "@/styles/themed";
import { Row, type RowProps } from "./Row";

export function LinkRow({ href, children, ...row }: RowProps & { href: Href }): ReactNode {
  const { colors } = useKratjeTheme();
  return (
    <Row {...row} onPress={() => router.navigate(href)}>
      {children}
      <Icon source="chevron-right" size={22} color={colors.onSurfaceVariant} />
    </Row>
  );
}
