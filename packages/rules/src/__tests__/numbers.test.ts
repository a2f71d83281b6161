import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { readCents, readDecimal, readWhole } from "../numbers";

const NO_NUMBER = ["", " ", "-", ",", "abc", "1e3", "0x10", "Infinity", "--1", "9".repeat(400)];

describe.each([
  {
    kind: "a decimal",
    read: readDecimal,
    readable: {
      "8,5": 8.5,
      "8.5": 8.5,
      "8,5%": 8.5,
      " 8 % vol. ": 8,
      ",5": 0.5,
      "8,": 8,
      "-1": -1,
      "-0": 0,
    },
    unreadable: ["8,5,1", "8 5", "%"],
  },
  {
    kind: "a whole number",
    read: readWhole,
    readable: {
      " 330 ": 330,
      "330 ml": 330,
      "1.500": 1500,
      "1,500": 1500,
      "1 500ML": 1500,
      "-3": -3,
      "06": 6,
    },
    unreadable: ["2.5", "0.330", "1.50", "33 cl", "1.000,000"],
  },
  {
    kind: "a price",
    read: readCents,
    readable: {
      "1,42": 142,
      "1.42": 142,
      "€ 12,50": 1250,
      "12.5 EUR": 1250,
      "3,-": 300,
      "3": 300,
      ",99": 99,
      "1.234,56": 123456,
      "1,234.56": 123456,
      "1.234,-": 123400,
      "1.234.567": 123456700,
      "-€2": -200,
      "€ -2": -200,
    },
    unreadable: ["1.234", "1,234", "0,125", "1.234.56", "1,2,3", "12.3456", ",-", "€"],
  },
])("$kind", ({ read, readable, unreadable }) => {
  it.each(Object.entries(readable))("%j is %d", (text, value) => {
    expect(read(text)).toBe(value);
  });

  it.each([...unreadable, ...NO_NUMBER])("%j is unreadable", (text) => {
    expect(read(text)).toBeNull();
  });
});

it("reads every price back to the cent, as either language prints it", () => {
  fc.assert(
    fc.property(fc.nat(999_999_999), fc.constantFrom("en", "nl"), (cents, language) => {
      const text = (cents / 100).toLocaleString(language, { style: "currency", currency: "EUR" });
      expect(readCents(text)).toBe(cents);
    }),
    { numRuns: 1000 },
  );
});
