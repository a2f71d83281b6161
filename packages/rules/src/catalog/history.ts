import type { CatalogEntry } from "@kratje/schemas";
import type { Contribution } from "../caps";

export interface CatalogVersion {
  entry: CatalogEntry;
  /** Null for what the operator loaded, and once the author's account is deleted. */
  updatedBy: string | null;
  /** Whether a revert may go back to it: not once it is undone, nor if it is a revert's own copy. */
  standing: boolean;
}

/** Chooses the versions to undo among an entry's standing ones, which come newest first. */
export type UndoChoice = (standing: readonly CatalogVersion[]) => CatalogVersion[];

/** The newest version, and those that its author made straight before it. */
export const latestContribution: UndoChoice = (standing) => {
  const author = standing[0]?.updatedBy;
  if (!author) return standing.slice(0, 1);
  const byAnother = standing.findIndex(({ updatedBy }) => updatedBy !== author);
  return standing.slice(0, byAnother < 0 ? undefined : byAnother);
};

export function everythingBy(userId: string): UndoChoice {
  return (standing) => standing.filter(({ updatedBy }) => updatedBy === userId);
}

/** The contribution that a version belongs to, among an entry's, which come newest first. */
export function contributionBehind(
  { entry, updatedBy }: CatalogVersion,
  contributions: readonly Contribution[],
): Contribution | undefined {
  return updatedBy ? contributions.find(({ version }) => version <= entry.version) : undefined;
}
