import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormats } from "@/contexts/language-context";
import { Badge } from "../Badge";

export function RatingBadge({ rating }: { rating: number | null }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  if (rating === null) return null;

  const rounded = Math.round(rating * 100) / 100;
  return (
    <Badge
      icon="star"
      text={formats.number(rounded)}
      spoken={t("tasting.outOfFive", { rating: rounded })}
    />
  );
}
