import { CODE_LENGTHS, CODE_SYMBOLS, type CodeKind } from "@kratje/rules/share-codes";
import { SIGN_IN_CODE_LENGTH } from "@kratje/schemas";
import { createHash, createHmac, randomBytes, randomInt } from "node:crypto";

const CHECK_NUMBER_LENGTH = 4;

function randomDigits(length: number): string {
  return String(randomInt(10 ** length)).padStart(length, "0");
}

export function newSignInCode(): string {
  return randomDigits(SIGN_IN_CODE_LENGTH);
}

export function newCheckNumber(): string {
  return randomDigits(CHECK_NUMBER_LENGTH);
}

export function newShareCode(kind: CodeKind): string {
  const symbol = (): string => CODE_SYMBOLS.charAt(randomInt(CODE_SYMBOLS.length));
  return Array.from({ length: CODE_LENGTHS[kind] }, symbol).join("");
}

export const SLUG = /^[0-9a-f]{32}$/;

/** In hexadecimal, because chat apps take a dash or underscore at the end of a link for markup. */
export function newSlug(): string {
  return randomBytes(16).toString("hex");
}

export function newToken(): string {
  return randomBytes(32).toString("base64url");
}

/** A token is too long to guess, so its hash needs no key and outlives a change of the secret. */
export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("base64url");
}

/** For codes and addresses, which anyone with a copy of the database could find by trying. */
export function keyedHash(secret: string, ...parts: string[]): string {
  return createHmac("sha256", secret).update(JSON.stringify(parts)).digest("base64url");
}
