import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SPACE } from "@/styles/theme";
import { useKratjeTheme } from "@/styles/themed";

interface Props extends PropsWithChildren {
  text: string;
  colors?: { ink: string; tint: string };
}

/** A line above a list that sums it up. */
export function Strip({ text, colors, children }: Props): ReactNode {
  const theme = useKratjeTheme();
  const { ink, tint } = colors ?? {
    ink: theme.colors.onSurfaceVariant,
    tint: theme.colors.surfaceVariant,
  };
  return (
    <View style={[styles.strip, { backgroundColor: tint }]}>
      <Text variant="bodySmall" style={[styles.text, { color: ink }]}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1, paddingHorizontal: SPACE, paddingVertical: 8 },
});
