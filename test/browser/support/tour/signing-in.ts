import { ANNA, beAnna } from "./demo-phones";
import type { Guide } from "./guide";

const NEWCOMER = "evelien.vandenberghe@kratje.test";

export async function signingIn(guide: Guide): Promise<void> {
  const { app, backend, t, tap, stop, peek } = guide;
  await beAnna(guide, "/settings");
  await stop("settings", t("sync.upToDate"));
  await tap(t("account.signOut"));
  await stop("sign-out", t("account.signOutEffect"));
  await tap(t("account.signOut"));
  await stop("signed-out", app.button(t("signIn.title")));
  await tap(t("account.erase"));
  await peek("erase", t("signIn.other.eraseText", { owner: ANNA }));

  await tap(t("signIn.title"));
  await app.fill({ [t("signIn.email")]: "evelien" });
  await tap(t("signIn.sendCode"));
  await stop("sign-in", t("signIn.badEmail"));
  await app.fill({ [t("signIn.email")]: NEWCOMER });
  await tap(t("signIn.sendCode"));
  await stop("code", t("signIn.checkMail"));
  await app.fill({ [t("signIn.code")]: "00000000" });
  await stop("wrong-code", t("errors.wrong_code"));
  await app.fill({ [t("signIn.code")]: backend.codeFor(NEWCOMER) });
  await stop("no-account", t("signIn.createQuestion", { email: NEWCOMER }));
  await tap(t("signIn.signUp"));
  await stop("other-collection", t("signIn.other.title"));

  await tap(t("signIn.other.add"));
  await stop("signed-in", app.row(t("account.signOut")));

  await tap(t("account.delete"));
  await stop("delete-account", t("account.deleteEffect"));
  await tap(app.page.getByRole("checkbox"), t("account.deleteNow"));
  await stop("delete-and-erase", t("account.wordMissing"));
  await app.fill({ [t("account.typeWord")]: "DELETE" });
  await tap(t("account.deleteNow"));
  await stop("account-deleted", t("account.deleted"));
}
