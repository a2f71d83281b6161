import { readProductTable } from "@kratje/rules/catalog/product-table";
import iconv from "iconv-lite";
import { isUtf8 } from "node:buffer";
import { readFile } from "node:fs/promises";
import { loadProducts } from "../controllers/curation.controller";
import { pathAsTyped, runCommand } from "../run-command";

const UTF_16_MARKS = ["fffe", "feff"];

/** The encodings in which spreadsheets save text. */
function decode(bytes: Buffer): string {
  if (UTF_16_MARKS.includes(bytes.toString("hex", 0, 2))) return iconv.decode(bytes, "utf-16");
  return iconv.decode(bytes, isUtf8(bytes) ? "utf-8" : "windows-1252");
}

await runCommand("The file was not loaded", async (store) => {
  const [file, ...surplus] = process.argv.slice(2);
  if (!file || surplus.length > 0) throw new Error("Usage: npm run catalog:load -- FILE");

  const { products, problems } = readProductTable(decode(await readFile(pathAsTyped(file))));
  for (const { row, field, problem } of problems) console.log(`Row ${row}, ${field}: ${problem}`);
  const added = await loadProducts(store, products, Date.now());
  console.log(
    `${added} added, ${products.length - added} already in the catalog, ${problems.length} invalid.`,
  );
});
