import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { TradePage } from "@/components/trade/TradePage";
import { TradersOnly } from "@/components/trade/TradersOnly";

export default function TradeCodeRoute(): ReactNode {
  const { code, received } = useLocalSearchParams<{ code: string; received?: string }>();
  return (
    <TradersOnly>
      <TradePage key={code} code={code} received={received === "1"} />
    </TradersOnly>
  );
}
