export function times<T>(length: number, make: () => T): T[] {
  return Array.from({ length }, () => make());
}

export function atOnce<T>(length: number, start: () => Promise<T>): Promise<T[]> {
  return Promise.all(times(length, start));
}
