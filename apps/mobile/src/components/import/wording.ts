import type { Field } from "@kratje/rules/import/fields";
import type { FileRefusal, ImportProblem } from "@kratje/rules/import/problems";
import { tidyText } from "@kratje/rules/text";
import { LIMITS } from "@kratje/schemas";
import type { TFunction } from "i18next";

const LONGEST_QUOTE = 60;
const UNITS: Partial<Record<Field, string>> = { size: " ml", abv: "%" };

export function shortened(text: string): string {
  return tidyText(text.slice(0, LONGEST_QUOTE)) + (text.length > LONGEST_QUOTE ? "…" : "");
}

export function problemText(
  { cause, field, values = {}, outcome }: ImportProblem,
  t: TFunction,
): string {
  function shown(value: string | number = ""): string {
    if (typeof value === "string" || field === "year") return shortened(String(value));
    const suffix = (field && UNITS[field]) ?? "";
    return t("rowProblems.amount", { value: field === "price" ? value / 100 : value, suffix });
  }

  const explanation = t(`rowProblems.${cause}`, {
    ...values,
    field: field && t(`importing.fields.${field}`),
    text: shown(values.text),
    kept: shown(values.kept),
    limit: shown(values.limit),
  });
  return outcome ? `${explanation} ${t(`rowProblems.outcomes.${outcome}`)}` : explanation;
}

export function refusalText(
  { code, values }: FileRefusal,
  t: TFunction,
): { title: string; advice: string } {
  const facts = { ...values, megabytes: LIMITS.fileBytes / 1e6, beers: LIMITS.beers };
  return {
    title: t(`fileFaults.${code}.title`, facts),
    advice: t(`fileFaults.${code}.advice`, facts),
  };
}
