import { expect, test } from "vitest";
import { readProductTable } from "../catalog/product-table";
import { readDelimited } from "../import/files/delimited";

const read = (text) => readDelimited(text).then(readProductTable);

const PALE = { barcode: "0083783000085", name: "Pale, Ale", brewery: null, style: null, abv: 5.6 };

test.each([
  ["commas", 'barcode,name,abv\n083783000085,"Pale, Ale",5.6\n'],
  [
    "semicolons, in Dutch",
    "sep=;\r\nAlcohol %;Naam;EAN\r\n5,6%;Pale, Ale;0 83783 00008 5\r\n;;\r\n",
  ],
  ["tabs, among other columns", "\ncode\tx\tProduct_Name\tABV\n0083783000085\t\t Pale,  Ale\t5.6"],
])("reads a table with %s", async (_, text) => {
  expect(await read(text)).toEqual({ products: [PALE], problems: [] });
});

test("reports each invalid row by its number, and keeps the others", async () => {
  const { products, problems } = await read(
    [
      "barcode,name,abv",
      '01810622,"Two\nlines",',
      "",
      "083783000086,Check digit,5",
      "8.3783E+10,Spoilt by a spreadsheet,5",
      "083783000085, ,5",
      "083783000085,Spirit,96",
      "083783000085,Vague,strong",
      "083783000085,Decimal comma,5,6",
      "018200001062,The first in its long form,5",
    ].join("\n"),
  );
  expect(products).toMatchObject([{ name: "Two lines", abv: null }]);
  expect(problems.map(({ row, field }) => `${row} ${field}`).join(", ")).toBe(
    "4 barcode, 5 barcode, 6 name, 7 abv, 8 abv, 9 cells, 10 barcode",
  );
});

test.each([
  ["", 'no column named "barcode"'],
  ["barcode,brewery\n01810622,Busch", 'no column named "name"'],
  ['barcode,name\n01810622,"Lager\n083783000085,Ale', "open_quote"],
])("refuses %j as a whole", async (text, cause) => {
  await expect(read(text)).rejects.toThrow(cause);
});
