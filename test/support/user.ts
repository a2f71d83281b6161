import type { Batch, Beer, Records, TableName } from "@kratje/schemas";
import { call, syncer } from "./calls";
import type { TestBackend } from "./test-backend";
import { aBatch, aBeer, anAdjustment } from "./wire-samples";

/** A new account that makes its calls by hand, without a device. */
export async function newUser(backend: Pick<TestBackend, "fetch" | "signIn">) {
  const account = await backend.signIn();
  const device = syncer(backend, account);
  const ask = (route: string, body?: unknown) =>
    call(backend, route, { token: account.token, body });

  async function held<T extends TableName>(table: T): Promise<Records[T][]> {
    const pages = await device.pullPages();
    return pages.flatMap(({ changes }) => (changes[table] ?? []) as Records[T][]);
  }

  return {
    ...account,
    ...device,
    ask,
    held,
    outcome: async (route: string, body?: unknown) => (await ask(route, body)).outcome,
    /** The answer's body. Throws unless it came with 200. */
    async succeed(route: string, body?: unknown) {
      const answer = await ask(route, body);
      if (answer.outcome !== "200") throw new Error(`${route} gave ${answer.outcome}`);
      return answer.body;
    },
    /** A beer with one batch of six, unless told otherwise. */
    async stock(ofBeer?: Partial<Beer>, ofBatch?: Partial<Batch>) {
      const beer = aBeer(ofBeer);
      const batch = aBatch({ beer_id: beer.id, count: 6, ...ofBatch });
      const adjustments = [anAdjustment({ batch_id: batch.id, quantity: batch.count })];
      const [rejection] = await device.push({ beers: [beer], batches: [batch], adjustments });
      if (rejection) throw new Error(rejection.code);
      return { beer, batch, pick: (quantity: number) => ({ batch_id: batch.id, quantity }) };
    },
    /** The count of each batch, oldest first. */
    counts: async () => (await held("batches")).map(({ count }) => count),
  };
}

export type User = Awaited<ReturnType<typeof newUser>>;

export function newUsers(backend: TestBackend, length: number): Promise<User[]> {
  return Promise.all(Array.from({ length }, () => newUser(backend)));
}
