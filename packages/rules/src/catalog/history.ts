import type { CatalogEntry } from "@kratje/schemas";
import { CAP_AFTER_MS, type Contribution } from "../caps";

export interface CatalogVersion {
  entry: CatalogEntry;
  /** Null for what the operator loaded, and once the author's account is deleted. */
  updatedBy: string | null;
  /** Whether a revert may go back to it: not once it is undone, nor if it is a revert's own copy. */
  standing: boolean;
}

/** An entry's standing versions, split in two. Each part is newest first. */
export interface Revert {
  undone: CatalogVersion[];
  kept: CatalogVersion[];
}

export type RevertChoice = (standing: CatalogVersion[]) => Revert;

/** Undoes the newest version, and those that its author made straight before it. */
export const latestContribution: RevertChoice = (standing) => {
  const author = standing[0]?.updatedBy;
  let end = 1;
  while (author && standing[end]?.updatedBy === author) end++;
  return { undone: standing.slice(0, end), kept: standing.slice(end) };
};

export function everythingBy(userId: string): RevertChoice {
  return (standing) => ({
    undone: standing.filter(({ updatedBy }) => updatedBy === userId),
    kept: standing.filter(({ updatedBy }) => updatedBy !== userId),
  });
}

/**
 * The contributions, of an entry's newest first, that a revert changes. One that is undone within
 * its 30 days earns no Cap. One whose version comes back was corrected wrongly, and counts again.
 */
export function contributionsAfter(
  { undone, kept }: Revert,
  contributions: readonly Contribution[],
  now: number,
): Contribution[] {
  const among = (versions: CatalogVersion[]): Contribution[] =>
    contributions.filter(({ version }) => versions.some(({ entry }) => entry.version === version));

  const lost = among(undone)
    .filter(({ status, createdAt }) => status === "pending" && createdAt > now - CAP_AFTER_MS)
    .map((contribution): Contribution => ({ ...contribution, status: "superseded" }));
  const [back] = among(kept);
  return back?.status === "superseded" ? [...lost, { ...back, status: "pending" }] : lost;
}
