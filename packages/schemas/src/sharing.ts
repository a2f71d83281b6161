import { z } from "zod";
import { LISTS, typedCodeField } from "./fields";
import { batchSchema, groupSchema, labelSchema } from "./records";

/** True makes a code or link unless there is one, false revokes it, and absent leaves it. */
export const shareChangeSchema = z.object({
  invite: z.boolean().nullish(),
  link: z.boolean().nullish(),
  show_amounts: z.boolean().nullish(),
});
export type ShareChange = z.infer<typeof shareChangeSchema>;

export const sharingSchema = groupSchema.pick({
  invite_code: true,
  public_slug: true,
  show_amounts: true,
});
export type Sharing = z.infer<typeof sharingSchema>;

export const joinRequestSchema = z.object({ code: typedCodeField });

const sharedBeerSchema = z.object({
  ...labelSchema.shape,
  list: z.enum(LISTS),
  /** Only where the owner shows amounts. */
  batches: z
    .array(
      batchSchema.pick({
        size_ml: true,
        year: true,
        count: true,
        price_cents: true,
        currency: true,
      }),
    )
    .optional(),
});
export type SharedBeer = z.infer<typeof sharedBeerSchema>;

/** Its beers come by list, and within a list by name. */
export const sharedViewSchema = z.object({ name: z.string(), beers: z.array(sharedBeerSchema) });
export type SharedView = z.infer<typeof sharedViewSchema>;
