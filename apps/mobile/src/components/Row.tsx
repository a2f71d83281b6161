import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";
import { SPACE } from "@/styles/theme";
import { useKratjeTheme } from "@/styles/themed";
import { Detail } from "./Detail";

export interface RowProps extends PropsWithChildren {
  title: string;
  /** Lines under the title. Empty ones are left out. */
  details?: (string | null | undefined)[];
  icon?: string;
  /** Makes the row a choice. A switch brings its own picture. */
  choice?: { role: "radio" | "checkbox" | "switch"; checked: boolean };
  tone?: "faded" | "danger";
  /** A control of its own at the end of the row. The children are part of the row itself. */
  action?: ReactNode;
  onPress?(): void;
  onLongPress?(): void;
}

const CHOICE_ICONS = {
  radio: { on: "radiobox-marked", off: "radiobox-blank" },
  checkbox: { on: "checkbox-marked", off: "checkbox-blank-outline" },
};

export function Row({
  title,
  details = [],
  icon,
  choice,
  tone,
  action,
  onPress,
  onLongPress,
  children,
}: RowProps): ReactNode {
  const { colors } = useKratjeTheme();
  const ink = tone && { faded: colors.outline, danger: colors.error }[tone];
  const lead =
    choice && choice.role !== "switch"
      ? CHOICE_ICONS[choice.role][choice.checked ? "on" : "off"]
      : icon;

  const content = (
    <View style={[styles.content, Boolean(action) && styles.besideAction]}>
      {lead && (
        <Icon
          source={lead}
          size={24}
          color={choice?.checked ? colors.primary : (ink ?? colors.onSurfaceVariant)}
        />
      )}
      <View style={styles.fill}>
        <Text variant="titleMedium" style={ink && { color: ink }}>
          {title}
        </Text>
        {details.map((line, index) => (
          <Detail key={index} color={ink}>
            {line}
          </Detail>
        ))}
      </View>
      {children}
    </View>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <TouchableRipple
          role={choice?.role ?? "button"}
          aria-checked={choice?.checked}
          style={styles.fill}
          onPress={() => onPress()}
          onLongPress={onLongPress}
        >
          {content}
        </TouchableRipple>
      ) : (
        <View style={styles.fill}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    minHeight: 52,
    paddingHorizontal: SPACE,
    paddingVertical: 9,
  },
  besideAction: { paddingRight: 0 },
});
