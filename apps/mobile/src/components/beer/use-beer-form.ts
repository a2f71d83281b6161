import { queueSubmission } from "@kratje/client/catalog/submissions";
import type { Edit } from "@kratje/client/cellar/edit";
import { sameLabel } from "@kratje/rules/labels";
import { type Beer, labelSchema } from "@kratje/schemas";
import { useStore } from "@tanstack/react-form";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCellar } from "@/contexts/cellar-context";
import { useFormats } from "@/contexts/language-context";
import { beerFormSchema, beerTexts, type BeerValues } from "@/lib/forms/beer";
import { useCatalogEntry } from "../catalog/use-catalog-entry";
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
  const [contributing, setContributing] = useState(false);
  const schema = useMemo(() => beerFormSchema(t), [t]);
  const { form, submission } = useEntryForm({
    initial: beerTexts(beer, formats),
    schema,
    save,
    onSaved,
  });
  const lookup = useCatalogEntry(
    useStore(
      form.store,
      ({ values }) => schema.shape.barcode.safeParse(values.barcode).data ?? null,
    ),
  );

  function save(values: BeerValues): Promise<Result> {
    const { barcode, entry } = lookup;
    return cellar.write(async (edit) => {
      if (contributing && barcode && !(entry && sameLabel(entry, values))) {
        await queueSubmission(edit, {
          ...labelSchema.parse(values),
          barcode,
          base_version: entry?.version ?? null,
        });
      }
      return store(edit, values);
    });
  }

  return { form, submission, schema, lookup, contributing, setContributing };
}

export type BeerForm = ReturnType<typeof useBeerForm>;
