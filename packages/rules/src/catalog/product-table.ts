import { submissionSchema } from "@kratje/schemas";
import { lookupKeys } from "../barcodes";
import type { Sheet } from "../import/files/sheet";
import { type Columns, headerKey, recogniseColumns } from "../import/headers";
import { readDecimal } from "../numbers";
import { tidyText } from "../text";
import { type FieldProblem, type Product, screenProduct } from "./product";

type Field = keyof Product;

interface RowProblem extends FieldProblem {
  /** As a spreadsheet numbers it. */
  row: number;
}

export interface ProductTable {
  products: Product[];
  problems: RowProblem[];
}

/** Open Food Facts' headings. In a collector's own sheet, "code" could mean anything. */
const FALLBACKS = { barcode: "code", brewery: "brands", abv: "alcohol100g" };

function columnsOf(headings: readonly string[]): Columns {
  const keys = headings.map(headerKey);
  const fallbacks = Object.entries(FALLBACKS)
    .filter(([, key]) => keys.includes(key))
    .map(([field, key]) => [field, keys.indexOf(key)]);
  const columns: Columns = { ...Object.fromEntries(fallbacks), ...recogniseColumns(headings) };
  const missing = ["barcode", "name"].find((field) => !(field in columns));
  if (missing) throw new Error(`The first row has no column named "${missing}".`);
  return columns;
}

function productIn(cell: (field: Field) => string): Product | FieldProblem {
  const abv = readDecimal(cell("abv"));
  if (cell("abv") && abv === null) return { field: "abv", problem: "Not a number" };
  const { data, error } = submissionSchema.safeParse({
    barcode: cell("barcode"),
    name: cell("name"),
    brewery: cell("brewery") || null,
    style: cell("style") || null,
    abv,
  });
  if (data) return screenProduct(data);
  const [issue] = error.issues;
  return { field: String(issue?.path), problem: String(issue?.message) };
}

/** Throws if the sheet is no table of barcodes at all. */
export function readProductTable(sheet: Sheet): ProductTable {
  const [headings, ...rows] = sheet.rows
    .map((cells, index) => ({ row: index + 1, cells: cells.map(tidyText) }))
    .filter(({ cells }) => cells.some(Boolean));
  const columns = columnsOf(headings?.cells ?? []);
  const table: ProductTable = { products: [], problems: [] };
  const rowOfBarcode = new Map<string, number>();

  function judge(cells: string[]): Product | FieldProblem {
    if (cells.slice(headings?.cells.length).some(Boolean)) {
      return { field: "cells", problem: "More than there are headings" };
    }
    const product = productIn((field) => cells[columns[field] ?? -1] ?? "");
    if ("problem" in product) return product;
    const twin = lookupKeys(product.barcode).find((key) => rowOfBarcode.has(key));
    return twin ? { field: "barcode", problem: `Also in row ${rowOfBarcode.get(twin)}` } : product;
  }

  for (const { row, cells } of rows) {
    const result = judge(cells);
    if ("problem" in result) {
      table.problems.push({ row, ...result });
    } else {
      table.products.push(result);
      rowOfBarcode.set(result.barcode, row);
    }
  }
  return table;
}
