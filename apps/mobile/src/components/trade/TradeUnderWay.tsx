import { confirm } from "@kratje/client/trades/trading";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useOnline } from "@/contexts/account-context";
import { Screen } from "../Screen";
import { ScrollBody } from "../ScrollBody";
import { SpelledOut } from "../SpelledOut";
import { BothSides } from "./BothSides";
import { TradeButtons, type TradeStepProps } from "./TradeButtons";
import { TradeCode } from "./TradeCode";
import { TradeStatus } from "./TradeStatus";

/** An offer that waits for a receiver, or an accepted one that waits for the offerer. */
export function TradeUnderWay({ trade, query }: TradeStepProps): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const myTurn = trade.state === "accepted" && trade.role === "offerer";
  const agree = myTurn ? { label: t("trade.confirm"), act: () => confirm(online, trade) } : null;

  return (
    <Screen
      title={t("trade.title")}
      footer={
        <TradeButtons trade={trade} query={query} agree={agree} declineLabel={t("trade.cancel")} />
      }
    >
      <ScrollBody>
        <TradeStatus
          title={t(myTurn ? "trade.accepted" : "trade.waiting")}
          advice={t(trade.check_number ? "trade.compareNumber" : "trade.letScan")}
          trade={trade}
        >
          {trade.check_number ? (
            <SpelledOut>{trade.check_number}</SpelledOut>
          ) : (
            <TradeCode code={trade.code} />
          )}
        </TradeStatus>
        <BothSides trade={trade} />
      </ScrollBody>
    </Screen>
  );
}
