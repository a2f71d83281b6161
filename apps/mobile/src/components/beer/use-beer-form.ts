import type { Beer } from "@kratje/schemas";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useFormats } from "@/contexts/language-context";
import { beerFormSchema, beerTexts, type BeerValues } from "@/lib/forms/beer";
import { useEntryForm } from "../form/use-entry-form";

interface Options<Result> {
  beer: Partial<Beer>;
  save(values: BeerValues): Promise<Result>;
  onSaved(result: Result): void;
}

export function useBeerForm<Result>({ beer, ...options }: Options<Result>) {
  const { t } = useTranslation();
  const formats = useFormats();
  const schema = useMemo(() => beerFormSchema(t), [t]);
  return useEntryForm({ initial: beerTexts(beer, formats), schema, ...options });
}

export type BeerFormApi = ReturnType<typeof useBeerForm>["form"];
