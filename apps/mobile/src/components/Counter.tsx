import { readWhole } from "@kratje/rules/numbers";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { useEchoed } from "@/hooks/use-echoed";
import { CARD_RADIUS } from "@/styles/theme";
import { themedStyles } from "@/styles/themed";
import { IconAction } from "./IconAction";

interface Props {
  label: string;
  /** As typed, so it may be no number yet. */
  value: string;
  min: number;
  max: number;
  onChange(value: string): void;
}

export function Counter({ label, value, min, max, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const echoed = useEchoed(value, onChange);
  const count = readWhole(value) ?? 0;
  const step = (by: number): void => onChange(String(Math.min(Math.max(count + by, min), max)));

  return (
    <View style={styles.row}>
      <IconAction
        icon="minus"
        label={t("form.fewer")}
        disabled={count <= min}
        style={styles.step}
        onPress={() => step(-1)}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={1.4}
        {...echoed}
        style={styles.count}
      />
      <IconAction
        icon="plus"
        label={t("form.more")}
        disabled={count >= max}
        style={styles.step}
        onPress={() => step(1)}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors, fonts }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: 4 },
  step: { borderWidth: 1, borderRadius: CARD_RADIUS, borderColor: colors.outline },
  count: {
    width: 88,
    minHeight: 48,
    padding: 0,
    fontFamily: fonts.headlineMedium.fontFamily,
    fontSize: 26,
    fontWeight: "700",
    textAlign: "center",
    color: colors.onSurface,
  },
}));
