import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { CAMERA_COLORS, SPACE } from "@/styles/theme";

export function Viewfinder({ hint, square }: { hint: string; square: boolean }): ReactNode {
  return (
    <View style={styles.layer}>
      <View style={[styles.shade, styles.besideTorch]} />
      <View style={[styles.band, { height: square ? 250 : 170 }]}>
        <View style={styles.shade} />
        <View style={{ width: square ? 250 : 280 }} />
        <View style={styles.shade} />
        <View style={[styles.frame, { width: square ? 256 : 286 }]} />
      </View>
      <View style={styles.shade}>
        <Text variant="titleMedium" style={styles.hint}>
          {hint}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
  shade: { flexGrow: 1, backgroundColor: CAMERA_COLORS.shade },
  besideTorch: { flexBasis: 72, flexShrink: 1 },
  band: { flexDirection: "row", flexShrink: 1, justifyContent: "center", zIndex: 1 },
  frame: {
    position: "absolute",
    top: -3,
    bottom: -3,
    borderWidth: 3,
    borderRadius: 10,
    borderColor: CAMERA_COLORS.ink,
  },
  hint: { padding: SPACE, textAlign: "center", color: CAMERA_COLORS.ink },
});
