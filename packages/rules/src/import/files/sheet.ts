/** A table of any origin. Empty rows are kept, so that rows have a spreadsheet's numbers. */
export interface Sheet {
  /** Only the sheets of a workbook have one. */
  name: string;
  rows: string[][];
}

export const isFilled = (cells: readonly string[]): boolean =>
  cells.some((cell) => /\S/.test(cell));
