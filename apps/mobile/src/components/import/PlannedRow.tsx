import { dotted } from "@kratje/rules/display/dotted";
import { type PlannedBeer, tally } from "@kratje/rules/import/import-plan";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormats } from "@/contexts/language-context";
import { amountAndPrice, breweryAndStyle, placeAndShelf } from "@/lib/describe";
import { ListChip } from "../beer/ListChip";
import { Row } from "../Row";
import { amountsLine } from "./amounts";

const BATCHES_SPELLED_OUT = 3;

export function PlannedRow({ beer, note }: { beer: PlannedBeer; note?: string | null }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const label = beer.held ?? beer.draft.details;
  const { batches, bottles, tastings } = tally([beer]);
  const batchLines =
    batches > BATCHES_SPELLED_OUT
      ? [amountsLine({ batches, bottles }, t)]
      : beer.batches.map(({ details }) =>
          dotted(amountAndPrice(details, formats), placeAndShelf(details, t)),
        );

  return (
    <Row
      title={label.name}
      details={[breweryAndStyle(label, formats), ...batchLines, amountsLine({ tastings }, t), note]}
    >
      <ListChip list={beer.list} />
    </Row>
  );
}
