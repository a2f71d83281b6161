import { recoverFromRestore } from "../controllers/upkeep.controller";
import { runCommand } from "../run-command";

await runCommand("The restore was not finished", async (store) => {
  await recoverFromRestore(store);
  console.log("Every device will sync from scratch.");
  console.log("Invite codes and public links are cleared, and trades under way are cancelled.");
});
