import type { CatalogEntry } from "@kratje/schemas";
import { parseArgs } from "node:util";
import { accountId } from "../controllers/account.controller";
import { revertAccount, type Reverted, revertEntry } from "../controllers/curation.controller";
import { runCommand } from "../run-command";
import type { Store } from "../store/store";

async function revertAsAsked(store: Store): Promise<Reverted[]> {
  const { barcode, account } = parseArgs({
    options: { barcode: { type: "string" }, account: { type: "string" } },
  }).values;
  if (barcode && !account) return [await revertEntry(store, barcode, Date.now())];
  if (account && !barcode) return revertAccount(store, await accountId(store, account), Date.now());
  throw new Error("Usage: npm run catalog:revert -- --barcode CODE, or -- --account ID_OR_ADDRESS");
}

const spell = ({ name, brewery, style, abv }: CatalogEntry): string =>
  JSON.stringify([name, brewery, style, abv]);

await runCommand("The revert was not finished", async (store) => {
  const reverted = await revertAsAsked(store);
  for (const { before, after, authorId } of reverted) {
    const outcome = after ? `is back at ${spell(after)}` : "is removed";
    console.log(`${before.barcode} ${spell(before)} by ${authorId ?? "no account"} ${outcome}`);
  }
  console.log(`${reverted.length} reverted.`);
});
