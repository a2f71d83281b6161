/**
 * A camera repeats a code many times a second, and can misread one with a valid check digit.
 * The filter says yes on the second equal read in a row, and no to the rest of that run.
 */
export function createReadFilter(): (code: string) => boolean {
  let previous: string | null = null;
  let runLength = 0;
  return (code) => {
    runLength = code === previous ? runLength + 1 : 1;
    previous = code;
    return runLength === 2;
  };
}
