import { z } from "zod";
import { barcodeField, idField, stampField } from "./fields";
import { labelSchema } from "./records";

export const catalogEntrySchema = z.object({
  id: idField,
  barcode: barcodeField,
  ...labelSchema.shape,
  version: z.int().min(1),
  updated_at: stampField,
});
export type CatalogEntry = z.infer<typeof catalogEntrySchema>;
