import { useEffect, useState } from "react";

/** The value as it was when it last stood still for this long. */
export function useSettled<T>(value: T, pauseMs: number, initial: T = value): T {
  const [settled, setSettled] = useState(initial);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pauseMs);
    return () => clearTimeout(timer);
  }, [pauseMs, value]);
  return settled;
}
