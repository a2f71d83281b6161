import type { Cause, Values } from "../problems";

/** A cell's value, what is amiss with it, both, or neither if it says nothing. */
export interface Verdict<T> {
  value?: T;
  cause?: Cause;
  values?: Values;
}

export type CellReader<T> = (text: string) => Verdict<T>;

export const NOTHING: Verdict<never> = {};
export const UNREADABLE: Verdict<never> = { cause: "unreadable" };

export const orUnreadable = <T>(value: T | null | undefined): Verdict<T> =>
  value == null ? UNREADABLE : { value };

interface Bounds {
  minValue: number | null;
  maxValue: number | null;
}

/** Holds a number to the bounds of the schema's field for it. */
export function within(value: number | null, { minValue, maxValue }: Bounds): Verdict<number> {
  if (value === null) return UNREADABLE;
  if (minValue !== null && value < minValue)
    return { cause: "too_low", values: { limit: minValue } };
  if (maxValue !== null && value > maxValue)
    return { cause: "too_high", values: { limit: maxValue } };
  return { value };
}
