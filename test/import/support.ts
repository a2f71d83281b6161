import type { Cellar } from "@kratje/client/cellar/cellar";
import { importDraft } from "@kratje/client/import/import-draft";
import { restoreBackup } from "@kratje/client/import/restore-backup";
import { readListing } from "@kratje/client/queries/listing";
import { asPicked } from "@kratje/dev/browser/choose-file";
import { previewFile } from "@kratje/dev/preview-file";
import { type Choices, DEFAULT_CHOICES } from "@kratje/rules/import/choices";
import { openFile } from "@kratje/rules/import/open-file";
import { readTable } from "@kratje/rules/import/read-table";

type Content = string | Uint8Array;

export const fileOf = (content: Content) =>
  asPicked("file", new Blob([typeof content === "string" ? content : new Uint8Array(content)]));

export const preview = (content: Content) => previewFile(fileOf(content));

export async function tableOf(content: Content) {
  const opened = await openFile(fileOf(content));
  if (!("tables" in opened)) throw new Error("This is a backup.");
  return opened.tables[0];
}

export async function draftOf(content: Content, choices: Partial<Choices> = {}) {
  return readTable(
    await tableOf(content),
    { ...DEFAULT_CHOICES, ...choices },
    new Date().getFullYear(),
  );
}

export async function importInto(
  cellar: Cellar,
  content: Content,
  { addRepeats, ...choices }: Partial<Choices> & { addRepeats?: boolean } = {},
) {
  const draft = await draftOf(content, choices);
  return cellar.write((edit) => importDraft(edit, draft, { addRepeats }));
}

export async function restoreInto(cellar: Cellar, json: string, bringBack = false) {
  const opened = await openFile(fileOf(json));
  if (!("backup" in opened)) throw new Error("This is no backup.");
  return cellar.write((edit) => restoreBackup(edit, opened.backup, { bringBack }));
}

/** Each beer that shows, as "name list bottles". */
export async function listsOf(cellar: Cellar) {
  const beers = await cellar.read((db) => readListing(db, { limit: 1000 }));
  return beers.map(({ name, list, bottles }) => `${name} ${list} ${bottles}`);
}
