import type { Server } from "../api/server";
import type { Cellar } from "../cellar/cellar";
import type { SyncEngine } from "../sync/engine";
import type { Account } from "./account";

/** What a feature needs that involves the server. */
export interface Online {
  cellar: Cellar;
  /** For calls that need no account. */
  server: Server;
  account: Account;
  engine: SyncEngine;
}
