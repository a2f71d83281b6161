import type { Trade } from "@kratje/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TradeItems } from "./TradeItems";

export function BothSides({
  trade: { role, state, items, return_items },
}: {
  trade: Trade;
}): ReactNode {
  const { t } = useTranslation();
  const [given, got] = role === "offerer" ? [items, return_items] : [return_items, items];
  const done = state === "confirmed";
  return (
    <>
      <TradeItems title={t(done ? "trade.youGot" : "trade.youGet")} items={got} />
      <TradeItems title={t(done ? "trade.youGave" : "trade.youGive")} items={given} />
    </>
  );
}
