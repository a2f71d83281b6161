import type { Edit } from "@kratje/client/cellar/edit";
import type { Beer } from "@kratje/schemas";
import { useStore } from "@tanstack/react-form";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useCellar } from "@/contexts/cellar-context";
import { useFormats } from "@/contexts/language-context";
import { beerFormSchema, beerTexts, type BeerValues } from "@/lib/forms/beer";
import { useContribution } from "../catalog/use-contribution";
import { useEntryForm } from "../form/use-entry-form";

interface Options<Result> {
  beer: Partial<Beer>;
  store(edit: Edit, values: BeerValues): Promise<Result>;
  onSaved(result: Result): void;
}

/** The beer's fields, and what the catalog knows of the barcode in them. */
export function useBeerForm<Result>({ beer, store, onSaved }: Options<Result>) {
  const { t } = useTranslation();
  const cellar = useCellar();
  const formats = useFormats();
  const schema = useMemo(() => beerFormSchema(t), [t]);
  const { form, submission } = useEntryForm({
    initial: beerTexts(beer, formats),
    schema,
    save,
    onSaved,
  });
  const catalog = useContribution(
    useStore(
      form.store,
      ({ values }) => schema.shape.barcode.safeParse(values.barcode).data ?? null,
    ),
  );

  function save(values: BeerValues): Promise<Result> {
    return cellar.write((edit) => catalog.queueIfOn(edit, values).then(() => store(edit, values)));
  }

  return { form, submission, schema, catalog };
}

export type BeerForm = ReturnType<typeof useBeerForm>;
