import type { Share } from "@kratje/rules/overview";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { SPACE } from "@/styles/theme";
import { themedStyles } from "@/styles/themed";
import { ActionButton } from "../ActionButton";
import { Detail } from "../Detail";
import { useFilterLabel } from "../filters/use-filter-label";
import { RowPanel } from "../Panel";
import { Section } from "../Section";
import { useShowList } from "./use-show-list";

const FIRST_SHOWN = 6;

interface Props {
  title: string;
  field: "place" | "style" | "year";
  shares: Share<string | number>[];
}

/** Bars that each carry their name and number as text. */
export function ShareChart({ title, field, shares }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const labelOf = useFilterLabel();
  const showList = useShowList();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const most = shares.reduce((max, { bottles }) => Math.max(max, bottles), 0);
  if (most === 0) return null;

  return (
    <Section title={title}>
      <RowPanel>
        <View style={styles.bars}>
          {shares.slice(0, shown).map(({ key, bottles }) => (
            <TouchableRipple
              key={key}
              role="button"
              onPress={() => showList({ filter: { [field]: key } })}
            >
              <View style={styles.share}>
                <View style={styles.caption}>
                  <Text variant="bodyMedium" style={styles.name}>
                    {labelOf({ [field]: key })}
                  </Text>
                  <Detail>{t("common.bottles", { count: bottles })}</Detail>
                </View>
                <View style={styles.track}>
                  <View style={[styles.bar, { width: `${(100 * bottles) / most}%` }]} />
                </View>
              </View>
            </TouchableRipple>
          ))}
        </View>
        {shares.length > shown && (
          <ActionButton
            tone="quiet"
            label={t("common.seeAll", { count: shares.length })}
            onPress={() => setShown(Infinity)}
          />
        )}
      </RowPanel>
    </Section>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bars: { paddingTop: 6, paddingBottom: 10 },
  share: { gap: 3, paddingHorizontal: SPACE, paddingVertical: 7 },
  caption: { flexDirection: "row", alignItems: "center", gap: 8 },
  name: { flex: 1 },
  track: { borderRadius: 4, backgroundColor: colors.surfaceVariant },
  bar: { height: 8, borderRadius: 4, backgroundColor: colors.primary },
}));
