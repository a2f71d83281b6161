import { readTakenOut } from "@kratje/client/queries/history";
import { router, useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { useFormats } from "@/contexts/language-context";
import { useCellarQuery } from "@/hooks/use-cellar-query";
import { lastMonths, periodOf } from "@/lib/months";
import { themedStyles } from "@/styles/themed";
import { Detail } from "../Detail";
import { RowPanel } from "../Panel";
import { Section } from "../Section";
import { Unread } from "../Unread";

const MONTHS = 6;
const TALLEST = 80;

export function MonthChart({ today }: { today: string }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useStyles();
  const months = useCellarQuery(
    ["months", today],
    (db) =>
      Promise.all(
        lastMonths(today, MONTHS).map(async (month) => ({
          month,
          count: await readTakenOut(db, periodOf(month)),
        })),
      ),
    { enabled: useIsFocused() },
  );
  if (!months.isSuccess) return <Unread query={months} />;

  const most = Math.max(1, ...months.data.map(({ count }) => count));
  return (
    <Section title={t("overview.perMonth")}>
      <RowPanel>
        <View style={styles.columns}>
          {months.data.map(({ month, count }) => (
            <TouchableRipple
              key={month}
              role="button"
              aria-label={`${formats.month(month)}: ${t("common.bottles", { count })}`}
              style={styles.target}
              onPress={() => router.navigate(`/history?month=${month}`)}
            >
              <View style={styles.column}>
                <Detail>{formats.number(count)}</Detail>
                <View style={[styles.bar, { height: Math.max(2, (TALLEST * count) / most) }]} />
                <Detail>{formats.shortMonth(month)}</Detail>
              </View>
            </TouchableRipple>
          ))}
        </View>
      </RowPanel>
    </Section>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  columns: { flexDirection: "row", paddingHorizontal: 8 },
  target: { flex: 1, justifyContent: "flex-end" },
  column: { alignItems: "center", gap: 3, paddingVertical: 14 },
  bar: { width: 24, borderRadius: 4, backgroundColor: colors.primary },
}));
