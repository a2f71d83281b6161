import { execFile } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { openFile } from "@kratje/rules/import/open-file";
import { LIMITS } from "@kratje/schemas";
import { strToU8, zipSync } from "fflate";
import Papa from "papaparse";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import {
  CELLAR_SHEET,
  CELLARHQ,
  lines,
  UNTAPPD_CHECKINS,
  workbook,
} from "../support/import-samples";
import { draftOf, preview } from "./support";

const DUTCH_SHEET = lines(
  "Voorraad zolder;;;;;;;;",
  "",
  "AANTAL;Bier;Brouwerij;Alc. %;Inhoud;Jaargang;Prijs (€);T.H.T.;Locatie",
  "5;Bière de Mars;Brasserie Noël;6,5%;37,5 cl;2020;€ 4,25;30-11-2035;kelder",
  "0;BIERE DE MARS ;Brasserie Noël;6,5%;0.75 l;2018;€ 12,50;04-03-2033;Koelkast",
  ";;;;;;;;",
  "4 flessen;Mørk Porter;Søby Bryghus;8;33cl;NaN;-;n.v.t.;Crate 7",
  "0;Zomerwit;De Molenaar;5,0;330 ml;2023,0;;;",
  "9;Totaal;;;;;;;",
);
const windows1252 = (text) => Buffer.from(text.replaceAll("€", "\x80"), "latin1");
const percent = (stored) => ({ stored, as: "percent" });
const date = (stored) => ({ stored, as: "date" });

it.each(
  Object.entries({
    "a byte-order mark": `\ufeff${CELLAR_SHEET}`,
    "UTF-16 and tabs": Buffer.from(`\ufeff${CELLAR_SHEET.replaceAll(",", "\t")}`, "utf16le"),
    "big-endian UTF-16": Buffer.from(`\ufeff${CELLAR_SHEET}`, "utf16le").swap16(),
    "Windows-1252": windows1252(CELLAR_SHEET.replaceAll("\n", "\r\n")),
    "mixed line ends": CELLAR_SHEET.replace("\n", "\r\n"),
    "Excel's separator hint": `sep=;\n${CELLAR_SHEET.replaceAll(",", ";")}`,
    "Dutch habits, a title and a total": windows1252(DUTCH_SHEET),
    "a typed title, and rows of uneven length": DUTCH_SHEET.replace(/;+$/gm, "").replace(
      "zolder",
      "zolder, 2027",
    ),
    "JSON records": JSON.stringify(Papa.parse(CELLAR_SHEET.trim(), { header: true }).data),
    "formatted cells on a later sheet, behind a chart": workbook({
      About: [["Kept since 2015"]],
      "Bottles a year": "chart",
      Beers: [
        ["Name", "Brewery", "ABV", "Size (cl)", "Year", "Qty", "Price", "Best before", "Place"],
        [
          "Bière de Mars",
          "Brasserie Noël",
          percent(0.065),
          37.5,
          2020,
          5,
          4.250000000000001,
          date(49643),
          "Stash",
        ],
        ["Bière de Mars", "Brasserie Noël", 6.5, 75, 2018, 0, 12.5, date(48642), "Fridge"],
        ["Mørk Porter", "Søby Bryghus", percent(0.08), 33, "", 4, "", "", "Crate 7"],
        ["Zomerwit", "De Molenaar", { stored: 5, as: "decoratedWithPercent" }, 33, 2023, 0],
      ],
    }),
  }),
)("a sheet with %s reads like a clean one", async (_, content) => {
  expect(await preview(content)).toEqual(await preview(CELLAR_SHEET));
});

it("names the rows that hold no beer", async () => {
  expect((await draftOf(DUTCH_SHEET)).sideRows).toEqual([1, 9]);
});

it("reads Untappd's JSON like its CSV", async () => {
  const { data } = Papa.parse(UNTAPPD_CHECKINS.trim(), { header: true, dynamicTyping: true });
  expect(await preview(JSON.stringify(data))).toEqual(await preview(UNTAPPD_CHECKINS));
});

it.each([
  ["UTF-8", (text) => text],
  ["Windows-1252", windows1252],
])("keeps every row of a long %s file whose only accent comes last", async (_, encode) => {
  const rows = Array.from({ length: 20_000 }, (_, at) => `"Ale ${at}","a ""note"",\nof two lines"`);
  const { beers, problems } = await draftOf(encode(lines("name,notes", ...rows, "Crème,", ",x")));
  expect(beers).toHaveLength(20_001);
  expect(new Set(beers.map(({ details }) => details.notes))).toEqual(
    new Set(['a "note",\nof two lines', null]),
  );
  expect(beers.at(-1).details.name).toBe("Crème");
  expect(problems).toMatchObject([{ row: 20_003, cause: "no_name" }]);
});

it.each([
  ["not_a_table", "a picture", Buffer.from("89504e470d0a1a0a0000000d4948445200000001", "hex")],
  ["not_a_table", "a PDF", "%PDF-1.7\n1 0 obj\n"],
  ["not_a_table", "a web page", "<!doctype html>\n<p>name</p>"],
  ["not_a_table", "a letter", "Dear Sam,\nThanks for the beer, the cheese, and the lift.\nSee you"],
  ["not_a_table", "other JSON", '{"name": "kratje"}'],
  ["not_a_table", "another archive", zipSync({ "word/document.xml": strToU8("<w/>") })],
  ["empty", "no bytes", ""],
  ["empty", "a header alone", "name,brewery\n"],
  ["damaged", "half a JSON file", '{"format": "kratje", "version": 1, "beers": [{'],
  ["damaged", "half a workbook", workbook({ Beers: [["name"]] }).slice(0, 200)],
  ["old_excel", "an .xls", Buffer.from("d0cf11e0a1b11ae1", "hex")],
  ["newer_export", "a later version", '{"format": "kratje", "version": 2}'],
  [
    "too_large",
    "a workbook that unpacks past the limit",
    zipSync({ "xl/workbook.xml": new Uint8Array(LIMITS.fileBytes + 1) }),
  ],
  ["no_name_column", "a table of something else", "x,y\n1,2\n"],
])("refuses as %s: %s", async (code, _, content) => {
  await expect(preview(content)).rejects.toMatchObject({ code });
});

it("reads a wide workbook that has an empty cell on its very last row", async () => {
  const rows = [["name", ...Array(25).fill("")], ["Pils"]];
  rows[1_048_575] = [""];
  expect((await preview(workbook({ Beers: rows }))).beers).toMatchObject([{ name: "Pils" }]);
});

it("names the row of a quote that would swallow the rest", async () => {
  await expect(preview(lines("name,count", "Pils,1", '"Bock,2', "Wit,3"))).rejects.toMatchObject({
    code: "open_quote",
    values: { row: 3 },
  });
});

it("refuses a large file from its first bytes", async () => {
  const read = vi.fn(async () => strToU8(CELLAR_SHEET));
  await expect(
    openFile({ name: "big.csv", size: LIMITS.fileBytes + 1, read }),
  ).rejects.toMatchObject({ code: "too_large" });
  expect(read.mock.calls).toEqual([[1024]]);
});

describe("npm run import:preview", () => {
  async function runOn(content) {
    const folder = await mkdtemp(join(tmpdir(), "kratje-import-"));
    onTestFinished(() => rm(folder, { recursive: true }));
    await writeFile(join(folder, "file"), content);
    return promisify(execFile)("npm", [
      "run",
      "--silent",
      "import:preview",
      "--",
      join(folder, "file"),
    ]);
  }

  it("prints the beers, and the problems in the app's words", async () => {
    expect(JSON.parse((await runOn(CELLARHQ)).stdout)).toEqual({
      beers: (await preview(CELLARHQ)).beers,
      problems: [
        {
          row: 3,
          message: "Size “6 l” is over 5,000 ml. The beer is kept, without these bottles.",
        },
      ],
    });
  });

  it("exits with 1 and the cause of a refusal", async () => {
    await expect(runOn("%PDF-1.7")).rejects.toMatchObject({
      code: 1,
      stdout: "",
      stderr: expect.stringContaining("This file isn't a table."),
    });
  });
});

it.each(["utf8", "latin1"])(
  "reads a lone accent among much English, saved as %s",
  async (encoding) => {
    const sheet = lines(
      "name,notes",
      "Cuvée,this is the best of the beers in the cellar and the one for the wedding",
    );
    expect((await preview(Buffer.from(sheet, encoding))).beers).toMatchObject([{ name: "Cuvée" }]);
  },
);
