import { dotted } from "@kratje/rules/display/dotted";
import type { TFunction } from "i18next";

type Amounts = Partial<Record<"beers" | "batches" | "bottles" | "tastings" | "groups", number>>;

/** The amounts that aren't zero, on one line. */
export function amountsLine(
  { beers, batches, bottles, tastings, groups }: Amounts,
  t: TFunction,
): string {
  return dotted(
    beers && t("common.beers", { count: beers }),
    batches && t("importing.batchCount", { count: batches }),
    bottles && t("common.bottles", { count: bottles }),
    tastings && t("importing.tastingCount", { count: tastings }),
    groups && t("importing.groupCount", { count: groups }),
  );
}
