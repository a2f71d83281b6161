import type { CatalogEntry } from "@kratje/schemas";
import { useStore } from "@tanstack/react-form";
import { useEffect, useEffectEvent, useState } from "react";
import { useFormats } from "@/contexts/language-context";
import { beerTexts } from "@/lib/forms/beer";
import { LABEL_FIELDS } from "./LabelEntry";
import type { BeerForm } from "./use-beer-form";

interface CatalogFill {
  /** The name to find suggestions for, or null if none are wanted. */
  sought: string | null;
  pick(entry: CatalogEntry): void;
}

/** Fills a new beer's form from the catalog, without ever overwriting what the user has typed. */
export function useCatalogFill({ form, catalog: { entry } }: BeerForm): CatalogFill {
  const formats = useFormats();
  const [pickedName, setPickedName] = useState("");
  const typed = useStore(form.store, ({ values, fieldMeta }) =>
    fieldMeta.name?.isDirty ? values.name.trim() : "",
  );

  const fillUntouched = useEffectEvent((found: CatalogEntry) => {
    const texts = beerTexts(found, formats);
    for (const field of LABEL_FIELDS) {
      if (!form.getFieldMeta(field)?.isDirty)
        form.setFieldValue(field, texts[field], { dontUpdateMeta: true });
    }
  });
  useEffect(() => {
    if (entry) fillUntouched(entry);
  }, [entry]);

  function pick(picked: CatalogEntry): void {
    const texts = beerTexts(picked, formats);
    for (const field of LABEL_FIELDS) form.setFieldValue(field, texts[field]);
    // A scanned code is of the bottle in hand, which may be another size than the catalog's.
    form.setFieldValue("barcode", (scanned) => scanned || texts.barcode);
    setPickedName(picked.name);
  }

  return { pick, sought: !entry && typed.length >= 2 && typed !== pickedName ? typed : null };
}
