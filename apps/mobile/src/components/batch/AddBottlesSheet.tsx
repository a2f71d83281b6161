import { addBottles } from "@kratje/client/edits/bottles";
import { type Batch, LIMITS } from "@kratje/schemas";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCellar } from "@/contexts/cellar-context";
import { useNotify } from "@/contexts/notice-context";
import { ActionButton } from "../ActionButton";
import { MoveOffer } from "../beer/MoveOffer";
import { BottlesSheet, type BottlesSheetProps } from "./BottlesSheet";

interface Props extends BottlesSheetProps {
  onNewBatch?(): void;
}

export function AddBottlesSheet({ onNewBatch, onDone, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const cellar = useCellar();
  const notify = useNotify();
  const [offering, setOffering] = useState(false);

  function finish(): void {
    sheet.onClose();
    onDone?.();
  }

  async function add(batch: Batch, count: number): Promise<void> {
    const undo = await cellar.write((edit) => addBottles(edit, batch.id, count));
    notify({ text: t("addBottles.done", { count }), undo });
    if (sheet.beer.list === "stock") finish();
    else setOffering(true);
  }

  if (offering) return <MoveOffer beer={sheet.beer} to="stock" onClose={finish} />;
  return (
    <BottlesSheet
      {...sheet}
      title={t("addBottles.title")}
      most={(batch) => LIMITS.count - batch.count}
      confirmLabel={(count) => t("addBottles.confirm", { count })}
      onConfirm={add}
    >
      {onNewBatch && (
        <ActionButton tone="quiet" icon="plus" label={t("batch.new")} onPress={onNewBatch} />
      )}
    </BottlesSheet>
  );
}
