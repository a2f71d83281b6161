import { addBatch, type BatchDetails, editBatch } from "@kratje/client/edits/batches";
import type { Batch } from "@kratje/schemas";
import { getLocales } from "expo-localization";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCellar } from "@/contexts/cellar-context";
import { useFormats } from "@/contexts/language-context";
import { changedFields } from "@/lib/changed-fields";
import { batchFormSchema, batchTexts } from "@/lib/forms/batch";
import { useEntryForm } from "../form/use-entry-form";

interface Options {
  beerId: string;
  /** Absent for a new batch. */
  batch?: Batch;
  onSaved(bottlesGained: number): void;
}

export function useBatchForm({ beerId, batch, onSaved }: Options) {
  const { t } = useTranslation();
  const cellar = useCellar();
  const formats = useFormats();
  const [opened] = useState(batch);
  const schema = useMemo(
    () => batchFormSchema(t, formats, new Date(cellar.now()).getFullYear()),
    [cellar, formats, t],
  );

  const { lastPlace, lastCurrency } = cellar.state();
  const usual = {
    place: lastPlace,
    currency: lastCurrency ?? getLocales()[0]?.currencyCode ?? "EUR",
  };

  async function save(details: BatchDetails): Promise<number> {
    await cellar.write(async (edit) => {
      const chosen = opened ? changedFields(opened, details) : details;
      await (opened ? editBatch(edit, opened.id, chosen) : addBatch(edit, beerId, details));
      await edit.remember({
        lastPlace: chosen.place ?? lastPlace,
        lastCurrency: chosen.currency ?? lastCurrency,
      });
    });
    return details.count - (opened?.count ?? 0);
  }

  return useEntryForm({ initial: batchTexts(opened ?? {}, usual, formats), schema, save, onSaved });
}

export type BatchFormApi = ReturnType<typeof useBatchForm>["form"];
