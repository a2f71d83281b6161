// A workbook stores 8.5% as 0.085, and only the cell's format tells that from an ABV of 0.085.
// read-excel-file keeps formats to itself, so these cells get their sign before it reads them.

const BUILT_IN_PERCENT_FORMATS = ["9", "10"];

const formatIdOf = (tag: string): string | undefined => /\bnumFmtId="(\d+)"/.exec(tag)?.[1];

/** A sign that is quoted or escaped is only decoration: it does not multiply by 100. */
const showsPercent = (tag: string): boolean =>
  tag.replace(/&quot;.*?&quot;|\\./g, "").includes("%");

/** The positions of the cell styles that show a percentage. */
export function percentStyles(stylesXml: string): Set<number> {
  const custom = (stylesXml.match(/<numFmt\s[^<>]*>/g) ?? []).filter(showsPercent).map(formatIdOf);
  const formats = new Set([...BUILT_IN_PERCENT_FORMATS, ...custom]);
  const styles = stylesXml.split(/<\/?cellXfs/)[1]?.match(/<xf\b[^<>]*>/g) ?? [];
  return new Set(styles.flatMap((tag, position) => (formats.has(formatIdOf(tag)) ? position : [])));
}

const STYLED_NUMBER =
  /<c\s(?![^<>]*\bt="[^n])[^<>]*\bs="(\d+)"[^<>/]*>\s*(?:<f\b[^<]*(?:<\/f>\s*)?)?<v>[^<]+/g;

export function markPercentCells(sheetXml: string, styles: ReadonlySet<number>): string {
  return sheetXml.replace(STYLED_NUMBER, (cell, style: string) =>
    styles.has(Number(style)) ? `${cell}%` : cell,
  );
}
