import { ANNA, phoneOf, pickUp } from "./demo-phones";
import type { Guide } from "./guide";

const CAUSED_HERE = /no such table|disk is full|Invalid time value|database_too_new/;

export async function breakdowns(guide: Guide): Promise<void> {
  const { app, page, problems, t, tap, stop, peek } = guide;
  const phone = await phoneOf(guide, ANNA);
  await phone.account.signOut();
  async function damage(...statements: string[]): Promise<void> {
    for (const statement of statements) await phone.sqlite.query(statement, []);
    await pickUp(guide, phone, "/groups");
  }

  await damage(
    "drop table group_members",
    "create trigger no_room before insert on groups begin select raise(abort, 'disk is full'); end",
    "update consumptions set at = '2099-99-99'",
  );
  await stop("not-read", t("common.notRead"));
  await tap(t("groups.new"));
  await app.fill({ [t("groups.name")]: "Winter" });
  await tap(t("common.save"));
  await peek("not-saved", t("common.notSaved"));
  await stop("discard-over-sheet", t("form.discardText"));
  await tap(t("form.discard"), app.tab(t("more.title")), t("history.title"));
  await stop("crash", t("startup.crashedAdvice"));
  await tap(t("common.retry"));
  await page.getByRole("searchbox").waitFor();

  await damage("drop table listings");
  await stop("wont-open", t("startup.wontOpenAdvice"));
  await damage("pragma user_version = 99");
  await stop("newer-database", t("errors.database_too_new"));

  await page.close();
  problems.push(...problems.splice(0).filter((problem) => !CAUSED_HERE.test(problem)));
}
