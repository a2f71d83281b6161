import { expect, it } from "vitest";
import { readDay } from "../days";

it.each([
  ["26-10-2038", "2038-10-26"],
  ["1/2/36", "2036-02-01"],
  [" 1.2.2036 ", "2036-02-01"],
  ["26102038", "2038-10-26"],
  ["2038-10-26", "2038-10-26"],
  ["02-2028", "2028-02-29"],
  ["2027/2", "2027-02-28"],
  ["2030", "2030-12-31"],
])("reads %s as %s", (text, day) => {
  expect(readDay(text, "day-first", "end")).toBe(day);
});

it.each(["", "31-02-2030", "13-2030", "10-12", "0000-00-00", "soon", "1-2-3-4", "1-2-203", "38"])(
  "finds no date in '%s'",
  (text) => expect(readDay(text, "day-first", "end")).toBeNull(),
);

it("reads the month first where people write it first", () => {
  expect(readDay("01/02/2036", "month-first", "end")).toBe("2036-01-02");
});

it("takes a period from its start when asked", () => {
  expect(readDay("2030", "day-first", "start")).toBe("2030-01-01");
  expect(readDay("6-2030", "day-first", "start")).toBe("2030-06-01");
});
