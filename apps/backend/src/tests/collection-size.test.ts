import { LIMITS } from "@kratje/schemas";
import { acceptedTrade } from "@kratje/test/support/trading";
import { newUser, newUsers } from "@kratje/test/support/user";
import { aBeer, aTakeOut, stamp } from "@kratje/test/support/wire-samples";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { backendForFile } from "./backend-for-file";

const backend = await backendForFile();

test("a collection's size follows retries, races and edits exactly", async () => {
  const user = await newUser(backend);
  const { beer } = await user.stock({ notes: "é".repeat(900) });
  const consumptions = [aTakeOut()];
  await Promise.all([1, 2, 3].map(() => user.push({ consumptions })));
  await user.push({ beers: [{ ...beer, notes: null, updated_at: stamp(1) }, aBeer()] });

  const stored = sql`select sum(bytes)::int as bytes from records where user_id = ${user.user_id}`;
  const [size] = (await stored.execute(backend.db)).rows;
  expect(await backend.services.store.users.find(user.user_id)).toMatchObject(size);
});

test("a full collection takes nothing that makes it larger, until it has shrunk", async () => {
  const [user, giver] = await newUsers(backend, 2);
  const { beer } = await user.stock({ notes: "Sour" });
  const trade = await acceptedTrade(giver, [(await giver.stock()).pick(2)], user);
  await sql`update users set bytes = ${LIMITS.collectionBytes} where id = ${user.user_id}`.execute(
    backend.db,
  );

  const full = { code: "collection_full" };
  const noted = (notes) => ({ ...beer, notes, updated_at: stamp(1) });
  expect(await user.push({ consumptions: [aTakeOut()] })).toMatchObject([full]);
  expect(await user.push({ beers: [aBeer(), noted("Very sour")] })).toMatchObject([full, full]);
  expect(await giver.outcome(trade.confirm)).toBe("409 collection_full");
  expect(await giver.counts()).toEqual([6]);

  expect(await user.push({ beers: [{ ...noted("Sour"), deleted: true }] })).toEqual([]);
  expect(await user.push({ consumptions: [aTakeOut()] })).toEqual([]);
});
