import type { ReactNode } from "react";
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { Icon } from "react-native-paper";
import { useKratjeTheme } from "@/styles/themed";

interface Props {
  icon: string;
  label: string;
  size?: number;
  iconColor?: string;
  containerColor?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** Much lighter than Paper's icon button, which counts in a list that has one on every row. */
export function IconAction({
  icon,
  label,
  size = 24,
  iconColor,
  containerColor,
  disabled,
  style,
  onPress,
}: Props): ReactNode {
  const { colors } = useKratjeTheme();
  const whilePressed = containerColor ? styles.dimmed : { backgroundColor: colors.surfaceDisabled };
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: containerColor },
        style,
        pressed && whilePressed,
      ]}
      onPress={() => onPress()}
    >
      <Icon
        source={icon}
        size={size}
        color={disabled ? colors.onSurfaceDisabled : (iconColor ?? colors.onSurface)}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    width: 48,
    height: 48,
    borderRadius: 24,
    overflow: "hidden",
  },
  dimmed: { opacity: 0.7 },
});
