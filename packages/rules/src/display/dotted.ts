/** The parts that are there, as one line of detail. */
export function dotted(...parts: (string | number | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}
