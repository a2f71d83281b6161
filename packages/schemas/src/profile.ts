import { z } from "zod";
import { LIMITS } from "./limits";

// Invisible characters would let two people show the same name.
const INVISIBLE = /[\p{C}\p{Default_Ignorable_Code_Point}]/u;

export const displayNameField = z
  .string()
  .overwrite((name) => name.normalize("NFKC").replace(/\s+/g, " ").trim())
  .min(LIMITS.displayName.min)
  .max(LIMITS.displayName.max)
  .refine((name) => !INVISIBLE.test(name), "Holds an invisible character");

export const profileSchema = z.object({
  display_name: z.string().nullable(),
  on_wall: z.boolean(),
  caps: z.int(),
  /** Contributions that have not stood for 30 days yet. */
  pending: z.int(),
});
export type Profile = z.infer<typeof profileSchema>;

/** An absent field stays as it is. A null name removes the name. */
export const profileChangeSchema = z.object({
  display_name: displayNameField.nullish(),
  on_wall: z.boolean().nullish(),
});
export type ProfileChange = z.infer<typeof profileChangeSchema>;

export const wallSchema = z.object({
  entries: z.array(z.object({ rank: z.int(), display_name: z.string(), caps: z.int() })),
});
export type Wall = z.infer<typeof wallSchema>;
