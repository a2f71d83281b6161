import { deleteBatches } from "@kratje/client/edits/batches";
import { dotted } from "@kratje/rules/display/dotted";
import type { Batch, Beer } from "@kratje/schemas";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormats } from "@/contexts/language-context";
import { useUndoable } from "@/hooks/use-undoable";
import { bestBefore, placeAndShelf, priceOf, sizeAndYear } from "@/lib/describe";
import { TAKE_OUT_ICON } from "@/styles/icons";
import { BottleBadge } from "../beer/BottleBadge";
import { MenuButton } from "../MenuButton";
import { Row } from "../Row";
import { AddBottlesSheet } from "./AddBottlesSheet";

interface Props {
  beer: Beer;
  batch: Batch;
  onTakeOut(): void;
  onMove(): void;
}

export function BatchRow({ beer, batch, onTakeOut, onMove }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const undoably = useUndoable();
  const [adding, setAdding] = useState(false);

  const title = sizeAndYear(batch, formats);
  const empty = batch.count === 0;
  const price = priceOf(batch, formats);
  const drinkFrom =
    batch.drink_from && t("batch.drinkFromDay", { day: formats.day(batch.drink_from) });
  const details = [
    dotted(price, batch.shelf),
    drinkFrom,
    bestBefore(batch, formats, t),
    batch.note,
  ];
  const openForm = (): void => router.navigate(`/beers/${beer.id}/batches/${batch.id}`);
  const remove = (): void =>
    undoably(t("batch.deleted"), (edit) => deleteBatches(edit, [batch.id]));

  return (
    <>
      <Row
        title={title}
        details={empty ? [t("batch.empty")] : details}
        tone={empty ? "faded" : undefined}
        onPress={openForm}
        action={
          <MenuButton
            label={t("batch.actionsFor", { batch: title })}
            title={title}
            subtitle={placeAndShelf(batch, t)}
            items={[
              !empty && { icon: TAKE_OUT_ICON, title: t("takeOut.title"), onPress: onTakeOut },
              !empty && { icon: "arrow-right", title: t("batch.move"), onPress: onMove },
              { icon: "plus", title: t("addBottles.title"), onPress: () => setAdding(true) },
              { icon: "pencil-outline", title: t("batch.edit"), onPress: openForm },
              { icon: "delete-outline", title: t("batch.delete"), tone: "danger", onPress: remove },
            ]}
          />
        }
      >
        <BottleBadge count={batch.count} list={beer.list} />
      </Row>
      {adding && <AddBottlesSheet beer={beer} batches={[batch]} onClose={() => setAdding(false)} />}
    </>
  );
}
