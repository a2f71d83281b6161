import { languageOf } from "@kratje/rules/display/language";
import { MINUTE_MS } from "@kratje/rules/durations";
import { CODE_LIFE_MS } from "@kratje/rules/sign-in";
import type { Language } from "@kratje/schemas";
import type { Mail } from "./mailer";

const MINUTES = CODE_LIFE_MS / MINUTE_MS;

const TEXTS: Record<Language, Record<"subject" | "lead" | "life" | "unasked", string>> = {
  en: {
    subject: "Your Kratje code",
    lead: "Enter this code in Kratje to sign in:",
    life: `It works once, within ${MINUTES} minutes.`,
    unasked: "Didn't ask for it? Then you can ignore this mail.",
  },
  nl: {
    subject: "Je code voor Kratje",
    lead: "Vul deze code in Kratje in om in te loggen:",
    life: `Hij werkt één keer, binnen ${MINUTES} minuten.`,
    unasked: "Niet aangevraagd? Dan kun je deze mail negeren.",
  },
};

export function codeMail(to: string, code: string, locale?: string | null): Mail {
  const language = languageOf(locale);
  const { subject, lead, life, unasked } = TEXTS[language];
  return {
    to,
    subject,
    text: `${lead}\n\n${code}\n\n${life}\n${unasked}\n`,
    html: `<!doctype html>
<html lang="${language}">
<body style="font: 16px/1.5 system-ui, sans-serif">
<p>${lead}</p>
<p style="font-size: 32px; font-weight: 700; letter-spacing: 4px">
${code}
</p>
<p>${life}<br>${unasked}</p>
</body>
</html>`,
  };
}
