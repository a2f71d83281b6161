import { checkHealth } from "@kratje/client/api/account-calls";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServerQuery } from "@/hooks/use-server-query";
import { useKratjeSelector } from "@/store";
import { Intro } from "../Intro";
import { LinkRow } from "../LinkRow";
import { RowPanel } from "../Panel";
import { Screen } from "../Screen";
import { ScrollBody } from "../ScrollBody";
import { hasFailed, Unanswered } from "../Unanswered";

export function TradeHome(): ReactNode {
  const { t } = useTranslation();
  const health = useServerQuery(checkHealth, { enabled: useIsFocused() });
  const live = useKratjeSelector((state) => state.device.liveTrade);

  return (
    <Screen tab title={t("trade.title")}>
      {hasFailed(health) ? (
        <Unanswered queries={[health]} />
      ) : (
        <ScrollBody>
          <Intro icon="handshake-outline" text={t("trade.how")} />
          {live && (
            <RowPanel>
              <LinkRow
                href={`/trades/${live.code}`}
                icon="timer-sand"
                title={t("trade.resume")}
                details={[t("trade.oneAtATime")]}
              />
            </RowPanel>
          )}
          <RowPanel>
            <LinkRow
              href="/trades/offer"
              icon="qrcode"
              title={t("trade.offer")}
              details={[t("trade.offerHow")]}
            />
            <LinkRow
              href="/trades/receive"
              icon="qrcode-scan"
              title={t("trade.receive")}
              details={[t("trade.receiveHow")]}
            />
          </RowPanel>
          <Intro icon="lock-outline" text={t("trade.privacy")} />
        </ScrollBody>
      )}
    </Screen>
  );
}
