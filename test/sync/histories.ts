import fc from "fast-check";
import { DEEDS } from "./deeds";

const YEAR = 365 * 86_400_000;

const skew = fc.constantFrom(0, 1500, 20_000, -20_000, 45_000, 3_600_000, -3_600_000, YEAR, -YEAR);

const act = fc.record({
  deed: fc.constantFrom(
    ...(Object.keys(DEEDS) as (keyof typeof DEEDS)[]),
    "take out",
    "undo" as const,
  ),
  pick: fc.nat(),
  amount: fc.integer({ min: 1, max: 6 }),
});

/** What befalls one request. An act is done while the answer is on its way. */
const fate = fc.oneof(
  fc.constant("arrives" as const),
  fc.constantFrom(...(["request lost", "answer lost", "arrives late", "restart"] as const)),
  act,
);

const device = fc.nat({ max: 2 });
const acting = fc.record({ device, act });
const syncing = fc.record({ device, fates: fc.array(fate, { maxLength: 3 }) });
const steps = { minLength: 10, maxLength: 40 };
const skews = fc.tuple(skew, skew, skew);

/** Clocks are wrong but steady, and acts lie seconds apart: the count must be right. */
export const orderlyHistory = fc.record({
  skews,
  pauseMs: fc.constant(2500),
  steps: fc.array(fc.oneof(acting, syncing), steps),
});

/** Clocks jump, and acts fall in the same millisecond: the devices must still agree. */
export const unrulyHistory = fc.record({
  skews,
  pauseMs: fc.constantFrom(0, 1, 500),
  steps: fc.array(fc.oneof(acting, acting, syncing, syncing, fc.record({ device, skew })), steps),
});

type Generated<A> = A extends fc.Arbitrary<infer T> ? T : never;
export type Act = Generated<typeof act>;
export type Fate = Generated<typeof fate>;
export type History = Omit<Generated<typeof unrulyHistory>, "pauseMs"> & { pauseMs: number };
