import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/styles/themed";
import { Row, type RowProps } from "./Row";

interface Props extends Pick<RowProps, "title" | "details"> {
  on: boolean;
  onChange(on: boolean): void;
}

/** The whole row is the switch, so the switch itself is only its picture. */
export function SwitchRow({ on, onChange, ...row }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Row {...row} choice={{ role: "switch", checked: on }} onPress={() => onChange(!on)}>
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={on ? styles.knobOn : styles.knob} />
      </View>
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    justifyContent: "center",
    width: 52,
    height: 32,
    borderWidth: 2,
    borderRadius: 16,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
  knob: { width: 16, height: 16, marginLeft: 6, borderRadius: 8, backgroundColor: colors.outline },
  knobOn: {
    width: 24,
    height: 24,
    marginLeft: 22,
    borderRadius: 12,
    backgroundColor: colors.onPrimary,
  },
}));
