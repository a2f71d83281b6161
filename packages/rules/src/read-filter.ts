/** A code that has been out of view this long is on another bottle when it comes back. */
const GONE_MS = 1500;

/**
 * A camera repeats a code many times a second, and can misread one with a valid check digit.
 * The filter says yes on the second equal read in a row, and no for as long as that code stays in view.
 */
export function createReadFilter(): (code: string, now: number) => boolean {
  const inView = new Map<string, { lastSeen: number; counted: boolean }>();
  let previous: string | null = null;

  return (code, now) => {
    const seen = inView.get(code);
    const sighting =
      seen && now - seen.lastSeen < GONE_MS ? seen : { lastSeen: now, counted: false };
    const confirmed = sighting === seen && code === previous && !sighting.counted;
    inView.set(code, { lastSeen: now, counted: sighting.counted || confirmed });
    previous = code;
    return confirmed;
  };
}
