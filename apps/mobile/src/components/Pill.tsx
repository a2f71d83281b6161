import type { PropsWithChildren, ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";
import { BADGE_RADIUS, TARGET } from "@/styles/theme";
import { useKratjeTheme } from "@/styles/themed";

interface Props {
  label: string;
  icon?: string;
  filled?: boolean;
  /** Makes the pill a choice that is on when filled. */
  role?: "radio" | "checkbox";
  /** Lines up pills whose labels are about as long. */
  minWidth?: number;
  onPress(): void;
}

/** A chip inside a target that is large enough for a thumb. */
export function Pill({
  label,
  icon,
  filled = false,
  role,
  minWidth = TARGET,
  onPress,
}: Props): ReactNode {
  const { colors } = useKratjeTheme();
  const ink = filled ? colors.onPrimaryContainer : colors.onSurfaceVariant;
  const look = filled
    ? {
        backgroundColor: colors.primaryContainer,
        borderColor: role ? colors.primary : colors.primaryContainer,
      }
    : { borderColor: colors.outlineVariant };

  return (
    <Pressable
      role={role ?? "button"}
      aria-checked={role && filled}
      style={({ pressed }) => [styles.target, { minWidth }, pressed && styles.pressed]}
      onPress={() => onPress()}
    >
      <View style={[styles.chip, look]}>
        {icon && <Icon source={icon} size={16} color={ink} />}
        <Text variant="titleSmall" style={[styles.label, { color: ink }]}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

export function Pills({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.wrap}>{children}</View>;
}

const styles = StyleSheet.create({
  wrap: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
  target: {
    justifyContent: "center",
    maxWidth: "100%",
    minHeight: TARGET,
    paddingVertical: 4,
  },
  pressed: { opacity: 0.6 },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: BADGE_RADIUS,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
