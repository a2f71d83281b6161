import { open } from "node:fs/promises";
import { deleteAgain, recoverFromRestore } from "../controllers/restore.controller";
import { deletionsIn } from "../deletion-log";
import { pathAsTyped } from "../path-as-typed";
import { runCommand } from "../run-command";

await runCommand("The restore was not finished", async (store) => {
  await recoverFromRestore(store);
  console.log("Every device will sync from scratch.");
  console.log("Invite codes and public links are cleared, and trades under way are cancelled.");

  const logs = process.argv.slice(2);
  for (const log of logs) {
    const file = await open(pathAsTyped(log));
    const deleted = await deleteAgain(store, await deletionsIn(file.readLines()));
    console.log(`Accounts deleted again because of ${log}: ${deleted}.`);
  }
  if (logs.length === 0) {
    console.log("Accounts deleted since the backup are back. To delete them again, name the");
    console.log("backend's logs since then: npm run after-restore -- LOG_FILE...");
  }
});
