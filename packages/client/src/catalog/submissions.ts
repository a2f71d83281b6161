import { type CatalogSubmission, isRefusal } from "@kratje/schemas";
import type { Session } from "../account/session";
import { submitEntry } from "../api/catalog-calls";
import type { WaitingSubmission } from "../cellar/device-state";
import type { Edit } from "../cellar/edit";
import type { SyncRun } from "../sync/run";
import { cacheEntry, refreshEntry } from "./lookup";

export function dropSubmission(edit: Edit, barcode: string): Promise<void> {
  return edit.remember({
    submissions: edit.state.submissions.filter(({ mine }) => mine.barcode !== barcode),
  });
}

/** It goes with the next sync, in place of an earlier one for the same barcode. */
export async function queueSubmission(edit: Edit, mine: CatalogSubmission): Promise<void> {
  await dropSubmission(edit, mine.barcode);
  await edit.remember({ submissions: [...edit.state.submissions, { mine }] });
  edit.wantsSync = true;
}

/** Goes by identity, so a submission that the user replaced in the meantime is left alone. */
function settleSubmission(
  edit: Edit,
  sent: WaitingSubmission,
  ...remaining: WaitingSubmission[]
): Promise<void> {
  return edit.remember({
    submissions: edit.state.submissions.flatMap((waiting) =>
      waiting === sent ? remaining : waiting,
    ),
  });
}

/** Returns whether the server will take more today. */
async function send(session: Session, waiting: WaitingSubmission): Promise<boolean> {
  const { mine } = waiting;
  try {
    const entry = await session.call(submitEntry(mine));
    await session.write((edit) =>
      cacheEntry(edit, entry).then(() => settleSubmission(edit, waiting)),
    );
    return true;
  } catch (error) {
    if (!isRefusal(error, "catalog_conflict", "too_many_contributions", "invalid_request"))
      throw error;
    const theirs =
      error.code === "catalog_conflict" ? await refreshEntry(session, mine.barcode) : null;
    await session.write((edit) =>
      settleSubmission(edit, waiting, { mine, theirs, refusal: error.code }),
    );
    return error.code !== "too_many_contributions";
  }
}

export async function sendSubmissions({ cellar, session }: SyncRun): Promise<void> {
  for (const waiting of cellar.state().submissions) {
    if (!waiting.theirs && !(await send(session, waiting))) return;
  }
}
