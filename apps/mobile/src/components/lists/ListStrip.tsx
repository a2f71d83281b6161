import type { ListedBeer } from "@kratje/rules/listing";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { useKratjeSelector } from "@/store";
import { viewChanged } from "@/store/view";
import { ActionButton } from "../ActionButton";
import { OrderButton } from "../filters/OrderButton";
import { IconAction } from "../IconAction";
import { Strip } from "../Strip";

export function ListStrip({
  rows,
  ...strip
}: ComponentProps<typeof Strip> & { rows: ListedBeer[] }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const selection = useKratjeSelector(({ view }) => view.selection);
  const select = (ids: string[]): void =>
    void dispatch(viewChanged({ selection: [...new Set(ids)] }));

  return (
    <Strip {...strip}>
      {selection ? (
        <ActionButton
          tone="quiet"
          label={t("lists.selectAll")}
          onPress={() => select([...selection, ...rows.map(({ id }) => id)])}
        />
      ) : (
        <>
          <OrderButton ink={strip.colors?.ink} />
          <IconAction
            icon="checkbox-multiple-outline"
            size={20}
            iconColor={strip.colors?.ink}
            label={t("lists.select")}
            onPress={() => select([])}
          />
        </>
      )}
    </Strip>
  );
}
