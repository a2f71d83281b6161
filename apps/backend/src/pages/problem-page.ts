import type { Language } from "@kratje/schemas";
import { html } from "hono/html";
import { layout, type Markup } from "./layout";
import { type Notice, TEXTS } from "./texts";

export function problemPage(status: number, language: Language): Markup {
  const { gone, tooLarge, limited, failed } = TEXTS[language];
  const notices: Record<number, Notice> = { 404: gone, 409: tooLarge, 429: limited };
  const [title, advice] = notices[status] ?? failed;
  const content = html`<div class="card notice">
    <h1>${title}</h1>
    <p>${advice}</p>
  </div>`;
  return layout(language, title, content);
}
