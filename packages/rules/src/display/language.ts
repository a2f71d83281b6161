import { type Language, LANGUAGES } from "@kratje/schemas";

/** The first of these locales that Kratje speaks, such as `nl-BE`, or else English. */
export function languageOf(...locales: (string | null | undefined)[]): Language {
  const spoken = locales.flatMap((locale) => {
    const wanted = locale?.toLowerCase().split(/[-_]/)[0];
    return LANGUAGES.filter((language) => language === wanted);
  });
  return spoken[0] ?? "en";
}
