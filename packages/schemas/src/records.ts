import { z } from "zod";
import {
  abvField,
  barcodeField,
  countField,
  currencyField,
  dayField,
  idField,
  LISTS,
  nameField,
  noteField,
  orNull,
  PLACES,
  priceField,
  quantityField,
  ratingField,
  sizeField,
  stampField,
  yearField,
} from "./fields";
import { LIMITS } from "./limits";

const tombstone = z.boolean().default(false);

/** What a label says: the part of a beer that the catalog knows too. */
export const labelSchema = z.object({
  name: nameField,
  brewery: orNull(nameField),
  style: orNull(nameField),
  abv: orNull(abvField),
});
export type Label = z.infer<typeof labelSchema>;

export const beerSchema = z.object({
  id: idField,
  catalog_id: orNull(idField),
  barcode: orNull(barcodeField),
  ...labelSchema.shape,
  list: z.enum(LISTS),
  notes: orNull(noteField),
  created_at: stampField,
  updated_at: stampField,
  deleted: tombstone,
});
export type Beer = z.infer<typeof beerSchema>;

export const batchSchema = z.object({
  id: idField,
  beer_id: idField,
  size_ml: sizeField,
  year: orNull(yearField(9999)),
  price_cents: orNull(priceField),
  currency: orNull(currencyField),
  best_before: orNull(dayField),
  drink_from: orNull(dayField),
  place: z.enum(PLACES),
  shelf: orNull(nameField),
  note: orNull(noteField),
  /** A cache of the ledger's replay. */
  count: countField.default(0),
  updated_at: stampField,
  deleted: tombstone,
});
export type Batch = z.infer<typeof batchSchema>;

export const TAKE_OUT_REASONS = ["drunk", "gifted", "poured_out"] as const;

const consumptionSchema = z.object({
  id: idField,
  batch_id: idField,
  quantity: quantityField,
  reason: z.enum(TAKE_OUT_REASONS).default("drunk"),
  at: stampField,
  deleted: tombstone,
});
export type Consumption = z.infer<typeof consumptionSchema>;

const adjustmentSchema = z
  .object({
    id: idField,
    batch_id: idField,
    kind: z.enum(["set", "delta", "move"]),
    to_batch_id: orNull(idField),
    quantity: z.int().min(-LIMITS.count).max(LIMITS.count),
    reason: z.enum(["added", "counted", "moved", "traded", "removed"]),
    at: stampField,
    deleted: tombstone,
  })
  .refine((entry) => entry.kind === "delta" || entry.quantity >= 0, {
    path: ["quantity"],
    message: "Only a delta can be negative",
  })
  .refine(
    (entry) =>
      (entry.kind === "move") === (entry.to_batch_id !== null) &&
      entry.to_batch_id !== entry.batch_id,
    { path: ["to_batch_id"], message: "A move, and only a move, names another batch" },
  );
export type Adjustment = z.infer<typeof adjustmentSchema>;

export type LedgerEntry = Consumption | Adjustment;

export const tastingSchema = z.object({
  id: idField,
  beer_id: idField,
  rating: orNull(ratingField),
  note: orNull(noteField),
  at: stampField,
  updated_at: stampField,
  deleted: tombstone,
});
export type Tasting = z.infer<typeof tastingSchema>;

export const groupSchema = z.object({
  id: idField,
  name: nameField,
  invite_code: orNull(z.string()),
  public_slug: orNull(z.string()),
  show_amounts: z.boolean().default(false),
  updated_at: stampField,
  deleted: tombstone,
});
export type Group = z.infer<typeof groupSchema>;

const groupMemberSchema = z.object({
  group_id: idField,
  beer_id: idField,
  updated_at: stampField,
  deleted: tombstone,
});
export type GroupMember = z.infer<typeof groupMemberSchema>;

/** The tables of a collection, parents first. */
export const RECORD_SCHEMAS = {
  beers: beerSchema,
  batches: batchSchema,
  consumptions: consumptionSchema,
  adjustments: adjustmentSchema,
  tastings: tastingSchema,
  groups: groupSchema,
  group_members: groupMemberSchema,
};
export type TableName = keyof typeof RECORD_SCHEMAS;
export const TABLES = Object.keys(RECORD_SCHEMAS) as TableName[];

export type Records = { [T in TableName]: z.infer<(typeof RECORD_SCHEMAS)[T]> };
export type Collection = { [T in TableName]: Records[T][] };

export const collectionSchema = z.object(
  Object.fromEntries(TABLES.map((table) => [table, z.array(RECORD_SCHEMAS[table])])) as {
    [T in TableName]: z.ZodArray<(typeof RECORD_SCHEMAS)[T]>;
  },
);
