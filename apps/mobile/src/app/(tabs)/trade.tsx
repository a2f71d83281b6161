import type { ReactNode } from "react";
import { TradeHome } from "@/components/trade/TradeHome";
import { TradersOnly } from "@/components/trade/TradersOnly";

export default function TradeRoute(): ReactNode {
  return (
    <TradersOnly tab>
      <TradeHome />
    </TradersOnly>
  );
}
