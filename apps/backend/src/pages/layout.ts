import { type Language, LANGUAGES } from "@kratje/schemas";
import { clsx } from "clsx";
import { html, raw } from "hono/html";
import { MARK } from "./mark";
import { STYLES } from "./styles";
import { TEXTS } from "./texts";

/** `html` escapes whatever is put into it, except other markup. */
export type Markup = ReturnType<typeof html>;

function languageLink(language: Language, current: Language): Markup {
  const chosen = language === current;
  return html`<a
    class="${clsx("language", { chosen })}"
    href="?lang=${language}"
    lang="${language}"
    aria-current="${String(chosen)}"
    >${TEXTS[language].languageName}</a
  >`;
}

export function layout(language: Language, title: string, content: Markup): Markup {
  // Kept out of the template, where formatting would add spaces and so change its hash.
  const styles = raw(`<style>${STYLES}</style>`);
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <title>${title} · Kratje</title>
        <link rel="icon" href="${MARK}" />
        ${styles}
      </head>
      <body>
        <header class="masthead">
          <span class="brand"><img src="${MARK}" alt="" width="32" height="32" />Kratje</span>
          <nav>${LANGUAGES.map((each) => languageLink(each, language))}</nav>
        </header>
        <main>${content}</main>
        <footer>${TEXTS[language].about}</footer>
      </body>
    </html>`;
}
