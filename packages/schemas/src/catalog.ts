import { z } from "zod";
import { errorAnswerSchema } from "./errors";
import { barcodeField, idField, orNull, stampField } from "./fields";
import { LIMITS } from "./limits";
import { labelSchema } from "./records";

const versionField = z.int32().min(1);

export const catalogEntrySchema = z.object({
  id: idField,
  barcode: barcodeField,
  ...labelSchema.shape,
  version: versionField,
  updated_at: stampField,
});
export type CatalogEntry = z.infer<typeof catalogEntrySchema>;

export const catalogQuerySchema = z.object({ q: z.string().max(LIMITS.nameLength) });

export const catalogMatchesSchema = z.object({ entries: z.array(catalogEntrySchema) });
export type CatalogMatches = z.infer<typeof catalogMatchesSchema>;

export const submissionSchema = z.object({
  /** In any form that can be typed. */
  barcode: z.string().max(40),
  ...labelSchema.shape,
  /** The version that this corrects. Null for a new entry. */
  base_version: orNull(versionField),
});
export type CatalogSubmission = z.infer<typeof submissionSchema>;

/** A refused submission comes with the entry as it now is. */
export const catalogConflictSchema = errorAnswerSchema.extend({ entry: catalogEntrySchema });
