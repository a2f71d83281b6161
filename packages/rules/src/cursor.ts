/** A point in one user's history of changes. The epoch changes when a backup is restored. */
export interface Position {
  epoch: string;
  revision: number;
}

/** A page ends with the record that reaches either bound. */
export interface PageSize {
  records: number;
  bytes: number;
}

export const PULL_PAGE: PageSize = { records: 2000, bytes: 500_000 };

export function writeCursor({ epoch, revision }: Position): string {
  return `${epoch}.${revision}`;
}

/** Where a pull goes on. A cursor that this history never gave out starts it over. */
export function resumeFrom(
  cursor: string | undefined,
  latest: Position,
): { after: number; reset: boolean } {
  if (!cursor) return { after: 0, reset: false };
  const [, epoch, revision] = /^(.+)\.(\d{1,15})$/.exec(cursor) ?? [];
  const known = epoch === latest.epoch && Number(revision) <= latest.revision;
  return known ? { after: Number(revision), reset: false } : { after: 0, reset: true };
}
