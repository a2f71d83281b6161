import { type ListName, LISTS } from "@kratje/schemas";
import { useTranslation } from "react-i18next";
import type { Segment } from "@/components/Segments";
import { LIST_ICONS } from "@/styles/icons";
import { useKratjeTheme } from "@/styles/themed";

export function useListSegments(): Segment<ListName>[] {
  const { t } = useTranslation();
  const { lists } = useKratjeTheme();
  return LISTS.map((list) => ({
    value: list,
    label: t(`lists.name.${list}`),
    icon: LIST_ICONS[list],
    colors: lists[list],
  }));
}
