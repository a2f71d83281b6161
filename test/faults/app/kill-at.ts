import { setTimeout as sleep } from "node:timers/promises";
import type { Launch } from "./phone";

export interface Moment {
  /** Patterns of SQL statements, in the order they come. The moment is the last one's. */
  statements: string[];
  /** Lets that statement run for this long. Without it, SQLite never gets the statement. */
  runningMs?: number;
}

const SIGNAL = "The moment has come.";

/** Runs in the page, and watches what expo-sqlite sends to its worker. */
function watchStatements([{ statements, runningMs }, signal]: readonly [Moment, string]): void {
  const send = Worker.prototype.postMessage;
  Worker.prototype.postMessage = function (message) {
    const [next] = statements;
    if (next && new RegExp(next).test(message.data?.source ?? "")) {
      statements.shift();
      if (statements.length === 0) console.log(signal);
    }
    if (statements.length > 0 || runningMs !== undefined) send.call(this, message);
  };
}

/** Kills the app at a moment that `use` leads to. `use` opens the app itself. */
export async function killAt(
  { app, kill }: Launch,
  moment: Moment,
  use: () => Promise<unknown>,
): Promise<void> {
  await app.page.addInitScript(watchStatements, [moment, SIGNAL] as const);
  const reached = app.page.waitForEvent("console", {
    predicate: (message) => message.text() === SIGNAL,
    timeout: 60_000,
  });
  await Promise.race([reached, use().then(() => reached)]);
  await sleep(moment.runningMs);
  await kill();
}
