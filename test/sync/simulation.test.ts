import { readListTotals } from "@kratje/client/queries/listing";
import fc from "fast-check";
import { afterAll, expect, it } from "vitest";
import { startRealBackend } from "../support/real-backend";
import { orderlyHistory, unrulyHistory } from "./histories";
import { playHistory } from "./play-history";

const numRuns = Number(process.env.HISTORIES ?? 30);
const patience = { timeout: 60_000 + numRuns * 5000 };

const backend = await startRealBackend();
afterAll(() => backend.stop());

async function endStateOf(device) {
  expect(device.status).toMatchObject({ waiting: 0, rejected: 0 });
  const state = { ...(await device.records()), totals: await device.cellar.read(readListTotals) };
  device.sqlite.discard();
  return state;
}

async function agreedState(devices) {
  const [state, ...others] = await Promise.all(devices.map(endStateOf));
  for (const other of others) expect(other).toEqual(state);
  return state;
}

it(
  "ends with the true count on every device, whatever the network and the clocks do",
  patience,
  () =>
    fc.assert(
      fc.asyncProperty(orderlyHistory, async (history) => {
        const { devices, truth } = await playHistory(backend, history);
        const { batches, groups, totals } = await agreedState(devices);
        expect(Object.fromEntries(batches.map(({ id, count }) => [id, count]))).toEqual(
          truth.counts(),
        );
        expect(groups).toMatchObject([{ name: truth.groupName }]);

        const bottles = Object.values(truth.counts()).reduce((sum, count) => sum + count);
        expect(totals[0]?.bottles ?? 0).toBe(bottles);
      }),
      { numRuns },
    ),
);

it("ends with all devices alike when clocks jump and acts coincide", patience, () =>
  fc.assert(
    fc.asyncProperty(unrulyHistory, async (history) => {
      await agreedState((await playHistory(backend, history)).devices);
    }),
    { numRuns: Math.ceil(numRuns / 4) },
  ),
);
