/** The later of now and just after `previous`, so a change always follows the one it saw. */
export function nextStamp(now: number, previous?: string | null): string {
  return new Date(previous ? Math.max(now, Date.parse(previous) + 1) : now).toISOString();
}
