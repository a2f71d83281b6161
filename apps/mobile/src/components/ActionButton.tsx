import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";
import { useNoticeable } from "@/hooks/use-noticeable";
import { useKratjeTheme } from "@/styles/themed";

interface Props {
  label: string;
  icon?: string;
  tone?: "main" | "side" | "quiet" | "danger" | "quietDanger";
  disabled?: boolean;
  busy?: boolean;
  /** Shares the width of a `ButtonRow` with its neighbours. */
  grow?: boolean;
  onPress(): void;
}

const CLEAR = "transparent";

/** Unlike Paper's button, this one wraps its label, which Dutch and large text both need. */
export function ActionButton({
  label,
  icon,
  tone = "main",
  disabled,
  busy,
  grow,
  onPress,
}: Props): ReactNode {
  const { colors } = useKratjeTheme();
  const spinning = useNoticeable(busy === true);
  const { ground, edge, ink } = {
    main: { ground: colors.primary, edge: colors.primary, ink: colors.onPrimary },
    side: { ground: CLEAR, edge: colors.primary, ink: colors.primary },
    quiet: { ground: CLEAR, edge: CLEAR, ink: colors.primary },
    danger: { ground: colors.error, edge: colors.error, ink: colors.onError },
    quietDanger: { ground: CLEAR, edge: CLEAR, ink: colors.error },
    disabled: {
      ground: tone === "quiet" ? CLEAR : colors.surfaceDisabled,
      edge: CLEAR,
      ink: colors.outline,
    },
  }[disabled ? "disabled" : tone];

  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      aria-busy={busy}
      borderless
      disabled={disabled}
      rippleColor={`${ink}29`}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: ground, borderColor: edge }, grow && styles.grow]}
    >
      <View style={styles.content}>
        {spinning ? (
          <ActivityIndicator color={ink} aria-hidden />
        ) : (
          icon && <Icon source={icon} size={20} color={ink} />
        )}
        <Text variant="labelLarge" style={[styles.label, { color: ink }]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: 24, borderWidth: 1, maxWidth: "100%" },
  grow: { flexGrow: 1 },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    minHeight: 46,
    paddingHorizontal: 18,
    paddingVertical: 8,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
