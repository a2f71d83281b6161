import type { BeerFilter } from "@kratje/rules/filters";
import { useTranslation } from "react-i18next";
import { useGroups } from "@/hooks/use-collection";

/** Names a filter of one condition. */
export function useFilterLabel(): (condition: BeerFilter) => string {
  const { t } = useTranslation();
  const groups = useGroups().data;

  return ({ place, timing, abv, groupId, currency, ...plain }) => {
    if (place) return t(`batch.places.${place}`);
    if (timing) return t(`filters.timings.${timing}`);
    if (abv) return t(`filters.bands.${abv}`);
    if (groupId) return groups?.find(({ id }) => id === groupId)?.name ?? t("filters.group");
    if (currency) return t("filters.pricedIn", { currency });
    return Object.values(plain).join();
  };
}
