import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** Buttons side by side where they fit, and below each other where they don't. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
