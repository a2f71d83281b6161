import { Hono } from "hono";
import { html, raw } from "hono/html";
import type { ReceivedMail } from "./inbox";
import { codeIn, latestCode } from "./mailed-code";

const SHOWN_MAILS = 50;

const STYLES = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  body { max-width: 36rem; margin: 2rem auto; padding: 0 1rem }
  article { padding: 1rem 0; border-top: 1px solid #8886 }
  h2, p { margin: 0; font-size: 1rem; overflow-wrap: anywhere }
  code { font-size: 2rem; font-weight: 700; letter-spacing: 0.1em; user-select: all }
`;

/** Reloads only for a new mail, so that a selected code stays selected. */
const watchForMail = (seen: number): string => `
  setInterval(async () => {
    if ((await (await fetch("/count")).json()) !== ${seen}) location.reload();
  }, 1000);
`;

const mailCard = (mail: ReceivedMail) =>
  html`<article>
    <h2>${mail.to}</h2>
    <p>${mail.subject} · ${mail.receivedAt.toLocaleTimeString()}</p>
    <code>${codeIn(mail)}</code>
  </article>`;

/** A page with each mailed code, and `/code/ADDRESS` for scripts. */
export function inboxPage(mails: readonly ReceivedMail[]): Hono {
  const page = new Hono();
  page.onError((error, c) => c.text(error.message, 404));
  page.get("/code/:email", (c) => c.text(latestCode(mails, c.req.param("email"))));
  page.get("/count", (c) => c.json(mails.length));
  page.get("/", (c) =>
    c.html(
      html`<!doctype html>
        <html lang="en">
          <meta name="viewport" content="width=device-width" />
          <title>Kratje inbox</title>
          ${raw(`<style>${STYLES}</style><script>${watchForMail(mails.length)}</script>`)}
          <h1>Kratje inbox</h1>
          ${
            mails.length > 0
              ? mails.slice(0, SHOWN_MAILS).map(mailCard)
              : html`<p>No mail yet. Ask for a code in the app, and it appears here.</p>`
          }
        </html>`,
    ),
  );
  return page;
}
