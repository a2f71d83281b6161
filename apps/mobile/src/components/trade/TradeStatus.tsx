import type { Trade } from "@kratje/schemas";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useSecondsLeft } from "@/hooks/use-seconds-left";
import { Badge } from "../Badge";
import { Panel } from "../Panel";

function Countdown({ until }: { until: string }): ReactNode {
  const { t } = useTranslation();
  const seconds = useSecondsLeft(Date.parse(until));
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
  return <Badge icon="timer-outline" text={t("trade.timeLeft", { time })} />;
}

interface Props extends PropsWithChildren {
  title: string;
  advice?: string;
  trade: Trade;
}

export function TradeStatus({ title, advice, trade, children }: Props): ReactNode {
  useAnnouncement(title);
  return (
    <Panel>
      <View style={styles.middle}>
        <Text variant="titleLarge" role="heading" aria-live="polite" style={styles.text}>
          {title}
        </Text>
        {children}
        {advice && (
          <Text variant="bodySmall" style={styles.text}>
            {advice}
          </Text>
        )}
        {trade.state !== "confirmed" && <Countdown until={trade.expires_at} />}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: "center", gap: 10 },
  text: { textAlign: "center" },
});
