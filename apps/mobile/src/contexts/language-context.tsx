import { languageOf } from "@kratje/rules/display/language";
import { useLocales } from "expo-localization";
import { createContext, type PropsWithChildren, type ReactNode, useMemo } from "react";
import { I18nextProvider } from "react-i18next";
import { type Formats, formatsFor } from "@/lib/formats";
import { translatorFor } from "@/locales";
import { useKratjeSelector } from "@/store";
import { useProvided } from "./use-provided";

const FormatsContext = createContext<Formats | null>(null);

export const useFormats = (): Formats => useProvided(FormatsContext);

export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const locales = useLocales();
  const language =
    useKratjeSelector((state) => state.device.language) ??
    languageOf(...locales.map(({ languageCode }) => languageCode));
  const region = locales[0]?.regionCode ?? null;
  const translator = useMemo(() => translatorFor(language), [language]);
  const formats = useMemo(() => formatsFor(language, region), [language, region]);

  return (
    <I18nextProvider i18n={translator}>
      <FormatsContext value={formats}>{children}</FormatsContext>
    </I18nextProvider>
  );
}
