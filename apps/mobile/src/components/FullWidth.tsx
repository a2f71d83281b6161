import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/styles/theme";

/** Lets rows, which bring their own padding, reach the edges of a padded sheet or card. */
export function FullWidth({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.wide}>{children}</View>;
}

const styles = StyleSheet.create({ wide: { marginHorizontal: -SPACE } });
