import type { Mail } from "@kratje/backend/mail/mailer";
import { SIGN_IN_CODE_LENGTH } from "@kratje/schemas";

const CODE = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

export function codeIn(mail: Mail): string | undefined {
  return CODE.exec(mail.text)?.[0];
}

/** The latest code for an address, among mails that are listed newest first. */
export function latestCode(mails: readonly Mail[], email: string): string {
  const mail = mails.find(({ to }) => to === email.trim().toLowerCase());
  const code = mail && codeIn(mail);
  if (!code) throw new Error(`No code was mailed to ${email}.`);
  return code;
}
