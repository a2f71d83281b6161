import { createThrowawayDatabase } from "@kratje/dev/backend/databases";
import { fileRecord } from "@kratje/rules/stored-records";
import { syncer } from "@kratje/test/support/calls";
import { dumpDatabase } from "@kratje/test/support/dump-database";
import { aBeer, aCollection, aTakeOut, stamp } from "@kratje/test/support/wire-samples";
import { expect, onTestFinished, test, vi } from "vitest";
import { mergeIntoCollection } from "../controllers/collection.controller";
import { connectDatabase } from "../database";
import { migrate } from "../migrations";
import { backendForFile, untilAQueryWaitsForALock } from "./backend-for-file";

const backend = await backendForFile();
const { store } = backend.services;

/** A ledger entry takes one statement and a description a transaction. */
const PUSHES = [
  ["a take-out", { consumptions: [aTakeOut()] }],
  ["a group", { groups: aCollection().groups }],
];

test.each(PUSHES)(
  "a write that commits late is not skipped when %s overtakes it",
  async (_, changes) => {
    const account = await backend.signIn();
    const device = syncer(backend, account);
    const late = aBeer();

    const { overtaking, between } = await store.transaction(async (queries) => {
      await mergeIntoCollection(queries, account.user_id, [fileRecord("beers", late)]);
      const overtaking = device.push(changes);
      await untilAQueryWaitsForALock(backend.db);
      return { overtaking, between: await device.pull() };
    });
    await overtaking;

    expect(between.changes).toEqual({});
    expect((await device.pull(between.cursor)).changes).toEqual({ beers: [late], ...changes });
  },
);

test("a device that pulls while eight others push misses nothing, and the latest edit wins", async () => {
  const device = syncer(backend, await backend.signIn());
  const beer = aBeer();
  const entries = Array.from({ length: 400 }, () => aTakeOut());
  const queue = entries.map((entry, n) => ({
    consumptions: [entry],
    beers: n % 2 ? [] : [{ ...beer, updated_at: stamp(-Math.abs(n - 200)) }],
  }));
  let pushing = true;
  const pushes = Promise.all(
    Array.from({ length: 8 }, async () => {
      while (queue.length > 0) await device.push(queue.pop());
    }),
  ).finally(() => (pushing = false));

  const pages = [];
  while (pushing) pages.push(await device.pull(pages.at(-1)?.cursor));
  await pushes;
  pages.push(await device.pull(pages.at(-1).cursor));

  const pulled = (table) => pages.flatMap(({ changes }) => changes[table] ?? []);
  const ids = (records) => records.map(({ id }) => id).sort();
  expect(ids(pulled("consumptions"))).toEqual(ids(entries));
  expect(pulled("beers").at(-1)).toEqual(beer);
});

test("a pull sees nothing of a push that lands while it reads", async () => {
  const device = syncer(backend, await backend.signIn());
  const collection = aCollection();
  await device.push(collection);
  const consumptions = [aTakeOut({ batch_id: collection.batches[0].id })];

  const { snapshot } = store;
  vi.spyOn(store, "snapshot").mockImplementationOnce((work) =>
    snapshot((queries) => {
      const read = () => device.push({ consumptions }).then(queries.epoch.read);
      return work({ ...queries, epoch: { read } });
    }),
  );
  const { changes, cursor } = await device.pull();
  expect(changes).toEqual(collection);
  expect((await device.pull(cursor)).changes).toEqual({ consumptions });
});

test.each(PUSHES)(
  "%s that arrives while the account is deleted leaves nothing",
  async (_, changes) => {
    const account = await backend.signIn();
    const { pushed } = await store.transaction(async ({ users }) => {
      await users.remove(account.user_id);
      const pushed = syncer(backend, account)
        .push(changes)
        .catch(({ message }) => message);
      await untilAQueryWaitsForALock(backend.db);
      return { pushed };
    });
    expect(await pushed).toBe("401 signed_out");
    expect(await dumpDatabase(backend.db)).not.toContain(account.user_id);
  },
);

test("six connections migrate an empty database at the same moment", async () => {
  const database = await createThrowawayDatabase();
  const pools = Array.from({ length: 6 }, () => connectDatabase(database.url));
  onTestFinished(() => Promise.all(pools.map((db) => db.destroy())).then(database.drop));
  await Promise.all(pools.map(migrate));
  expect(await pools[0].selectFrom("sync_epoch").selectAll().execute()).toHaveLength(1);
});
