import { openAsBlob } from "node:fs";
import { stat } from "node:fs/promises";
import { pathAsTyped } from "@kratje/backend/path-as-typed";
import { problemText, refusalText } from "@kratje/mobile/src/components/import/wording";
import { translatorFor } from "@kratje/mobile/src/locales";
import { FileRefusal } from "@kratje/rules/import/problems";
import { asPicked } from "./browser/choose-file";
import { previewFile } from "./preview-file";

function stop(message: string, code = 1): never {
  console.error(message);
  process.exit(code);
}

const [name, ...extra] = process.argv.slice(2);
if (!name || extra.length > 0) stop("Usage: npm run import:preview -- FILE", 2);

const path = pathAsTyped(name);
if (!(await stat(path).catch(() => null))?.isFile()) stop(`There is no file ${name}.`);

const { t } = translatorFor("en");
try {
  const { beers, problems } = await previewFile(asPicked(name, await openAsBlob(path)));
  const worded = problems.map((problem) => ({
    row: problem.row,
    message: problemText(problem, t),
  }));
  console.log(JSON.stringify({ beers, problems: worded }, null, 2));
} catch (error) {
  if (!(error instanceof FileRefusal)) throw error;
  const { title, advice } = refusalText(error, t);
  stop(`${title}. ${advice}`);
}
