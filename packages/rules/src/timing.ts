import type { Batch } from "@kratje/schemas";
import { addDays } from "date-fns/addDays";
import { parseISO } from "date-fns/parseISO";
import { dayOf } from "./days";

export const TIMINGS = ["ready", "due_soon", "past", "newly_ready"] as const;
export type Timing = (typeof TIMINGS)[number];

const DUE_SOON_DAYS = 60;
const NEWLY_READY_DAYS = 30;

/** A test for each timing. A date is past only once that day has ended. */
export function timingsOn(today: string): Record<Timing, (batch: Batch) => boolean> {
  const soon = dayOf(addDays(parseISO(today), DUE_SOON_DAYS));
  const lately = dayOf(addDays(parseISO(today), -NEWLY_READY_DAYS));
  const past = ({ best_before }: Batch): boolean => best_before !== null && best_before < today;
  const ready = (batch: Batch): boolean => (batch.drink_from ?? today) <= today && !past(batch);
  return {
    past,
    ready,
    due_soon: ({ best_before }) =>
      best_before !== null && best_before >= today && best_before <= soon,
    newly_ready: (batch) => batch.drink_from !== null && batch.drink_from >= lately && ready(batch),
  };
}
