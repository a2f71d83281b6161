import type { Collector } from "../../browser/support/collector";
import type { Contents } from "./inspect";

export const IMPORTED_BEERS = 5000;
const BOTTLES_EACH = 2;

const SHEET = ["name,count"]
  .concat(Array.from({ length: IMPORTED_BEERS }, (_, row) => `Ale ${row},${BOTTLES_EACH}`))
  .join("\n");

export async function startImport(app: Collector): Promise<void> {
  await app.page.goto("/import");
  await app.chooseFile("cellar.csv", SHEET);
  await app.tap("Import");
}

export async function finishImport(app: Collector): Promise<void> {
  await startImport(app);
  await app.button("Go to your lists").waitFor();
}

export function withImport({ beers, bottles }: Contents): Contents {
  return { beers: beers + IMPORTED_BEERS, bottles: bottles + IMPORTED_BEERS * BOTTLES_EACH };
}
