/** A sign that is quoted or escaped is only decoration: it does not multiply by 100. */
const showsPercent = (format: string): boolean => format.replace(/".*?"|\\./g, "").includes("%");

/** With the 15 digits that a spreadsheet shows, so that 8.300000000000001 is 8.3 again. */
const numberAsShown = (value: number): string => String(Number(value.toPrecision(15)));

/** A cell as the text that a CSV of the same sheet would hold. */
export function cellText(value: unknown, format = ""): string {
  // 8.5% is stored as 0.085, and only the format tells that from an ABV of 0.085.
  if (typeof value === "number") {
    return showsPercent(format) ? `${numberAsShown(value * 100)}%` : numberAsShown(value);
  }
  if (!(value instanceof Date)) return String(value ?? "");
  // A workbook's times have no zone. The library hands them over as if they were UTC.
  const toTheSecond = new Date(Math.round(value.getTime() / 1000) * 1000);
  return Number.isNaN(toTheSecond.getTime()) ? "#####" : toTheSecond.toISOString().slice(0, 19);
}
