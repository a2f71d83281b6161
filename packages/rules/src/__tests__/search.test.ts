import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { searchBeers, searchText } from "../search";

const row = (...fields) => ({ name: fields[0], searchText: searchText(fields) });

const ROWS = Object.freeze([
  row("Abt 12", "St. Bernardus", "Quadrupel", null),
  row("Duvel", "Moortgat", "Blond", "5411681014005"),
  row("Light Lager", null, null, "0018200001697"),
  row("Nøgne Ø #100", "Nøgne Ø", "Barley Wine", null),
  row("Orval", "Brasserie d’Orval", null, null),
  row("Oude Geuze", "3 Fonteinen", "Lambic", "01810622"),
  row("Rochefort 8", null, "Dubbel", null),
  row("Rochefort 10", null, "Quadrupel", null),
  row("Torpedo", "Sierra Nevada", "I.P.A.", "0083783000085"),
  row("Weißbier", null, null, null),
  row("Балтика", null, null, null),
  row("よなよなエール", null, null, null),
]);

function search(query, rows = ROWS) {
  const result = searchBeers(rows, query);
  return { names: result.rows.map(({ name }) => name), corrected: result.corrected };
}

describe("search", () => {
  it.each([
    ["UVE", ["Duvel"]],
    ["quad roche", ["Rochefort 10"]],
    ["dorval", ["Orval"]],
    ["d'orval", ["Orval"]],
    ["st bernardus", ["Abt 12"]],
    ["st. bernardus", ["Abt 12"]],
    ["st.bernardus", ["Abt 12"]],
    ["3fonteinen", ["Oude Geuze"]],
    ["abt12", ["Abt 12"]],
    ["ipa", ["Torpedo"]],
    ["nogne o", ["Nøgne Ø #100"]],
    ["weiss", ["Weißbier"]],
    ["БАЛТ", ["Балтика"]],
    ["エール", ["よなよなエール"]],
    ["10", ["Nøgne Ø #100", "Rochefort 10"]],
    ["541", ["Duvel"]],
    ["4005", ["Duvel"]],
    ["5 411681 01", ["Duvel"]],
    ["05411681014005", ["Duvel"]],
    ["083783000085", ["Torpedo"]],
    ["0 83783-00008 5", ["Torpedo"]],
    ["01816927", ["Light Lager"]],
    ["018169", ["Light Lager"]],
    ["018200001062", ["Oude Geuze"]],
  ])("finds %s as typed", (query, names) => {
    expect(search(query)).toEqual({ names, corrected: false });
  });

  it.each([
    ["orvla", ["Orval"]],
    ["duvle", ["Duvel"]],
    ["xorval", ["Orval"]],
    ["tuvel", ["Duvel"]],
    ["rochf", ["Rochefort 8", "Rochefort 10"]],
    ["10 rochfort", ["Rochefort 10"]],
    ["roshfort 8", ["Rochefort 8"]],
    ["siera nevda", ["Torpedo"]],
    ["stbernardus", ["Abt 12"]],
    ["barleywine", ["Nøgne Ø #100"]],
    ["torepdo", ["Torpedo"]],
    ["topredo", ["Torpedo"]],
  ])("forgives %s", (query, names) => {
    expect(search(query)).toEqual({ names, corrected: true });
  });

  it.each([
    "xqzv",
    "dvl",
    "duvel lambic",
    "rochefort 11",
    "duvel 5",
    "5411681014006",
    "z".repeat(500),
  ])("finds nothing for %s", (query) => {
    expect(search(query)).toEqual({ names: [], corrected: false });
  });

  it.each(["", "  ", "#"])("keeps every row for %j", (query) => {
    expect(searchBeers(ROWS, query).rows).toEqual(ROWS);
  });

  it("ranks by how well the name matches", () => {
    const rows = [row("Abyss", null, "Bok"), row("Herfstbok"), row("Bokkig"), row("Dubbel Bok")];
    expect(search("bok", rows).names).toEqual(["Bokkig", "Dubbel Bok", "Herfstbok", "Abyss"]);
  });

  it("offers no near spellings for a word that matches", () => {
    expect(search("tripel", [row("Tripel"), row("Triple")]).names).toEqual(["Tripel"]);
  });

  it("puts the likeliest spelling first", () => {
    expect(search("duvle", [row("Dulle Teve"), row("Duvel")]).names[0]).toBe("Duvel");
  });

  it("takes no spellings from notes", () => {
    const rows = [{ name: "Iris", searchText: searchText(["Iris"], ["grapefruit"]) }];
    expect(search("grapefruit", rows).names).toEqual(["Iris"]);
    expect(search("grapefrut", rows).names).toEqual([]);
  });

  it("knows the words of a beer that was just added", () => {
    expect(search("cantilon").names).toEqual([]);
    expect(search("cantilon", [...ROWS, row("Iris", "Cantillon")]).names).toEqual(["Iris"]);
  });

  it("finds any beer by its own brewery and name", () => {
    const text = fc.oneof(fc.string(), fc.string({ unit: "grapheme" }));
    fc.assert(
      fc.property(text, text, (name, brewery) => {
        const beer = row(name, brewery);
        expect(searchBeers([...ROWS, beer], `${brewery} ${name}`).rows).toContain(beer);
      }),
      { numRuns: 1000 },
    );
  });
});
