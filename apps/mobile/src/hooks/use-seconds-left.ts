import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { useEffect, useState } from "react";
import { useCellar } from "@/contexts/cellar-context";

/** Counts down to a moment on the server's clock, and stops at 0. */
export function useSecondsLeft(deadline: number): number {
  const { now } = useCellar();
  const [time, setTime] = useState(now);
  useEffect(() => {
    const timer = setInterval(() => setTime(now()), 500);
    return () => clearInterval(timer);
  }, [now]);
  return Math.max(0, differenceInSeconds(deadline, time, { roundingMethod: "round" }));
}
