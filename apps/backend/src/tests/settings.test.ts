import { expect, test } from "vitest";
import { readSettings, serverSettings } from "../settings";

const REQUIRED = {
  DATABASE_URL: "postgres://kratje:hunter2@localhost/kratje",
  SMTP_URL: "smtps://kratje:hunter2@localhost",
  MAIL_FROM: "Kratje <code@kratje.test>",
  AUTH_SECRET: "s".repeat(32),
  PUBLIC_URL: "https://kratje.test/",
};
const read = (changes) => readSettings(serverSettings, { ...REQUIRED, ...changes });

test("by default it listens on loopback and trusts no proxy", () => {
  expect(read({ PORT: "" })).toMatchObject({
    HOST: "127.0.0.1",
    PORT: 4000,
    TRUSTED_PROXIES: 0,
    PUBLIC_URL: "https://kratje.test",
  });
});

test("the database may be on a Unix socket", () => {
  const DATABASE_URL = "postgresql:///kratje?host=/var/run/postgresql";
  expect(read({ DATABASE_URL })).toMatchObject({ DATABASE_URL });
});

test.each(Object.keys(REQUIRED))("%s has no default", (name) => {
  expect(() => read({ [name]: undefined })).toThrow(`${name} must be`);
  expect(() => read({ [name]: "" })).toThrow(`${name} must be`);
});

const CHECKED = Object.keys(serverSettings.shape).filter((name) => name !== "HOST");

test.each(CHECKED)("a wrong %s is named, and not quoted", (name) => {
  expect(() => read({ [name]: "hunter2" })).toThrow(new RegExp(`^${name} must be (?!.*hunter2)`));
});
