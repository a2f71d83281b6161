import type { ListedBeer } from "@kratje/rules/listing";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { useKratjeSelector } from "@/store";
import { selectionToggled, viewChanged } from "@/store/view";
import { TAKE_OUT_ICON } from "@/styles/icons";
import { useKratjeTheme } from "@/styles/themed";
import { BeerRow } from "../beer/BeerRow";
import { IconAction } from "../IconAction";

/** A beer on the lists: it opens, gives a bottle, or is ticked while selecting. */
export const ListRow = memo(function ListRow(row: {
  beer: ListedBeer;
  withList?: boolean;
}): ReactNode {
  const { id, name, list, batches } = row.beer;
  const { t } = useTranslation();
  const { colors } = useKratjeTheme();
  const dispatch = useDispatch();
  const checked = useKratjeSelector(({ view }) => view.selection?.includes(id));
  const toggle = (): void => void dispatch(selectionToggled(id));
  const take = (): void =>
    void dispatch(viewChanged({ taking: { beerId: id, batchId: batches[0]?.id } }));

  if (checked !== undefined)
    return (
      <BeerRow
        {...row}
        choice={{ role: "checkbox", checked }}
        onPress={toggle}
        onLongPress={toggle}
      />
    );
  return (
    <BeerRow
      {...row}
      onLongPress={toggle}
      action={
        list === "stock" && (
          <IconAction
            icon={TAKE_OUT_ICON}
            iconColor={colors.primary}
            label={t("takeOut.ofBeer", { name })}
            disabled={batches.length === 0}
            onPress={take}
          />
        )
      }
    />
  );
});
