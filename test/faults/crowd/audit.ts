import { compareText } from "@kratje/rules/arrays";
import { recordKey } from "@kratje/rules/record-key";
import { type Collection, type Records, type TableName, TABLES } from "@kratje/schemas";
import assert from "node:assert/strict";
import { syncer } from "../../support/calls";
import type { Report } from "../scenario";
import type { RunningBackend } from "../server/site";
import type { Diary, Person } from "./person";

const sum = (numbers: number[]): number => numbers.reduce((total, number) => total + number, 0);

/** Read by plain calls, so that the sync engine doesn't vouch for itself. */
async function serversCopy(backend: RunningBackend, email: string): Promise<Collection> {
  const pages = await syncer(backend, await backend.signIn(email)).pullPages();
  const recordsOf = (table: TableName) =>
    pages
      .flatMap(({ changes }): Records[TableName][] => changes[table] ?? [])
      .sort((a, b) => compareText(recordKey(a), recordKey(b)));
  return Object.fromEntries(TABLES.map((table) => [table, recordsOf(table)])) as Collection;
}

function asDiary({ beers, batches, consumptions }: Collection): Diary {
  const diary: Diary = {};
  for (const { id, name, notes } of beers) {
    assert(!(name in diary), `${name} is in a collection twice.`);
    const own = batches.filter((batch) => batch.beer_id === id);
    const takeOuts = consumptions.filter((entry) => own.some(({ id }) => id === entry.batch_id));
    diary[name] = {
      bottles: sum(own.map(({ count }) => count)),
      drunk: sum(takeOuts.map(({ quantity }) => quantity)),
      notes,
    };
  }
  return diary;
}

/** Holds the server to what each person did, and each device to the server, field for field. */
export async function audit(
  backend: RunningBackend,
  people: Person[],
  report: Report,
): Promise<void> {
  let records = 0;
  for (const { email, diary, devices } of people) {
    const held = await serversCopy(backend, email);
    assert.deepEqual(asDiary(held), diary);
    for (const device of devices) {
      assert.deepEqual(await device.records(), held);
      assert.deepEqual(await device.engine.reportQueue(), { waiting: 0, rejected: 0 });
    }
    records += Object.values(held).flat().length;
  }
  report(`Every count, take-out and note of ${people.length} people is as they left it.`);
  report(`Each device agrees with the server, which holds ${records} records.`);
}
