import { SIGN_IN_CODE_LENGTH } from "@kratje/schemas";
import { createHash, createHmac, randomBytes, randomInt } from "node:crypto";

export function newSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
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
