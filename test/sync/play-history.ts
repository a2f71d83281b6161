import { randomUUID } from "node:crypto";
import { addGroup } from "@kratje/client/edits/groups";
import type { Undo } from "@kratje/client/edits/undo";
import { readCollection } from "@kratje/client/queries/records";
import { batchShows } from "@kratje/rules/visibility";
import { type ErrorCode, isRefusal } from "@kratje/schemas";
import { stockBeer } from "../support/cellar-samples";
import type { RealBackend } from "../support/real-backend";
import { OFFLINE, RELIABLE, syncAround, TestDevice } from "../support/test-device";
import { DEEDS } from "./deeds";
import type { Act, Fate, History } from "./histories";
import { TrueCellar } from "./true-cellar";

const unless =
  (...expected: ErrorCode[]) =>
  (error: unknown): void => {
    if (!isRefusal(error, ...expected)) throw error;
  };

/** Plays a history on three devices of one new account, then lets them all sync in peace. */
export async function playHistory(
  backend: RealBackend,
  history: History,
): Promise<{ devices: TestDevice[]; truth: TrueCellar }> {
  const email = `${randomUUID()}@example.com`;
  const truth = new TrueCellar();
  const undos = new Map<TestDevice, Undo | void>();
  const stockTakes = new Map<TestDevice, Map<string, () => void>>();
  const delayed: (() => Promise<Response>)[] = [];

  async function perform(device: TestDevice, { deed, pick, amount }: Act): Promise<void> {
    backend.clock.advance(history.pauseMs);
    const tallies = stockTakes.get(device) ?? new Map();
    stockTakes.set(device, tallies);
    const undo = await device.cellar.write(async (edit) => {
      if (deed === "undo")
        return undos.get(device)?.(edit).catch(unless("cannot_undo_deleted", "cannot_undo_move"));
      const {
        batches: all,
        groups: [group],
      } = await readCollection(edit.db);
      // In the order they were made, so that a seed picks the same batch whatever the ids are.
      const batches = Object.keys(truth.counts()).flatMap((id) =>
        all.filter((batch) => batch.id === id && batchShows(batch)),
      );
      const batch = batches[pick % batches.length];
      return batch && group && DEEDS[deed]({ edit, truth, batches, batch, group, amount, tallies });
    });
    undos.set(device, undo);
  }

  async function syncThrough(device: TestDevice, fates: Fate[]): Promise<void> {
    const ahead = [...fates];
    device.network = async (deliver) => {
      const fate = ahead.shift() ?? "arrives";
      if (fate === "arrives late") delayed.push(deliver);
      if (fate === "arrives late" || fate === "request lost") return OFFLINE();
      const answer = await deliver();
      await delayed.shift()?.();
      if (fate === "restart") await device.restart();
      if (fate === "restart" || fate === "answer lost") return OFFLINE();
      if (fate !== "arrives") await perform(device, fate);
      return answer;
    };
    await device.sync().catch(unless("unreachable"));
    device.network = RELIABLE;
  }

  // The first device starts as a guest, so its first records carry its wrong clock.
  const [firstSkew, ...otherSkews] = history.skews;
  const first = await TestDevice.install(backend, firstSkew);
  truth.set([(await stockBeer(first.cellar)).batchId], 6);
  await first.cellar.write((edit) => addGroup(edit, (truth.groupName = "Tasting night")));
  await first.signIn(email);
  await first.sync();
  const devices = [first];
  for (const skew of otherSkews) devices.push(await TestDevice.signedIn(backend, email, skew));

  for (const step of history.steps) {
    const device = devices[step.device] ?? first;
    if ("act" in step) await perform(device, step.act);
    else if ("fates" in step) await syncThrough(device, step.fates);
    else device.skew = step.skew;
  }
  for (const deliver of delayed) await deliver();
  await syncAround(...devices);
  return { devices, truth };
}
