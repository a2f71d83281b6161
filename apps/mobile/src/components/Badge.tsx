import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";
import { BADGE_RADIUS } from "@/styles/theme";
import { useKratjeTheme } from "@/styles/themed";

interface Props {
  text: string;
  /** What a screen reader says, where the icon carries part of the meaning. */
  spoken?: string;
  icon?: string;
  /** The app's green, unless given. */
  ink?: string;
  ground?: string;
  large?: boolean;
}

export function Badge({ text, spoken = text, icon, large, ...look }: Props): ReactNode {
  const { colors } = useKratjeTheme();
  const { ink = colors.onPrimaryContainer, ground = colors.primaryContainer } = look;
  return (
    <View
      accessible
      role="img"
      aria-label={spoken}
      style={[styles.badge, { backgroundColor: ground }]}
    >
      {icon && <Icon source={icon} size={large ? 17 : 14} color={ink} />}
      <Text variant={large ? "titleMedium" : "titleSmall"} style={{ color: ink }}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: BADGE_RADIUS,
  },
});
