import { deleteBeers } from "@kratje/client/edits/beers";
import type { Beer } from "@kratje/schemas";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useUndoable } from "@/hooks/use-undoable";
import { goBack } from "@/lib/go-back";
import { MenuButton } from "../MenuButton";
import { DeleteQuestion } from "./DeleteQuestion";
import { ListChoiceSheet } from "./ListChoiceSheet";

interface Props {
  beer: Beer;
  /** History can bring a deleted beer back only through its batches. */
  hasBatches: boolean;
  onAddToGroup(): void;
}

export function BeerMenu({ beer, hasBatches, onAddToGroup }: Props): ReactNode {
  const { t } = useTranslation();
  const undoably = useUndoable();
  const [asking, setAsking] = useState(false);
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
          {
            icon: "delete-outline",
            title: t("common.delete"),
            tone: "danger",
            onPress: hasBatches ? remove : () => setAsking(true),
          },
        ]}
      />
      {asking && <DeleteQuestion count={1} onYes={remove} onClose={() => setAsking(false)} />}
      {moving && (
        <ListChoiceSheet beerIds={[beer.id]} current={beer.list} onClose={() => setMoving(false)} />
      )}
    </>
  );
}
