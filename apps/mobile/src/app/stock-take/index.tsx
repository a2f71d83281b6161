import type { ReactNode } from "react";
import { Counting } from "@/components/stock-take/Counting";
import { SpotChoice } from "@/components/stock-take/SpotChoice";
import { useKratjeSelector } from "@/store";

export default function StockTakeRoute(): ReactNode {
  const spot = useKratjeSelector(({ device }) => device.stockTake);
  return spot ? <Counting spot={spot} /> : <SpotChoice />;
}
