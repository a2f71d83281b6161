import { z } from "zod";
import { stampField } from "./fields";
import { collectionSchema, RECORD_SCHEMAS } from "./records";

export const EXPORT_FORMAT = "kratje";
export const EXPORT_VERSION = 1;

export const exportFileSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  version: z.literal(EXPORT_VERSION),
  exported_at: stampField,
  ...collectionSchema.shape,
  // Share codes are keys to live data, so they stay out of a file that gets passed around.
  groups: z.array(
    RECORD_SCHEMAS.groups.omit({ invite_code: true, public_slug: true, show_amounts: true }),
  ),
});
export type ExportFile = z.infer<typeof exportFileSchema>;
