import { deleteBeers } from "@kratje/client/edits/beers";
import type { Beer } from "@kratje/schemas";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useUndoable } from "@/hooks/use-undoable";
import { goBack } from "@/lib/go-back";
import { MenuButton } from "../MenuButton";
import { ListChoiceSheet } from "./ListChoiceSheet";

export function BeerMenu({ beer, onAddToGroup }: { beer: Beer; onAddToGroup(): void }): ReactNode {
  const { t } = useTranslation();
  const undoably = useUndoable();
  const [moving, setMoving] = useState(false);

  function remove(): void {
    goBack();
    undoably(t("common.deleted", { name: beer.name }), (edit) => deleteBeers(edit, [beer.id]));
  }

  return (
    <>
      <MenuButton
        label={t("common.moreActions")}
        title={beer.name}
        items={[
          { icon: "swap-horizontal", title: t("beer.moveToList"), onPress: () => setMoving(true) },
          { icon: "folder-plus-outline", title: t("groups.addTo"), onPress: onAddToGroup },
          { icon: "delete-outline", title: t("common.delete"), tone: "danger", onPress: remove },
        ]}
      />
      {moving && (
        <ListChoiceSheet beerIds={[beer.id]} current={beer.list} onClose={() => setMoving(false)} />
      )}
    </>
  );
}
