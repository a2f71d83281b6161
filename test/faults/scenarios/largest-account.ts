import type { Database } from "@kratje/backend/schema/tables";
import { LIMITS } from "@kratje/schemas";
import { sql } from "kysely";
import assert from "node:assert/strict";
import { call } from "../../support/calls";
import { shareBeers } from "../../support/shared-group";
import { acceptedTrade } from "../../support/trading";
import { newUser } from "../../support/user";
import { aBatch, aBeer, anAdjustment, aTakeOut, stamp } from "../../support/wire-samples";
import { atOnce } from "../repeat";
import type { Scenario } from "../scenario";
import { refusalsAt, verdictOn } from "../server/refusals";
import { openSite } from "../server/site";

const TAKE_OUTS = 300_000;
const READERS = 2;

/** Faster than pushing. Gives the ids of the copies. */
async function multiply(
  db: Database,
  { id }: { id: string },
  copies: number,
): Promise<{ id: string }[]> {
  const { rows } = await sql<{ id: string }>`
    with original as materialized (select * from records where key = ${id}),
    owner as (
      update users set revision = users.revision + ${copies} from original
      where id = user_id returning users.revision
    ),
    copies as (select gen_random_uuid() as id, n from generate_series(0, ${copies - 1}::int) n)
    insert into records (user_id, table_name, key, parent_id, revision, data)
    select user_id, table_name, id, parent_id, owner.revision - n, data || jsonb_build_object('id', id)
    from original, owner, copies
    returning key as id
  `.execute(db);
  return rows;
}

export const largestAccount: Scenario = async (report) => {
  const site = await openSite();
  const backend = await site.startBackend();
  const refused = refusalsAt(site, report);
  const [user, friend] = [await newUser(backend), await newUser(backend)];
  const { beer, batch, pick } = await user.stock();

  // Each apostrophe is five characters on the public page.
  const quoted = aBeer({ name: "€".padEnd(LIMITS.nameLength, "'"), notes: "x".repeat(500) });
  const wordy = aBatch({ beer_id: beer.id, note: "€".repeat(LIMITS.noteLength) });
  const takeOut = aTakeOut({ batch_id: batch.id });
  const restock = anAdjustment({ batch_id: batch.id, kind: "delta", quantity: 4, at: stamp(2) });
  await user.push({
    beers: [quoted],
    batches: [wordy],
    consumptions: [takeOut],
    adjustments: [restock],
  });

  const beers = await multiply(site.db, quoted, LIMITS.beers - 2);
  const { page } = await shareBeers(user, [beer, ...beers], { show_amounts: true });
  await refused("A 50,001st beer", /too_many_beers/, () => verdictOn(user, { beers: [aBeer()] }));

  await multiply(site.db, wordy, LIMITS.batchesPerBeer - 2);
  const batches = [aBatch({ beer_id: beer.id })];
  await refused("A 5,001st batch of a beer", /too_many_batches/, () =>
    verdictOn(user, { batches }),
  );

  await multiply(site.db, takeOut, TAKE_OUTS);
  const consumptions = [aTakeOut()];
  await refused("A record past 250 MB", /collection_full/, () => verdictOn(user, { consumptions }));

  const trade = await acceptedTrade(user, [pick(3)], friend);
  await Promise.all([
    atOnce(READERS, async () => assert.equal((await user.pull()).changes.batches?.[0]?.count, 4)),
    atOnce(READERS, async () =>
      assert.equal((await call(backend, page)).text.split("<h3>").length - 1, beers.length + 1),
    ),
  ]);
  await user.succeed(trade.confirm);
  assert.deepEqual(await friend.counts(), [3]);
  report(
    `With ${TAKE_OUTS} entries on one beer, it served ${READERS} pulls and ${READERS} public pages at once, and a trade.`,
  );
};
