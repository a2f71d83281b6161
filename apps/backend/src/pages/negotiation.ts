import { languageOf } from "@kratje/rules/display/language";
import { type Language, LANGUAGES } from "@kratje/schemas";
import type { Context } from "hono";
import { accepts } from "hono/accepts";

const JSON_TYPE = "application/json";
export const PAGE_TYPE = "text/html; charset=UTF-8";

export function wantsJson(c: Context): boolean {
  const supports = ["text/html", JSON_TYPE];
  return accepts(c, { header: "Accept", supports, default: "text/html" }) === JSON_TYPE;
}

export function languageWanted(c: Context): Language {
  const ofBrowser = accepts(c, {
    header: "Accept-Language",
    supports: [...LANGUAGES],
    default: "en",
    match: (wanted) => languageOf(...wanted.filter(({ q }) => q > 0).map(({ type }) => type)),
  });
  return languageOf(c.req.query("lang"), ofBrowser);
}
