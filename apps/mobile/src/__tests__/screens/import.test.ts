import { deleteBeers } from "@kratje/client/edits/beers";
import { exportJson } from "@kratje/rules/export/json";
import { CELLAR_SHEET, CELLARHQ, lines, workbook } from "@kratje/test/support/import-samples";
import { screen } from "@testing-library/react-native";
import { choose, shows, tap } from "../support/gestures";
import { launchApp } from "../support/launch-app";
import { stockedPhone } from "../support/stocked-phone";

function picked(text) {
  const bytes = Uint8Array.from(Buffer.from(text));
  return { name: "cellar.csv", size: bytes.length, read: async () => bytes };
}

async function review(text, phone?) {
  phone ??= await stockedPhone();
  await launchApp({
    url: "/import",
    openDatabase: phone.openDatabase,
    pickFile: async () => picked(text),
  });
  await tap("Choose a file");
  return phone;
}

test("the preview names each problem and changes nothing, and Undo takes the import back", async () => {
  const phone = await review(CELLARHQ);
  expect(shows("Row 3 · Jeroboam")).toBe(true);
  expect(shows(/is over 5,000 ml/)).toBe(true);
  expect((await phone.stored()).beers).toHaveLength(1);

  await choose("radio", /Stash/);
  await tap("Import");
  expect(shows("2 beers · 2 bottles")).toBe(true);
  expect((await phone.stored()).batches).toContainEqual(
    expect.objectContaining({ size_ml: 651, place: "stash" }),
  );

  await tap("Undo import");
  expect((await phone.stored()).beers.filter(({ deleted }) => !deleted)).toHaveLength(1);
});

test("a file without a header waits for its columns, and a doubtful date for an answer", async () => {
  const phone = await review(lines("Bock,01/02/2036", "Wit,03/04/2036"));
  expect(shows(/No column of beer names/)).toBe(true);
  await tap(/Column A/);
  await choose("radio", "Name");
  await tap(/Column B/);
  await choose("radio", "Best before");
  expect(screen.getByRole("button", { name: "Import" })).toBeDisabled();

  await choose("radio", /Jan/);
  await tap("Import");
  expect((await phone.stored()).batches.map(({ best_before }) => best_before)).toEqual(
    expect.arrayContaining(["2036-01-02", "2036-03-04"]),
  );
});

test.each([
  ["Windows-1252", Buffer.from(CELLAR_SHEET, "latin1")],
  ["UTF-16", Buffer.from(`\ufeff${CELLAR_SHEET}`, "utf16le")],
  ["a workbook", workbook({ Beers: [["Name"], ["Mørk Porter"]] })],
])("%s opens although Expo's TextDecoder knows only UTF-8", async (_, bytes) => {
  await review(bytes);
  expect(shows("Mørk Porter")).toBe(true);
});

test("a batch that is there already is skipped until the user says otherwise", async () => {
  const phone = await review(lines("name,count", "Test Tripel,6"));
  expect(shows("You already have everything in this file.")).toBe(true);
  await choose("switch", /Skip what I already have/);
  await tap("Import");
  expect((await phone.stored()).batches).toHaveLength(2);
});

test("a restore offers to bring a deleted beer back, and has no Undo", async () => {
  const phone = await stockedPhone();
  const json = exportJson(await phone.stored(), new Date().toISOString());
  await phone.cellar.write((edit) => deleteBeers(edit, [phone.beerId]));
  await review(json, phone);
  await choose("switch", /Bring back deleted beers/);
  await tap("Restore");
  expect(shows("1 beer is back in your lists.")).toBe(true);
  expect(shows(/Undo/)).toBe(false);
  expect((await phone.stored()).batches).toMatchObject([{ count: 6, deleted: false }]);
});

test("a closed picker, a file that won't open and a refused file each leave a way on", async () => {
  const pickFile = jest
    .fn()
    .mockResolvedValueOnce(null)
    .mockRejectedValueOnce(new Error("Not downloaded"))
    .mockResolvedValueOnce(picked("%PDF-1.7"));
  await launchApp({ url: "/import", pickFile });
  await tap("Choose a file", "Choose a file");
  expect(shows(/couldn't be opened/)).toBe(true);
  await tap("Choose a file");
  expect([shows("This file isn't a table"), shows("Choose another file")]).toEqual([true, true]);
});
