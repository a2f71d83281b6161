import { groupBy } from "@kratje/rules/arrays";
import type { Batch, Beer } from "@kratje/schemas";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { PLACE_ICONS } from "@/styles/icons";
import { RowPanel } from "../Panel";
import { Row } from "../Row";
import { Section } from "../Section";
import { BatchRow } from "./BatchRow";
import { MoveSheet } from "./MoveSheet";

interface Props {
  beer: Beer;
  batches: Batch[];
  onTakeOut(batchId: string): void;
}

export function BatchSections({ beer, batches, onTakeOut }: Props): ReactNode {
  const { t } = useTranslation();
  const [moving, setMoving] = useState<Batch | null>(null);
  if (batches.length === 0) {
    return (
      <RowPanel>
        <Row icon="bottle-wine-outline" title={t("batch.none")} details={[t("batch.noneAdvice")]} />
      </RowPanel>
    );
  }
  const sections = [...groupBy(batches, (batch) => batch.place)].map(([place, held]) => (
    <Section key={place} icon={PLACE_ICONS[place]} title={t(`batch.places.${place}`)}>
      <RowPanel>
        {held.map((batch) => (
          <BatchRow
            key={batch.id}
            beer={beer}
            batch={batch}
            onTakeOut={() => onTakeOut(batch.id)}
            onMove={() => setMoving(batch)}
          />
        ))}
      </RowPanel>
    </Section>
  ));
  return (
    <>
      {sections}
      {moving && <MoveSheet batch={moving} onClose={() => setMoving(null)} />}
    </>
  );
}
