import type { ListName } from "@kratje/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormats } from "@/contexts/language-context";
import { BOTTLE_ICON } from "@/styles/icons";
import { useKratjeTheme } from "@/styles/themed";
import { Badge } from "../Badge";

interface Props {
  count: number;
  /** All of the beer, where a filter lets only some bottles through. */
  outOf?: number;
  list?: ListName;
}

/** Amber means Stock, so any other count is plain. */
export function BottleBadge({ count, outOf = count, list }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors, lists } = useKratjeTheme();
  const formats = useFormats();
  const inStock = list === "stock" && count > 0;

  return (
    <Badge
      large
      icon={BOTTLE_ICON}
      text={[...new Set([count, outOf])].map(formats.number).join(" / ")}
      spoken={
        count === outOf
          ? t("common.bottles", { count })
          : t("common.someBottles", { some: count, all: outOf })
      }
      ink={inStock ? lists.stock.ink : colors.onSurfaceVariant}
      ground={inStock ? lists.stock.badge : colors.surfaceVariant}
    />
  );
}
