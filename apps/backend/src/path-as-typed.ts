import { resolve } from "node:path";

/** npm runs a script from the project's root, wherever it was typed. */
export function pathAsTyped(file: string): string {
  return resolve(process.env.INIT_CWD ?? "", file);
}
