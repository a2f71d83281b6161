import type { Beer, Tasting } from "@kratje/schemas";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormats } from "@/contexts/language-context";
import { RowPanel } from "../Panel";
import { Row } from "../Row";
import { Section } from "../Section";
import { RatingBadge } from "./RatingBadge";
import { TastingSheet } from "./TastingSheet";

const FIRST_SHOWN = 5;

export function TastingSection({ beer, tastings }: { beer: Beer; tastings: Tasting[] }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const [open, setOpen] = useState<{ tasting?: Tasting } | null>(null);
  const [shown, setShown] = useState(FIRST_SHOWN);

  return (
    <Section title={t("tasting.title")}>
      <RowPanel>
        {tastings.slice(0, shown).map((tasting) => (
          <Row
            key={tasting.id}
            title={formats.day(tasting.at)}
            details={[tasting.note]}
            onPress={() => setOpen({ tasting })}
          >
            <RatingBadge rating={tasting.rating} />
          </Row>
        ))}
        {tastings.length > shown && (
          <Row
            icon="chevron-down"
            title={t("common.seeAll", { count: tastings.length })}
            onPress={() => setShown(Infinity)}
          />
        )}
        <Row icon="star-plus-outline" title={t("tasting.add")} onPress={() => setOpen({})} />
      </RowPanel>
      {open && <TastingSheet beer={beer} {...open} onClose={() => setOpen(null)} />}
    </Section>
  );
}
