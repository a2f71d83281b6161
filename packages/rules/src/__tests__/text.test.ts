import { noteField } from "@kratje/schemas";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { compareText } from "../arrays";
import { suggest } from "../suggestions";
import { foldText, sortKey, tidyNote, tidyText } from "../text";

const anyText = fc.string({ unit: "binary" });
const brokenText = fc.string({ unit: fc.constantFrom("a", " ", "\n", "\0", "\ud83c", "\udf7a") });

describe("folding", () => {
  it.each([
    ["Cuvée RENÉ", "cuvee rene"],
    ["Cuve\u0301e", "cuvee"],
    ["Nøgne Ø", "nogne o"],
    ["Weißbier WEIẞ", "weissbier weiss"],
    ["d’Orval d´Orval", "d'orval d'orval"],
    ["’t Ĳ", "'t ij"],
    ["Łomża Ægir İyi", "lomza aegir iyi"],
    ["Hop™", "hop"],
    ["Балтика", "балтика"],
    ["Μύθος ΜΥΘΟΣ", "μυθοσ μυθοσ"],
    ["青島", "青島"],
  ])("%s gives %s", (text, folded) => {
    expect(foldText(text)).toBe(folded);
  });
});

describe("tidying", () => {
  it("makes one line, and keeps emoji", () => {
    expect(tidyText(" Oude\t\0 Geuze\r\n\ud83c 🍺\u00a0\u200b")).toBe("Oude Geuze 🍺");
  });

  it("leaves a note its lines", () => {
    expect(tidyNote(" Dry\0\r\n\r\n  - figs\n")).toBe("Dry\n\n  - figs");
  });

  it.each([tidyText, tidyNote])("gives storable text that needs no second pass (%#)", (tidy) => {
    fc.assert(
      fc.property(fc.oneof(anyText, brokenText), (text) => {
        expect(noteField.parse(tidy(text))).toBe(tidy(tidy(text)));
      }),
    );
  });
});

describe("sort keys", () => {
  it("order names as a reader would", () => {
    const names = [
      "3 Monts",
      "007",
      "1664",
      "abt",
      "Écume",
      "Eik",
      "Rochefort",
      "Rochefort 8",
      "Rochefort 8.25",
      "Rochefort 8,5",
      "Rochefort 10",
      "Rochefort Extra",
      "St. Bernardus",
      "St Feuillien",
      "’t IJ",
      "Zot",
      "Балтика",
    ];
    const sorted = [...names].reverse().sort((a, b) => compareText(sortKey(a), sortKey(b)));
    expect(sorted).toEqual(names);
  });

  it("order the same as UTF-16 and as UTF-8", () => {
    const text = fc.string({ unit: fc.constantFrom("a", "青", "🍺", "\ue000", "\ufffd", "Ａ") });
    fc.assert(
      fc.property(text.map(sortKey), text.map(sortKey), (a, b) => {
        expect(compareText(a, b)).toBe(Buffer.compare(Buffer.from(a), Buffer.from(b)));
      }),
    );
  });
});

describe("suggestions", () => {
  const styles = [
    "Herfstbok",
    "Herfstbok",
    "Herfstbok",
    "Herfstbok",
    null,
    "Steam Beer",
    "imperial stout",
    "Imperial Stout",
    "Imperial Stout",
    "Kölsch",
  ];

  it.each([
    [
      "put word starts first, then the most used",
      "st",
      ["Imperial Stout", "Steam Beer", "Herfstbok"],
    ],
    ["are the most used when nothing is typed", "", ["Herfstbok", "Imperial Stout", "Kölsch"]],
    ["take words in any order", "stout imp", ["Imperial Stout"]],
    ["offer the usual spelling", "kolsch", ["Kölsch"]],
    ["leave out what is typed already", "Kölsch ", []],
  ])("%s", (_, typed, expected) => {
    expect(suggest(styles.values(), typed, 3)).toEqual(expected);
  });
});
