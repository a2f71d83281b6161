import { openSync } from "node:fs";
import pino from "pino";
import { accountId, removeUser } from "../controllers/account.controller";
import { logDeletion } from "../deletion-log";
import { pathAsTyped } from "../path-as-typed";
import { runCommand } from "../run-command";

await runCommand("The deletion was not finished", async (store) => {
  const [account, log, ...surplus] = process.argv.slice(2);
  if (!account || !log || surplus.length > 0) {
    throw new Error("Usage: npm run account:delete -- ID_OR_ADDRESS LOG_FILE");
  }
  const userId = await accountId(store, account);
  // Opened first, because a restore would undo a deletion that no log tells of.
  const logger = pino(pino.destination(openSync(pathAsTyped(log), "a")));
  await store.transaction((queries) => removeUser(queries, userId));
  logDeletion(logger, userId);
  console.log(`Account ${userId} is deleted. Keep ${log} with the backend's logs.`);
});
