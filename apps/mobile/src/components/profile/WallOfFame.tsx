import type { Wall } from "@kratje/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { SPACE } from "@/styles/theme";
import { themedStyles } from "@/styles/themed";
import { Detail } from "../Detail";
import { RowPanel } from "../Panel";
import { Row } from "../Row";
import { Section } from "../Section";

const PODIUM = 3;

export function WallOfFame({ entries, ownName }: Wall & { ownName: string | null }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Section icon="trophy-outline" title={t("profile.wall")}>
      <RowPanel>
        {entries.length === 0 && (
          <Row title={t("profile.emptyWall")} details={[t("profile.emptyWallAdvice")]} />
        )}
        {entries.map(({ rank, display_name: name, caps }) => (
          <View key={name} accessible style={[styles.row, name === ownName && styles.own]}>
            <View style={[styles.rank, rank <= PODIUM && styles.podium]}>
              <Text variant="titleSmall" style={rank <= PODIUM && styles.podiumText}>
                {rank}
              </Text>
            </View>
            <Text variant="titleMedium" style={styles.name}>
              {name === ownName ? t("profile.you", { name }) : name}
            </Text>
            <Detail>{t("profile.caps", { count: caps })}</Detail>
          </View>
        ))}
      </RowPanel>
    </Section>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: SPACE,
    paddingVertical: 10,
  },
  own: { backgroundColor: colors.primaryContainer },
  rank: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: 32,
    minHeight: 32,
    borderRadius: 16,
    backgroundColor: colors.surfaceVariant,
  },
  podium: { backgroundColor: colors.primary },
  podiumText: { color: colors.onPrimary },
  name: { flex: 1 },
}));
