import type { Place } from "@kratje/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useKratjeSelector } from "@/store";
import { selectShelves } from "@/store/listing";
import { Suggestions } from "../form/Suggestions";
import { TextEntry } from "../form/TextEntry";

export function ShelfEntry({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextEntry label={t("batch.shelf")} autoCorrect={false}>
      <Suggestions from={useKratjeSelector((state) => selectShelves(state, place))} />
    </TextEntry>
  );
}
