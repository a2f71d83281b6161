import { type Place, PLACES } from "@kratje/schemas";
import { useTranslation } from "react-i18next";
import type { Segment } from "@/components/Segments";
import { PLACE_ICONS } from "@/styles/icons";

export function usePlaceSegments(): Segment<Place>[] {
  const { t } = useTranslation();
  return PLACES.map((place) => ({
    value: place,
    label: t(`batch.places.${place}`),
    icon: PLACE_ICONS[place],
  }));
}
