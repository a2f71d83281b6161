import type { HistoryLine } from "@kratje/client/queries/history";
import type { LedgerEntry } from "@kratje/schemas";
import type { TFunction } from "i18next";
import { placeAndShelf } from "@/lib/describe";
import { TAKE_OUT_ICON } from "@/styles/icons";

const ICONS: Record<LedgerEntry["reason"], string> = {
  drunk: TAKE_OUT_ICON,
  gifted: "gift-outline",
  poured_out: "water-off-outline",
  added: "plus",
  counted: "clipboard-check-outline",
  moved: "arrow-right",
  traded: "swap-horizontal",
  removed: "delete-outline",
};

export function describeLine(
  { entry: { reason, quantity }, target }: HistoryLine,
  t: TFunction,
): { icon: string; text: string } {
  const deed = reason === "traded" ? (quantity < 0 ? "tradedAway" : "tradedFor") : reason;
  return {
    icon: ICONS[reason],
    text: t(`history.${deed}`, {
      count: Math.abs(quantity),
      to: target ? placeAndShelf(target, t) : "…",
    }),
  };
}
