import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { lookupKeys, scannedBarcodeKey, typedBarcodeKey } from "../barcodes";
import { createReadFilter } from "../read-filter";

const DIGITS = [..."0123456789"];
const digits = (length, from = DIGITS) =>
  fc.string({ unit: fc.constantFrom(...from), minLength: length, maxLength: length });
const completed = (type, start) =>
  DIGITS.map((digit) => start + digit).find((code) => scannedBarcodeKey(type, code));

describe("a scanned barcode", () => {
  it.each([
    ["EAN-13", "ean13", "4006381333931", "4006381333931"],
    ["EAN-8", "ean8", "96385074", "96385074"],
    ["UPC-A in a browser", "ean13", "0083783000085", "0083783000085"],
    ["UPC-A on iOS", "ean13", "083783000085", "0083783000085"],
    ["UPC-A on Android", "upc_a", "083783000085", "0083783000085"],
    ["UPC-E in a browser", "upc_e", "0018200001697", "0018200001697"],
    ["UPC-E on a phone", "upc_e", "01816927", "0018200001697"],
    ["UPC-E of pattern 3", "upc_e", "01234531", "0012300000451"],
    ["UPC-E of pattern 4", "upc_e", "01234543", "0012340000053"],
    ["UPC-E of pattern 6", "upc_e", "01234565", "0012345000065"],
    ["either, read as EAN-8", "ean8", "01810622", "01810622"],
    ["either, read as UPC-E", "upc_e", "01810622", "0018200001062"],
  ])("has one key: %s", (_, type, data, key) => {
    expect(scannedBarcodeKey(type, data)).toBe(key);
  });

  it.each([
    ["ean13", "4006381333932"],
    ["ean13", " 083783000085"],
    ["ean13", "96385074"],
    ["ean13", ""],
    ["ean8", "01816927"],
    ["upc_e", "96385074"],
    ["qr", "4006381333931"],
  ])("is refused as %s %j", (type, data) => {
    expect(scannedBarcodeKey(type, data)).toBeNull();
  });
});

describe("a typed barcode", () => {
  it.each([
    [" 4 006381 333931 ", { key: "4006381333931" }],
    ["0-83783-00008-5", { key: "0083783000085" }],
    ["04006381333931", { key: "4006381333931" }],
    ["00000096385074", { key: "96385074" }],
    ["01816927", { key: "0018200001697" }],
    ["01810622", { key: "01810622" }],
    ["5.41E+12", { problem: "digits" }],
    ["", { problem: "length" }],
    ["1234567", { problem: "length" }],
    ["14006381333938", { problem: "length" }],
    ["4006381333932", { problem: "check_digit" }],
    ["11816924", { problem: "check_digit" }],
  ])("%j is %j", (text, result) => {
    expect(typedBarcodeKey(text)).toEqual(result);
  });

  it("is refused with any one digit wrong", () => {
    fc.assert(
      fc.property(digits(12), fc.nat(12), fc.integer({ min: 1, max: 9 }), (start, at, step) => {
        const code = [...completed("ean13", start)];
        code[at] = String((Number(code[at]) + step) % 10);
        expect(typedBarcodeKey(code.join(""))).toEqual({ problem: "check_digit" });
      }),
    );
  });
});

describe("lookup keys", () => {
  it.each([
    [["01810622", "0018200001062"]],
    [["0018200001062", "01810622"]],
    [["0018200001697"]],
    [["96385074"]],
    [["4006381333931"]],
  ])("are %j", (keys) => {
    expect(lookupKeys(keys[0])).toEqual(keys);
  });

  it("lead from a typed UPC-E to the scanned one, and back", () => {
    fc.assert(
      fc.property(digits(6, [...DIGITS, ..."00000"]), (middle) => {
        const printed = completed("upc_e", `0${middle}`);
        const scanned = scannedBarcodeKey("upc_e", printed);
        const typed = typedBarcodeKey(printed).key;
        expect(lookupKeys(typed)).toContain(scanned);
        expect(lookupKeys(scanned)).toContain(typed);
        expect(typedBarcodeKey(scanned)).toEqual({ key: scanned });
      }),
      { numRuns: 2000 },
    );
  });
});

describe("the read filter", () => {
  it.each([
    ["acts once on a steady code", "AAAAA", "-A---"],
    ["ignores a single misread", "ABAA", "---A"],
    ["never acts on alternating reads", "ABABAB", "------"],
    ["acts again on the next bottle", "AAABB", "-A--B"],
    ["counts a bottle once although a misread comes between", "AABAA", "-A---"],
    ["counts an equal bottle that comes after a pause", "AAA.....AA", "-A-------A"],
  ])("%s", (_, reads, acted) => {
    const accept = createReadFilter();
    expect(
      [...reads]
        .map((code, index) => (code !== "." && accept(code, index * 300) ? code : "-"))
        .join(""),
    ).toBe(acted);
  });
});
