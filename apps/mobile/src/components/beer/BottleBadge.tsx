import type { ListName } from "@kratje/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormats } from "@/contexts/language-context";
import { BOTTLE_ICON } from "@/styles/icons";
import { useKratjeTheme } from "@/styles/themed";
import { Badge } from "../Badge";

/** Amber means Stock, so any other count is plain. */
export function BottleBadge({ count, list }: { count: number; list?: ListName }): ReactNode {
  const { t } = useTranslation();
  const { colors, lists } = useKratjeTheme();
  const formats = useFormats();
  const inStock = list === "stock" && count > 0;

  return (
    <Badge
      large
      icon={BOTTLE_ICON}
      text={formats.number(count)}
      spoken={t("common.bottles", { count })}
      ink={inStock ? lists.stock.ink : colors.onSurfaceVariant}
      ground={inStock ? lists.stock.badge : colors.surfaceVariant}
    />
  );
}
