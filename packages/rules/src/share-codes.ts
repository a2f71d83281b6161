import type { Sharing } from "@kratje/schemas";

/** Without 0, O, 1 and I, which get mistaken for each other. */
export const CODE_SYMBOLS = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ";

export const CODE_LENGTHS = { invite: 8, trade: 12 } as const;
export type CodeKind = keyof typeof CODE_LENGTHS;

/** Reads a code in any case, with spaces or dashes. Null if it can't be one. */
export function readShareCode(kind: CodeKind, text: string): string | null {
  const code = text.toUpperCase().replace(/[\s\-\u2010-\u2015]/g, "");
  const fits =
    code.length === CODE_LENGTHS[kind] &&
    [...code].every((symbol) => CODE_SYMBOLS.includes(symbol));
  return fits ? code : null;
}

/** In fours, to be read out across a table. */
export function spellShareCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, "$1-");
}

const APP_PATHS = { invite: "join", trade: "trades", link: "g" } as const;

/** The link that opens a code or a public link's slug in the app. */
export function appLink(kind: keyof typeof APP_PATHS, key: string): string {
  return `kratje://${APP_PATHS[kind]}/${key}`;
}

export function isShared({ invite_code, public_slug }: Sharing): boolean {
  return invite_code !== null || public_slug !== null;
}
