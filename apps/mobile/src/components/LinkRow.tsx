import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { Chevron } from "./Chevron";
import { Row, type RowProps } from "./Row";

export function LinkRow({ href, children, ...row }: RowProps & { href: Href }): ReactNode {
  return (
    <Row {...row} onPress={() => router.navigate(href)}>
      {children}
      <Chevron />
    </Row>
  );
}
