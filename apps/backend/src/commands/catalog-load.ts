import { readProductTable } from "@kratje/rules/catalog/product-table";
import { decodeText } from "@kratje/rules/import/files/decode";
import { readDelimited } from "@kratje/rules/import/files/delimited";
import { FileRefusal } from "@kratje/rules/import/problems";
import { readFile } from "node:fs/promises";
import { loadProducts } from "../controllers/curation.controller";
import { pathAsTyped } from "../path-as-typed";
import { runCommand } from "../run-command";

function explainStrayQuote(error: unknown): never {
  throw error instanceof FileRefusal
    ? new Error(`Row ${error.values.row} has a stray quotation mark.`)
    : error;
}

await runCommand("The file was not loaded", async (store) => {
  const [file, ...surplus] = process.argv.slice(2);
  if (!file || surplus.length > 0) throw new Error("Usage: npm run catalog:load -- FILE");

  const text = decodeText(await readFile(pathAsTyped(file)));
  const { products, problems } = readProductTable(
    await readDelimited(text).catch(explainStrayQuote),
  );
  for (const { row, field, problem } of problems) console.log(`Row ${row}, ${field}: ${problem}`);
  const added = await loadProducts(store, products, Date.now());
  console.log(
    `${added} added, ${products.length - added} already in the catalog, ${problems.length} invalid.`,
  );
});
