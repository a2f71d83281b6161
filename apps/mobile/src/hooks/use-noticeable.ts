import { useEffect, useState } from "react";

const UNNOTICED_MS = 200;

/** Whether a wait has lasted long enough for a spinner. A quick one would only flash it. */
export function useNoticeable(waiting: boolean): boolean {
  const [noticed, setNoticed] = useState(false);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setNoticed(true), UNNOTICED_MS);
    return () => {
      clearTimeout(timer);
      setNoticed(false);
    };
  }, [waiting]);
  return noticed;
}
