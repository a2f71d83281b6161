import { inChunks } from "@kratje/rules/arrays";

/** Told what share of the work is done, from 0 to 1. */
export type OnProgress = (share: number) => void;

/** Few enough that the screen gets its turn several times a second. */
const RECORDS_PER_STEP = 1000;

/** Does `work` on a part of the records at a time, and says how many are done after each. */
export async function inSteps<T>(
  records: readonly T[],
  work: (step: T[]) => Promise<unknown>,
  onDone?: (count: number) => void,
): Promise<void> {
  let done = 0;
  for (const step of inChunks(records, RECORDS_PER_STEP)) {
    await work(step);
    onDone?.((done += step.length));
  }
}
