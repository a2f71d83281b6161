import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";
import { CARD_RADIUS } from "@/styles/theme";
import { useKratjeTheme } from "@/styles/themed";

export interface Segment<T> {
  value: T;
  label: string;
  icon?: string;
  /** Its own colours when chosen, in place of the app's green. */
  colors?: { accent: string; ink: string; tint: string };
}

interface Props<T> {
  segments: Segment<T>[];
  value: T | undefined;
  onChange(value: T): void;
}

/** One choice out of a few, all in view. */
export function Segments<const T>({ segments, value, onChange }: Props<T>): ReactNode {
  const { colors } = useKratjeTheme();
  const green = {
    accent: colors.primary,
    ink: colors.onPrimaryContainer,
    tint: colors.primaryContainer,
  };
  const plain = {
    accent: colors.outlineVariant,
    ink: colors.onSurfaceVariant,
    tint: colors.surface,
  };

  return (
    <View role="radiogroup" style={styles.row}>
      {segments.map((segment) => {
        const chosen = segment.value === value;
        const { accent, ink, tint } = chosen ? (segment.colors ?? green) : plain;
        return (
          <TouchableRipple
            key={segment.label}
            role="radio"
            aria-checked={chosen}
            borderless
            style={[styles.segment, { borderColor: accent, backgroundColor: tint }]}
            onPress={() => onChange(segment.value)}
          >
            <View style={styles.content}>
              {segment.icon && <Icon source={segment.icon} size={20} color={ink} />}
              <Text variant="labelLarge" style={{ color: ink }}>
                {segment.label}
              </Text>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  segment: { flexGrow: 1, minWidth: "30%", borderRadius: CARD_RADIUS, borderWidth: 1.5 },
  content: { alignItems: "center", justifyContent: "center", gap: 2, minHeight: 44, padding: 7 },
});
