import { mergeRecord } from "@kratje/rules/merge";
import { recordKey } from "@kratje/rules/record-key";
import { TABLES } from "@kratje/schemas";
import fc from "fast-check";
import { expect, test } from "vitest";
import { syncer } from "../support/calls";
import { aCollection, stamp } from "../support/wire-samples";
import { bothBackends } from "./both-backends";

const EDITS = {
  beers: (n) => ({ name: `Beer ${n}` }),
  batches: (n) => ({ price_cents: n }),
  consumptions: (n) => ({ quantity: n }),
  adjustments: (n) => ({ quantity: n }),
  tastings: (n) => ({ note: `Note ${n}` }),
  groups: (n) => ({ name: `Group ${n}` }),
  group_members: () => ({}),
};

// Few keys and few stamps, so that conflicts and ties are the rule.
const version = fc
  .record({
    original: fc.constantFrom(aCollection(), aCollection()),
    table: fc.constantFrom(...TABLES),
    ms: fc.nat(3),
    deleted: fc.boolean(),
    value: fc.integer({ min: 1, max: 99 }),
  })
  .map(({ original, table, ms, deleted, value }) => {
    const { count, ...base } = original[table][0];
    const dated = { ["updated_at" in base ? "updated_at" : "at"]: stamp(ms) };
    return { table, record: { ...base, ...EDITS[table](value), ...dated, deleted } };
  });
const history = fc.array(fc.array(version, { minLength: 1 }), { minLength: 2, maxLength: 6 });

test.each(await bothBackends())(
  "the %s backend merges any pushes as mergeRecord does",
  async (_, backend) => {
    const property = fc.asyncProperty(history, async (pushes) => {
      const device = syncer(backend, await backend.signIn());
      const [expected, onDevice] = [{}, {}];
      let cursor;
      for (const versions of pushes) {
        const changes = {};
        for (const { table, record } of versions) {
          (changes[table] ??= []).push(record);
          const key = recordKey(record);
          expected[key] = mergeRecord(record, expected[key] ?? record);
          onDevice[key] = record;
        }
        expect(await device.push(changes)).toEqual([]);

        const page = await device.pull(cursor);
        cursor = page.cursor;
        for (const { count, ...record } of Object.values(page.changes).flat()) {
          onDevice[recordKey(record)] = record;
        }
        expect(onDevice).toEqual(expected);
      }
    });
    await fc.assert(property, { numRuns: 60 });
  },
);
