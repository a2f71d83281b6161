import type { ListName } from "@kratje/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LIST_ICONS } from "@/styles/icons";
import { useKratjeTheme } from "@/styles/themed";
import { Badge } from "../Badge";

export function ListChip({ list, onTint }: { list: ListName; onTint?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { colors, lists } = useKratjeTheme();
  const { ink, tint } = lists[list];
  return (
    <Badge
      icon={LIST_ICONS[list]}
      text={t(`lists.name.${list}`)}
      ink={ink}
      ground={onTint ? colors.surface : tint}
    />
  );
}
