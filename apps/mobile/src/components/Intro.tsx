import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { type Emblem, IconDisc } from "./IconDisc";

/** Says at the top of a screen what it is for. */
export function Intro({ text, ...emblem }: Emblem & { text: string }): ReactNode {
  return (
    <View style={styles.row}>
      <IconDisc {...emblem} size={48} />
      <Text variant="bodyMedium" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 14 },
  text: { flex: 1, alignSelf: "center" },
});
