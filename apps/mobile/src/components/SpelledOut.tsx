import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

/** A code, large enough to read across a table. */
export function SpelledOut({ children }: { children: string }): ReactNode {
  return (
    <Text
      variant={children.length > 9 ? "titleLarge" : "headlineMedium"}
      selectable
      style={styles.code}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ code: { textAlign: "center", letterSpacing: 2 } });
