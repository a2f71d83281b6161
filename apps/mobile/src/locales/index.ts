import type { Language } from "@kratje/schemas";
import { createInstance, type i18n } from "i18next";
import * as subjects from "./subjects";

type Texts = { [Subject in keyof typeof subjects]: (typeof subjects)[Subject]["en"] };

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

export function translatorFor(language: Language): i18n {
  const translation = Object.fromEntries(
    Object.entries(subjects).map(([subject, texts]) => [subject, texts[language]]),
  );
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    // React shows text as text.
    interpolation: { escapeValue: false },
  });
  // The built-in one makes a formatter for each new count.
  const numbers = new Intl.NumberFormat(language);
  translator.services.formatter?.add("number", (value) => numbers.format(value));
  return translator;
}
