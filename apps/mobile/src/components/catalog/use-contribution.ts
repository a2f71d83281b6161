import { queueSubmission } from "@kratje/client/catalog/submissions";
import type { Edit } from "@kratje/client/cellar/edit";
import { labelOf, sameLabel } from "@kratje/rules/labels";
import type { Label } from "@kratje/schemas";
import { useState } from "react";
import { type CatalogLookup, useCatalogEntry } from "./use-catalog-entry";

/** What the catalog knows of a form's barcode, and whether the form will go to it. */
export interface Contribution extends CatalogLookup {
  on: boolean;
  setOn(on: boolean): void;
  queueIfOn(edit: Edit, label: Label): Promise<void>;
}

export function useContribution(barcode: string | null): Contribution {
  const lookup = useCatalogEntry(barcode);
  const [on, setOn] = useState(false);

  async function queueIfOn(edit: Edit, label: Label): Promise<void> {
    const { entry } = lookup;
    if (!on || !barcode || (entry && sameLabel(entry, label))) return;
    await queueSubmission(edit, {
      ...labelOf(label),
      barcode,
      base_version: entry?.version ?? null,
    });
  }

  return { ...lookup, on, setOn, queueIfOn };
}
