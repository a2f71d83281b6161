import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { replayCounts } from "../counts";
import { nextStamp } from "../stamps";

const ledger = (...steps) =>
  steps.map((step, index) => ({
    id: `entry-${index}`,
    batch_id: "a",
    at: nextStamp(index * 1000),
    deleted: false,
    ...step,
  }));
const set = (quantity, rest) => ({ kind: "set", quantity, ...rest });
const add = (quantity) => ({ kind: "delta", quantity });
const take = (quantity, rest) => ({ quantity, ...rest });
const move = (quantity, from = "a", to = "b") => ({
  kind: "move",
  quantity,
  batch_id: from,
  to_batch_id: to,
});
const countsOf = (...steps) => Object.fromEntries(replayCounts(ledger(...steps)));

describe("replayCounts", () => {
  it("applies sets, deltas and take-outs in the order of their stamps", () => {
    expect(countsOf(set(6), take(2), add(3))).toEqual({ a: 7 });
    expect(countsOf(set(6), take(1), set(5))).toEqual({ a: 5 });
  });

  it("owes nothing for a last bottle taken twice", () => {
    expect(countsOf(set(1), take(1), take(1), add(6))).toEqual({ a: 6 });
  });

  it("stops at 9999", () => {
    expect(countsOf(set(9998), add(5), take(1))).toEqual({ a: 9998 });
  });

  it("skips an undone entry", () => {
    expect(countsOf(set(6), take(2, { deleted: true }))).toEqual({ a: 6 });
  });

  it("breaks a tie in time by id", () => {
    const at = nextStamp(0);
    expect(countsOf(set(3, { at, id: "z" }), set(8, { at, id: "m" }))).toEqual({ a: 3 });
  });

  it("moves only what the source holds and the target has room for", () => {
    expect(countsOf(set(2), move(5))).toEqual({ a: 0, b: 2 });
    expect(countsOf(set(6), set(9998, { batch_id: "b" }), move(5))).toEqual({ a: 5, b: 9999 });
  });

  it("never makes or loses a bottle by moving, in whatever order the entries arrive", () => {
    const count = fc.integer({ min: 0, max: 9999 });
    const moves = fc.array(fc.tuple(count, fc.boolean()));
    fc.assert(
      fc.property(count, count, moves, (a, b, steps) => {
        const entries = ledger(
          set(a),
          set(b, { batch_id: "b" }),
          ...steps.map(([quantity, back]) => (back ? move(quantity, "b", "a") : move(quantity))),
        );
        const counts = replayCounts(entries);
        expect(counts.get("a") + counts.get("b")).toBe(a + b);
        expect(replayCounts([...entries].reverse())).toEqual(counts);
      }),
    );
  });
});

describe("nextStamp", () => {
  const noon = Date.parse("2027-01-07T12:00:00.000Z");

  it("is now when the previous stamp has passed", () => {
    expect(nextStamp(noon, "2027-01-07T11:00:00.000Z")).toBe("2027-01-07T12:00:00.000Z");
  });

  it("follows the previous stamp when the clock is behind", () => {
    expect(nextStamp(noon, "2027-01-07T13:00:00.000Z")).toBe("2027-01-07T13:00:00.001Z");
  });
});
