import type { ReactNode } from "react";
import { CurrencyButton } from "./CurrencyButton";
import { useEntry } from "./entry-context";

export function CurrencyEntry(): ReactNode {
  const { value, change } = useEntry();
  return <CurrencyButton value={value} onChange={change} />;
}
