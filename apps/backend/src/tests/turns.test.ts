import { expect, test } from "vitest";
import { takingTurns } from "../turns";

test("work waits for earlier work under its own key only, also if that fails", async () => {
  const inTurn = takingTurns();
  const done = [];
  let fail;
  const first = inTurn("anna", () => new Promise((_, reject) => (fail = reject)));
  const second = inTurn("anna", async () => done.push("anna"));
  await inTurn("bram", async () => done.push("bram"));
  expect(done).toEqual(["bram"]);

  fail(new Error("cut"));
  await expect(first).rejects.toThrow("cut");
  await second;
  expect(done).toEqual(["bram", "anna"]);
});
