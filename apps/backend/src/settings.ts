import { z } from "zod";

const wholeNumber = (lowest: number, highest: number) => {
  const error = `must be a whole number from ${lowest} to ${highest}`;
  return z.coerce.number(error).int(error).min(lowest, error).max(highest, error);
};

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address like ${example}` });

export const databaseSettings = z.object({
  DATABASE_URL: address(/^postgres(ql)?$/, "postgres://user:password@host/kratje"),
  DATABASE_POOL_SIZE: wholeNumber(1, 1000).default(20),
});

export const serverSettings = databaseSettings.extend({
  SMTP_URL: address(/^smtps?$/, "smtps://user:password@host"),
  MAIL_FROM: z.string("must be an e-mail address").regex(/\S@\S/, "must be an e-mail address"),
  AUTH_SECRET: z
    .string("must be set: make one with `openssl rand -hex 32`")
    .min(32, "must be at least 32 characters long"),
  PUBLIC_URL: address(/^https?$/, "https://kratje.example").transform((url) =>
    url.replace(/\/$/, ""),
  ),
  HOST: z.string().default("127.0.0.1"),
  PORT: wholeNumber(0, 65_535).default(4000),
  TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
  // No level leaves out the deleted accounts, which a restore needs.
  LOG_LEVEL: z.enum(["info", "warn"], "must be info or warn").default("info"),
});

/** An empty setting counts as unset. The error names each wrong setting, and never its value. */
export function readSettings<T>(schema: z.ZodType<T>, environment: NodeJS.ProcessEnv): T {
  const given = Object.entries(environment).filter(([, value]) => value !== "");
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join()} ${message}`);
  throw new Error([...new Set(problems)].join("; "));
}
