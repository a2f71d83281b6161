import { recoverFromRestore } from "../controllers/upkeep.controller";
import { connectDatabase } from "../database";
import { exitWith } from "../exit-with";
import { migrate } from "../migrations";
import { databaseSettings, readSettings } from "../settings";
import { postgresStore } from "../store/postgres-store";

try {
  const db = connectDatabase(readSettings(databaseSettings, process.env).DATABASE_URL);
  await migrate(db);
  await recoverFromRestore(postgresStore(db));
  await db.destroy();
  console.log("Every device will sync from scratch. Invite codes and public links are cleared.");
} catch (error) {
  exitWith("The restore was not finished", error);
}
