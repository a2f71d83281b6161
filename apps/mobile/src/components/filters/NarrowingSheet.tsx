import { ABV_BANDS, type BeerFilter } from "@kratje/rules/filters";
import { suggest } from "@kratje/rules/suggestions";
import { TIMINGS } from "@kratje/rules/timing";
import { PLACES } from "@kratje/schemas";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { useGroups } from "@/hooks/use-collection";
import { useKratjeSelector } from "@/store";
import { selectBeers, selectShelves } from "@/store/listing";
import { filterChanged } from "@/store/view";
import { Detail } from "../Detail";
import { FullWidth } from "../FullWidth";
import { Pill, Pills } from "../Pill";
import { SearchBox } from "../SearchBox";
import { Section } from "../Section";
import { Sheet } from "../Sheet";
import { useFilterLabel } from "./use-filter-label";

const MOST_SHOWN = 6;

/** One tap sets a condition and shows the result. Another visit adds the next. */
export function NarrowingSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const labelOf = useFilterLabel();
  const filter = useKratjeSelector(({ view }) => view.filter);
  const beers = useKratjeSelector(selectBeers);
  const shelves = useKratjeSelector((state) => selectShelves(state, filter.place));
  const groups = useGroups().data ?? [];
  const [typed, setTyped] = useState("");

  function choose(condition: BeerFilter): void {
    dispatch(filterChanged(condition));
    onClose();
  }

  const options = (title: string, field: keyof BeerFilter, values: readonly string[]): ReactNode =>
    values.length > 0 && (
      <Section key={field} title={title}>
        <Pills>
          {values.map((value) => {
            const on = filter[field] === value;
            return (
              <Pill
                key={value}
                role="checkbox"
                filled={on}
                label={labelOf({ [field]: value })}
                onPress={() => choose({ [field]: on ? undefined : value })}
              />
            );
          })}
        </Pills>
      </Section>
    );
  const usual = (values: (string | null)[]): string[] => suggest(values, typed, MOST_SHOWN);
  const found = [
    options(t("batch.shelf"), "shelf", usual(shelves)),
    options(t("beer.style"), "style", usual(beers.map(({ style }) => style))),
    options(t("beer.brewery"), "brewery", usual(beers.map(({ brewery }) => brewery))),
  ];

  return (
    <Sheet title={t("filters.title")} onClose={onClose}>
      <FullWidth>
        <SearchBox label={t("filters.find")} value={typed} onChange={setTyped} />
      </FullWidth>
      {typed === "" && (
        <>
          {options(t("batch.place"), "place", PLACES)}
          {options(t("filters.timing"), "timing", TIMINGS)}
          {options(t("sorting.by.abv"), "abv", Object.keys(ABV_BANDS))}
          {options(
            t("filters.group"),
            "groupId",
            groups.map(({ id }) => id),
          )}
        </>
      )}
      {found}
      {typed !== "" && !found.some(Boolean) && <Detail>{t("filters.noneFound")}</Detail>}
    </Sheet>
  );
}
