import { exportFileSchema, RECORD_SCHEMAS, TABLES } from "@kratje/schemas";
import fc from "fast-check";
import Papa from "papaparse";
import { describe, expect, it } from "vitest";
import { exportCsv } from "../export/csv";
import { unguardText } from "../export/csv-text";
import { exportJson } from "../export/json";

const AT = "2025-03-01T12:00:00.000Z";
const id = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, "0")}`;

function collectionOf(tables) {
  const common = {
    at: AT,
    created_at: AT,
    updated_at: AT,
    list: "stock",
    size_ml: 330,
    place: "fridge",
  };
  const records = (table) =>
    (tables[table] ?? []).map((record) => RECORD_SCHEMAS[table].parse({ ...common, ...record }));
  return Object.fromEntries(TABLES.map((table) => [table, records(table)]));
}

const COLLECTION = collectionOf({
  beers: [
    { id: id(1), name: "Wanted", list: "wish" },
    { id: id(2), name: "Cuvée", abv: 6.5, barcode: "0083783000085" },
    { id: id(3), name: "Deleted", deleted: true },
    { id: id(4), name: "Refilled elsewhere", deleted: true },
  ],
  batches: [
    { id: id(11), beer_id: id(2), count: 4, price_cents: 5, currency: "EUR" },
    { id: id(12), beer_id: id(2), count: 0, price_cents: 1250, currency: "EUR" },
    { id: id(13), beer_id: id(3), deleted: true },
    { id: id(14), beer_id: id(4), count: 3, deleted: true },
    { id: id(15), beer_id: id(99), count: 9 },
  ],
  consumptions: [
    { id: id(21), batch_id: id(11), quantity: 2 },
    { id: id(22), batch_id: id(11), quantity: 5, deleted: true },
    { id: id(23), batch_id: id(13), quantity: 1, reason: "gifted" },
  ],
  adjustments: [{ id: id(31), batch_id: id(11), kind: "set", quantity: 6, reason: "added" }],
  tastings: [
    { id: id(41), beer_id: id(2), rating: 4.25, note: "Dry" },
    { id: id(42), beer_id: id(2), deleted: true },
  ],
  groups: [
    { id: id(51), name: "Party", invite_code: "SECRET23", public_slug: "secret-slug" },
    { id: id(52), name: "Emptied" },
    { id: id(53), name: "Gone", deleted: true },
  ],
  group_members: [
    { group_id: id(51), beer_id: id(2) },
    { group_id: id(52), beer_id: id(2), deleted: true },
    { group_id: id(52), beer_id: id(3) },
    { group_id: id(53), beer_id: id(2) },
  ],
});

async function readCsv(collection, language = "en") {
  const { data, errors } = Papa.parse(await exportCsv(collection, language), {
    header: true,
    skipEmptyLines: true,
    newline: "\r\n",
    delimiter: language === "nl" ? ";" : ",",
  });
  expect(errors).toEqual([]);
  return data;
}

const notesCell = async (notes, language) =>
  (await readCsv(collectionOf({ beers: [{ id: id(1), name: "Beer", notes }] }), language))[0]
    .beer_notes;

describe("the JSON export", () => {
  it("holds every record, deleted ones too", () => {
    const file = exportFileSchema.parse(JSON.parse(exportJson(COLLECTION, AT)));
    const groups = COLLECTION.groups.map(({ id, name, deleted }) => ({ id, name, deleted }));
    expect(file).toMatchObject({ ...COLLECTION, groups, exported_at: AT });
  });

  it("holds no share codes", () => {
    expect(exportJson(COLLECTION, AT)).not.toMatch(/secret/i);
  });
});

describe("the CSV export", () => {
  it("has a row for what shows, for the history and for the groups", async () => {
    expect(await readCsv(COLLECTION)).toMatchObject([
      { record: "batch", name: "Cuvée", count: "4", beer_id: id(2), batch_id: id(11) },
      { record: "batch", name: "Cuvée", count: "0", price: "12.50" },
      { record: "batch", name: "Refilled elsewhere", count: "3" },
      { record: "beer", name: "Wanted", list: "wish", count: "" },
      { record: "consumption", name: "Cuvée", quantity: "2", count: "", batch_id: id(11) },
      { record: "consumption", name: "Deleted", reason: "gifted" },
      { record: "tasting", name: "Cuvée", rating: "4.25", tasting_note: "Dry" },
      { record: "group", group: "Emptied", group_id: id(52), beer_id: "" },
      { record: "group_member", group: "Party", name: "Cuvée", beer_id: id(2) },
    ]);
  });

  it("holds no share codes", async () => {
    expect(await exportCsv(COLLECTION, "en")).not.toMatch(/secret/i);
  });

  it("is a byte order mark and a header when the collection is empty", async () => {
    expect(await exportCsv(collectionOf({}), "nl")).toMatch(/^\ufeffrecord;name;[a-z_;]+_id\r\n$/);
  });

  it.each([
    ["en", { abv: "6.5", price: "0.05" }],
    ["nl", { abv: "6,5", price: "0,05" }],
  ])("writes numbers for %s, and barcodes as text", async (language, numbers) => {
    expect((await readCsv(COLLECTION, language))[0]).toMatchObject({
      ...numbers,
      barcode: "'0083783000085",
    });
  });

  it.each([
    "=1+1",
    "=1+1\nmore",
    " =1+1",
    "+32",
    "- dry\n- sour",
    "@home",
    "\tx",
    "'=1",
    "007",
    "1/2",
  ])("keeps %j as text", async (text) => {
    expect(await notesCell(text)).toBe(`'${text}`);
  });

  it.each(["1664", "'t IJ", "3 Fonteinen", "E=mc²"])("leaves %j alone", async (text) => {
    expect(await notesCell(text)).toBe(text);
  });

  it.each(["96385074", "0083783000085"])("gives barcode %s back", async (barcode) => {
    const [row] = await readCsv(collectionOf({ beers: [{ id: id(1), name: "Beer", barcode }] }));
    expect(unguardText(row.barcode)).toBe(barcode);
  });

  it("guards any text in a way that can be undone", async () => {
    const text = fc.string({ unit: fc.constantFrom(..."=+-@'\",;\r\n\t 01é🍺") });
    await fc.assert(
      fc.asyncProperty(text, fc.constantFrom("en", "nl"), async (notes, language) => {
        const cell = await notesCell(notes, language);
        expect(cell).not.toMatch(/^\s*[=+\-@]/);
        expect(unguardText(cell)).toBe(notes);
      }),
      { numRuns: 500 },
    );
  });
});
