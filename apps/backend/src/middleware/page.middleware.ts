import type { MiddlewareHandler } from "hono";
import { createHash } from "node:crypto";
import { languageWanted, PAGE_TYPE, wantsJson } from "../pages/negotiation";
import { problemPage } from "../pages/problem-page";
import { STYLES } from "../pages/styles";

const PAGE_HEADERS = {
  "Content-Security-Policy": [
    "default-src 'none'",
    `style-src 'sha256-${createHash("sha256").update(STYLES).digest("base64")}'`,
    "img-src data:",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join("; "),
  // The address is the secret.
  "Referrer-Policy": "no-referrer",
  "X-Robots-Tag": "noindex, nofollow",
  "X-Content-Type-Options": "nosniff",
};

/** Locks a page down, and shows a browser a page where the app would get an error's JSON. */
export const servedAsPage: MiddlewareHandler = async (c, next) => {
  for (const [name, value] of Object.entries(PAGE_HEADERS)) c.header(name, value);
  await next();
  if (c.res.ok || wantsJson(c)) return;
  const page = await problemPage(c.res.status, languageWanted(c));
  c.res = new Response(page.toString(), c.res);
  c.res.headers.set("Content-Type", PAGE_TYPE);
};
