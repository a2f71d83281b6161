import * as schemas from "@kratje/schemas";
import fc from "fast-check";
import { expect, it } from "vitest";
import { z } from "zod";
import { DEFAULT_CHOICES } from "../import/choices";
import { COLUMN_READERS } from "../import/column-readers";
import { FIELDS } from "../import/fields";

function read(field, text, header = "") {
  const column = {
    header,
    texts: () => [text],
    source: "other",
    choices: DEFAULT_CHOICES,
    thisYear: 2025,
  };
  return COLUMN_READERS[field](column)(text);
}

it.each([
  ["abv", "8,5%", 8.5],
  ["abv", "alc. 6.2% vol", 6.2],
  ["size", "37,5 cl", 375],
  ["size", "0.75 l", 750],
  ["size", "0,375L", 375],
  ["size", "1.500 ml", 1500],
  ["size", "22 oz.", 651],
  ["size", "12 fl. oz can", 355],
  ["count", "6x", 6],
  ["count", "2.0", 2],
  ["year", "okt 2019", 2019],
  ["year", "10/25/2019", 2019],
  ["price", "€ 12,50", { cents: 1250, currency: "EUR" }],
  ["price", "$1,200.00", { cents: 120_000, currency: "USD" }],
  ["price", "45 SEK", { cents: 4500, currency: "SEK" }],
  ["price", "1.41666667", { cents: 142, currency: null }],
  ["best_before", "2030", "2030-12-31"],
  ["best_before", "maart 2030", "2030-03-31"],
  ["best_before", "Dec-38", "2038-12-31"],
  ["best_before", "October 3rd, 2031", "2031-10-03"],
  ["best_before", "3 mrt. 2031", "2031-03-03"],
  ["best_before", "20381026", "2038-10-26"],
  ["best_before", "49643", "2035-11-30"],
  ["drink_from", "06/2030", "2030-06-01"],
  ["tasted_at", "Sat, 02 Mar 2024 21:05:15 +0100", "2024-03-02T20:05:15.000Z"],
  ["tasted_at", "3/25/2024 9:05 PM UTC", "2024-03-25T21:05:00.000Z"],
  ["barcode", "83783000085", "0083783000085"],
  ["barcode", '="083783000085"', "0083783000085"],
  ["barcode", "83.783.000.085", "0083783000085"],
  ["rating", "7/10", 3.5],
  ["rating", "★★★½", 3.5],
  ["list", "Verlanglijst", "wish"],
  ["place", "Kelder, doos 3", { place: "stash", shelf: "doos 3" }],
  ["place", "Garage fridge", { place: "fridge", shelf: "Garage fridge" }],
])("reads the %s '%s'", (field, text, value) => {
  expect(read(field, text)).toEqual({ value });
});

it.each([
  ["abv", "71", "too_high"],
  ["size", "6 x 33 cl", "unreadable"],
  ["size", "1 pint", "unreadable"],
  ["count", "-1", "too_low"],
  ["count", "1,5", "unreadable"],
  ["year", "2026", "too_high"],
  ["price", "1.500", "unreadable"],
  ["best_before", "25 Dec", "unreadable"],
  ["barcode", "8,71234E+12", "rounded_barcode"],
  ["barcode", "8712390000000", "rounded_barcode"],
  ["barcode", "83783000086", "wrong_barcode"],
])("leaves the %s '%s' empty as %s", (field, text, cause) => {
  const verdict = read(field, text);
  expect([verdict.value, verdict.cause]).toEqual([undefined, cause]);
});

it("takes a size's unit from its header, and says so where it has to guess", () => {
  expect(read("size", "33", "Inhoud (cl)")).toEqual({ value: 330 });
  expect(read("size", "33")).toMatchObject({ value: 330, cause: "no_unit" });
  expect(read("size", "12")).toMatchObject({ value: 355, cause: "no_unit" });
});

const { beerSchema, batchSchema, tastingSchema } = schemas;
const STORABLE = {
  ...beerSchema.shape,
  ...batchSchema.shape,
  size: schemas.sizeField,
  price: z.object({ cents: schemas.priceField, currency: batchSchema.shape.currency }),
  place: z.object({ place: batchSchema.shape.place.nullable(), shelf: batchSchema.shape.shelf }),
  batch_note: schemas.noteField,
  rating: schemas.ratingField,
  tasting_note: schemas.noteField,
  tasted_at: tastingSchema.shape.at,
  group: schemas.nameField,
};

const fragment = fc.oneof(
  fc.nat(99_999).map(String),
  fc.nat(32).map(String),
  fc.constantFrom(
    ...".,-/: %€$'+TZe★\0\ud83c",
    "2030",
    "cl",
    "oz",
    "mei",
    "PM",
    "EUR",
    "kelder",
    "constructor",
    "9".repeat(400),
  ),
);
const cellText = fc.oneof(
  fc.string({ unit: fragment, maxLength: 7 }),
  fc.string({ unit: "binary" }),
);

it.each(FIELDS)("the %s reader never throws, and gives only what can be stored", (field) => {
  const storable = (text, header) =>
    STORABLE[field].optional().safeParse(read(field, text, header).value).success;
  fc.assert(fc.property(cellText, cellText, storable), { numRuns: 3000 });
});
