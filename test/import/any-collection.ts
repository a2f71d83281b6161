import { UNSHARED } from "@kratje/rules/merge";
import { tidyNote, tidyText } from "@kratje/rules/text";
import { type Collection, collectionSchema, LIMITS, LISTS, PLACES } from "@kratje/schemas";
import fc from "fast-check";

const AWKWARD = [
  "=1+1",
  "'t IJ",
  "007",
  "NaN",
  "Total",
  "-",
  "May 2020",
  "TRUE",
  'a;b,"c"\nd',
  "name",
];

const text = fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: "grapheme", maxLength: 8 }));
const name = text.map(tidyText).filter(Boolean);
const note = fc.option(text.map(tidyNote).filter(Boolean));
const stamp = fc
  .date({ min: new Date("2000-01-01"), max: new Date("2025-01-01"), noInvalidDate: true })
  .map((date) => date.toISOString());
const day = fc.option(stamp.map((iso) => iso.slice(0, 10)));
const decimal = (max: number) => fc.option(fc.nat(max * 1000).map((value) => value / 1000));
const deleted = fc.nat(4).map((value) => value === 4);

const MOST = 5;
const idOf = (number: number): string =>
  `00000000-0000-4000-8000-${String(number).padStart(12, "0")}`;
/** May name a record that is not there, as it can halfway through a sync. */
const reference = fc.nat(MOST - 1).map(idOf);

const table = (fields: Record<string, fc.Arbitrary<unknown>>) =>
  fc
    .array(fc.record({ ...fields, deleted, at: stamp, created_at: stamp, updated_at: stamp }), {
      maxLength: MOST,
    })
    .map((records): Record<string, unknown>[] =>
      records.map((record, at) => ({ ...record, id: idOf(at) })),
    );

export const anyCollection: fc.Arbitrary<Collection> = fc
  .record({
    beers: table({
      name,
      brewery: fc.option(name),
      style: fc.option(name),
      abv: decimal(LIMITS.abv),
      barcode: fc.constantFrom(null, "0083783000085", "96385074"),
      catalog_id: fc.option(reference),
      list: fc.constantFrom(...LISTS),
      notes: note,
    }),
    batches: table({
      beer_id: reference,
      size_ml: fc.integer({ min: 1, max: LIMITS.sizeMl }),
      year: fc.option(fc.integer({ min: LIMITS.firstYear, max: 2025 })),
      price_cents: fc.option(fc.nat(LIMITS.priceCents)),
      currency: fc.constantFrom("EUR", "USD", "SEK"),
      best_before: day,
      drink_from: day,
      place: fc.constantFrom(...PLACES),
      shelf: fc.option(name),
      note,
    }).map((batches) =>
      batches.map((batch) => (batch.price_cents === null ? { ...batch, currency: null } : batch)),
    ),
    consumptions: table({
      batch_id: reference,
      quantity: fc.integer({ min: 1, max: 9 }),
      reason: fc.constantFrom("drunk", "gifted"),
    }),
    adjustments: table({
      batch_id: reference,
      to_batch_id: fc.option(reference, { freq: 2 }),
      kind: fc.constantFrom("set", "delta"),
      quantity: fc.nat(LIMITS.count),
      reason: fc.constantFrom("added", "counted", "removed"),
    }).map((entries) =>
      entries.map((entry) =>
        entry.to_batch_id && entry.to_batch_id !== entry.batch_id
          ? { ...entry, kind: "move" }
          : { ...entry, to_batch_id: null },
      ),
    ),
    tastings: table({ beer_id: reference, rating: decimal(LIMITS.rating), note }),
    groups: table({ name }).map((groups) => groups.map((group) => ({ ...group, ...UNSHARED }))),
    group_members: table({ group_id: reference, beer_id: reference }),
  })
  .map((tables) => collectionSchema.parse(tables));
