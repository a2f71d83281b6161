import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "react-native-paper";
import { useKratjeTheme } from "@/styles/themed";

export interface Emblem {
  icon: string;
  /** Red, for what has gone wrong or can't be taken back. */
  alarming?: boolean;
  /** A list's own, in place of the app's green. */
  colors?: { badge: string; ink: string };
}

export function IconDisc({ icon, alarming, colors, size }: Emblem & { size: number }): ReactNode {
  const theme = useKratjeTheme().colors;
  const usual = alarming
    ? { badge: theme.errorContainer, ink: theme.error }
    : { badge: theme.primaryContainer, ink: theme.primary };
  const { badge, ink } = colors ?? usual;
  const shape = { width: size, height: size, borderRadius: size / 2 };

  return (
    <View style={[styles.disc, shape, { backgroundColor: badge }]}>
      <Icon source={icon} size={size / 2} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({ disc: { alignItems: "center", justifyContent: "center" } });
