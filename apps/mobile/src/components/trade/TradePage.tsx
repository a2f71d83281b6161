import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../Screen";
import { Unanswered } from "../Unanswered";
import { OfferReview } from "./OfferReview";
import { OwnCode } from "./OwnCode";
import { TradeEnding } from "./TradeEnding";
import { TradeUnderWay } from "./TradeUnderWay";
import { useTrade } from "./use-trade";

/** `received` says that the user scanned or typed the code, rather than made it. */
export function TradePage({ code, received }: { code: string; received: boolean }): ReactNode {
  const { t } = useTranslation();
  const { query, ending, emptied } = useTrade(code);
  const trade = query.data;

  if (ending) return <TradeEnding ending={ending} emptied={emptied} trade={trade} />;
  if (!trade || (received && trade.role === "offerer")) {
    return (
      <Screen title={t("trade.title")}>
        {trade ? <OwnCode code={code} /> : <Unanswered queries={[query]} />}
      </Screen>
    );
  }
  const Step = trade.state === "open" && trade.role === "receiver" ? OfferReview : TradeUnderWay;
  return <Step trade={trade} query={query} />;
}
