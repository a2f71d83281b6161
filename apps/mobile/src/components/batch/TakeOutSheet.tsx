import { JUST_DRUNK, takeOut } from "@kratje/client/edits/bottles";
import { tidyNote } from "@kratje/rules/text";
import type { Batch } from "@kratje/schemas";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCellar } from "@/contexts/cellar-context";
import { useNotify } from "@/contexts/notice-context";
import { useServices } from "@/contexts/services-context";
import { MoveOffer } from "../beer/MoveOffer";
import { BottlesSheet, type BottlesSheetProps } from "./BottlesSheet";
import { OccasionFields } from "./OccasionFields";

export function TakeOutSheet({ batches, onDone, ...sheet }: BottlesSheetProps): ReactNode {
  const { t } = useTranslation();
  const cellar = useCellar();
  const notify = useNotify();
  const { haptics } = useServices();
  const [occasion, setOccasion] = useState(JUST_DRUNK);
  const note = tidyNote(occasion.note ?? "") || null;
  const [offer, setOffer] = useState<{ onClose(): void } | null>(null);

  async function take(batch: Batch, count: number): Promise<void> {
    const { bottlesLeft, undo } = await cellar.write((edit) =>
      takeOut(edit, batch.id, count, { ...occasion, note }),
    );
    haptics.success();
    const finish = (): void => {
      notify({ text: t("takeOut.done", { count }), undo });
      sheet.onClose();
      onDone?.();
    };
    if (bottlesLeft === 0 && sheet.beer.list === "stock") setOffer({ onClose: finish });
    else finish();
  }

  if (offer) return <MoveOffer beer={sheet.beer} to="done" {...offer} />;
  return (
    <BottlesSheet
      {...sheet}
      title={t("takeOut.title")}
      batches={batches.filter((batch) => batch.count > 0)}
      most={(batch) => batch.count}
      confirmLabel={(count) => t("takeOut.confirm", { count })}
      edited={note !== null}
      onConfirm={take}
    >
      <OccasionFields occasion={occasion} onChange={setOccasion} />
    </BottlesSheet>
  );
}
