const MOST_REMEMBERED = 20_000;

/** For work on text that keeps coming back, such as breweries and styles. */
export function remembering(work: (text: string) => string): (text: string) => string {
  const results = new Map<string, string>();
  return (text) => {
    let result = results.get(text);
    if (result === undefined) {
      if (results.size >= MOST_REMEMBERED) results.clear();
      result = work(text);
      results.set(text, result);
    }
    return result;
  };
}
