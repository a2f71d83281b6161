import { dayOf } from "@kratje/rules/days";
import { useEffect, useState } from "react";
import { useCellar } from "@/contexts/cellar-context";
import { useOnForeground } from "./use-on-foreground";

/** Follows the calendar, since an app stays open for days. */
export function useToday(): string {
  const { now } = useCellar();
  const [today, setToday] = useState(() => dayOf(now()));
  useOnForeground(() => setToday(dayOf(now())));
  useEffect(() => {
    const timer = setInterval(() => setToday(dayOf(now())), 60_000);
    return () => clearInterval(timer);
  }, [now]);
  return today;
}
