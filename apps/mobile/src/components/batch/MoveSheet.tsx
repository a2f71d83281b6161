import { moveBottles } from "@kratje/client/edits/moving";
import { type Batch, PLACES, quantityField } from "@kratje/schemas";
import { useStore } from "@tanstack/react-form";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useCellar } from "@/contexts/cellar-context";
import { useFormats } from "@/contexts/language-context";
import { useNotify } from "@/contexts/notice-context";
import { usePlaceSegments } from "@/hooks/use-place-segments";
import { placeAndShelf, sizeAndSpot } from "@/lib/describe";
import { asName, asWhole, optional, required } from "@/lib/forms/inputs";
import { GuardedSheet } from "../form/GuardedSheet";
import { SubmitButton } from "../form/SubmitButton";
import { useEntryForm } from "../form/use-entry-form";
import { ShelfEntry } from "./ShelfEntry";

export function MoveSheet({ batch, onClose }: { batch: Batch; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const cellar = useCellar();
  const formats = useFormats();
  const notify = useNotify();
  const places = usePlaceSegments();
  const schema = z.object({
    quantity: required(asWhole(t, quantityField.max(batch.count))),
    place: z.enum(PLACES),
    shelf: optional(asName(t)),
  });
  const initial: z.input<typeof schema> = {
    quantity: "1",
    place: batch.place === "fridge" ? "stash" : "fridge",
    shelf: "",
  };
  const { form, submission } = useEntryForm({
    initial,
    schema,
    async save({ quantity, ...spot }) {
      const undo = await cellar.write((edit) => moveBottles(edit, batch.id, quantity, spot));
      notify({ text: t("batch.moved", { count: quantity, to: placeAndShelf(spot, t) }), undo });
    },
    onSaved: onClose,
  });
  const { place, shelf } = useStore(form.store, ({ values }) => values);
  const shortcuts = [...[1, 2, 4, 6].filter((count) => count < batch.count), batch.count];

  return (
    <GuardedSheet
      edited={shelf !== ""}
      title={t("batch.move")}
      subtitle={sizeAndSpot(batch, formats, t)}
      onClose={onClose}
      footer={<SubmitButton label={t("batch.moveNow")} submission={submission} />}
    >
      <form.AppField name="quantity">
        {({ CountEntry }) => (
          <CountEntry label={t("batch.quantity")} min={1} max={batch.count} shortcuts={shortcuts} />
        )}
      </form.AppField>
      <form.AppField name="place">
        {({ ChoiceEntry }) => <ChoiceEntry label={t("batch.moveTo")} segments={places} />}
      </form.AppField>
      <form.AppField name="shelf">{() => <ShelfEntry place={place} />}</form.AppField>
    </GuardedSheet>
  );
}
