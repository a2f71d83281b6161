import { readFileSync } from "node:fs";
import { join } from "node:path";
import { translatorFor } from "@/locales";
import * as subjects from "@/locales/subjects";

const shapeOf = (texts) =>
  typeof texts === "string"
    ? [...new Set(texts.match(/{{\w+/g))].sort()
    : Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, shapeOf(text)]));

test("every Dutch text fills in the same values as its English one", () => {
  for (const { en, nl } of Object.values(subjects)) expect(shapeOf(nl)).toEqual(shapeOf(en));
});

test("plurals and numbers follow the language", () => {
  const bottles = (language) =>
    [0, 1, 1200].map((count) => translatorFor(language).t("common.bottles", { count }));
  expect(bottles("en")).toEqual(["0 bottles", "1 bottle", "1,200 bottles"]);
  expect(bottles("nl")).toEqual(["0 flessen", "1 fles", "1.200 flessen"]);
});

test("PRIVACY.md says what the app says", () => {
  const { title, intro, sections } = subjects.privacy.en;
  const chapters = sections.map(({ title, facts }) => `## ${title}\n\n- ${facts.join("\n- ")}\n`);
  expect(readFileSync(join(__dirname, "../../../../PRIVACY.md"), "utf8")).toBe(
    [`# ${title}\n\n${intro}\n`, ...chapters].join("\n"),
  );
});
