import { CODE_LIFE_MS, codeAdmits } from "@kratje/rules/sign-in";
import { type CodeRequest, type Grant, Refusal, type Verification } from "@kratje/schemas";
import { describeFault } from "../describe-fault";
import { codeMail } from "../mail/code-mail";
import { keyedHash, newSignInCode } from "../secrets";
import type { Services } from "../services";
import { createAccount } from "./account.controller";
import { allowance } from "./allowance";
import { openSession } from "./sessions.controller";

/** Never looks at the accounts, so neither its answer nor its duration tells who has one. */
export async function requestCode(
  services: Services,
  { email, locale }: CodeRequest,
  network: string,
): Promise<void> {
  const { store, mailer, clock, logger, authSecret } = services;
  const mails = allowance(services, "mailsPerAddress", email);
  await allowance(services, "mailsPerNetwork", network).spend();
  await mails.spend();

  const code = newSignInCode();
  try {
    await mailer.send(codeMail(email, code, locale));
  } catch (error) {
    logger.error({ fault: describeFault(error) }, "mail failed");
    await mails.refund();
    throw new Refusal("mail_failed");
  }

  // Stored last, so that a mail that fails leaves the previous code working.
  await store.codes.put(keyedHash(authSecret, email), {
    hash: keyedHash(authSecret, email, code),
    wrongTries: 0,
    expiresAt: clock.now() + CODE_LIFE_MS,
  });
}

export async function verifyCode(
  services: Services,
  { email, code, sign_up }: Verification,
  network: string,
): Promise<Grant> {
  const { store, clock, authSecret } = services;
  const addressHash = keyedHash(authSecret, email);
  await allowance(services, "triesPerNetwork", network).spend();

  const grant = await store.transaction(async (queries) => {
    // The lock makes guesses that arrive together take turns, so that each is counted.
    const pending = await queries.codes.lock(addressHash);
    const wrongCodes = allowance(services, "wrongCodesPerAddress", email, queries);
    await wrongCodes.check();

    if (!pending || !codeAdmits(pending, keyedHash(authSecret, email, code), clock.now())) {
      if (pending) {
        await queries.codes.put(addressHash, { ...pending, wrongTries: pending.wrongTries + 1 });
      }
      await wrongCodes.spend();
      // Throwing here would roll the counts back.
      return null;
    }

    const knownId = await queries.users.idOf(email);
    if (!knownId && !sign_up) throw new Refusal("no_account");
    await queries.codes.remove(addressHash);
    return openSession(queries, knownId ?? (await createAccount(queries, email)), clock.now());
  });

  if (!grant) throw new Refusal("wrong_code");
  return grant;
}
