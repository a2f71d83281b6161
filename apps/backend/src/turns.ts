export type InTurn = <T>(key: string, work: () => Promise<T>) => Promise<T>;

/** Work under one key runs one piece at a time, so that it can't fill the heap or the pool. */
export function takingTurns(): InTurn {
  const lastInLine = new Map<string, Promise<unknown>>();
  return async (key, work) => {
    const turn = lastInLine.get(key)?.then(work, work) ?? work();
    lastInLine.set(key, turn);
    try {
      return await turn;
    } finally {
      if (lastInLine.get(key) === turn) lastInLine.delete(key);
    }
  };
}
