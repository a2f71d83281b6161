import { isRefusal } from "@kratje/schemas";
import { setTimeout as sleep } from "node:timers/promises";

const TRIES = 30;

/** As someone does who taps Retry. Any other refusal than an outage is a failure. */
export async function retrying<T>(step: () => Promise<T>): Promise<T> {
  for (let tries = 1; ; tries++) {
    try {
      return await step();
    } catch (error) {
      if (tries === TRIES || !isRefusal(error, "unreachable", "server_error")) throw error;
      await sleep(100);
    }
  }
}
