import { PULL_PAGE, resumeFrom, writeCursor } from "@kratje/rules/cursor";
import { screenPush } from "@kratje/rules/screen-push";
import { byTable, type FiledRecord } from "@kratje/rules/stored-records";
import {
  type PullAnswer,
  type Push,
  type PushAnswer,
  Refusal,
  type Rejection,
} from "@kratje/schemas";
import type { Clock, Services } from "../services";
import type { Store } from "../store/store";
import { mergeIntoCollection } from "./collection.controller";
import { countedBatches } from "./counting";

const timeOn = (clock: Clock): string => new Date(clock.now()).toISOString();

export function pull(
  { store, clock }: Services,
  userId: string,
  cursor?: string,
): Promise<PullAnswer> {
  return store.snapshot(async (queries) => {
    const user = await queries.users.find(userId);
    if (!user) throw new Refusal("signed_out");
    const epoch = await queries.epoch.read();
    const { after, reset } = resumeFrom(cursor, { epoch, revision: user.revision });

    const page =
      after < user.revision ? await queries.records.pageAfter(userId, after, PULL_PAGE) : [];
    const revision = page.at(-1)?.revision ?? user.revision;
    const { batches, ...others } = byTable(page);
    return {
      changes: batches
        ? { ...others, batches: await countedBatches(queries, userId, batches) }
        : others,
      cursor: writeCursor({ epoch, revision }),
      more: revision < user.revision,
      reset,
      server_time: timeOn(clock),
    };
  });
}

async function keep(store: Store, userId: string, records: FiledRecord[]): Promise<Rejection[]> {
  // Most pushes are a new ledger entry or two. With nothing to merge, one statement will do.
  const onlyLedger = records.every(({ record }) => "batch_id" in record);
  if (onlyLedger && (await store.records.addNew(userId, records)) === records.length) return [];
  return store.transaction((queries) => mergeIntoCollection(queries, userId, records));
}

export async function push(
  { store, clock }: Services,
  userId: string,
  changes: Push["changes"],
): Promise<PushAnswer> {
  const { accepted, rejected } = screenPush(changes, clock.now());
  const surplus = await keep(store, userId, accepted);
  return { rejected: [...rejected, ...surplus], server_time: timeOn(clock) };
}
