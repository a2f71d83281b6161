import { ANNA, BRAM, phoneOf, pickUp } from "./demo-phones";
import type { Guide } from "./guide";

export async function joining(guide: Guide): Promise<void> {
  const { app, t, tap, stop, peek } = guide;
  async function enter(code: string): Promise<void> {
    await app.fill({ [t("sharing.invite.title")]: code });
    await tap(t("scan.lookUp"));
  }
  const { groups } = await (await phoneOf(guide, ANNA)).records();
  const [invite = ""] = groups.flatMap(({ invite_code }) => invite_code ?? []);

  await pickUp(guide, await phoneOf(guide, BRAM), "/join");
  await enter("ABC");
  await stop("join", t("form.shareCode", { length: 8 }));
  await enter("ABCD-EFGH");
  await stop("closed-group", t("joining.closed"));
  await tap(t("joining.anotherCode"));
  await enter(invite);
  await stop("joined", app.text(t("beer.owned.wish")).first());
  await tap(t("common.moreActions"));
  await peek("joined-menu", t("joining.leave"));
  await tap(t("common.back"), app.tab(t("groups.title")));
  await stop("shared-with-you", t("joining.sharedWithYou"));

  // Only Bram has let a beer pass its date.
  await tap(app.tab(t("overview.title")));
  await stop("past-its-date", app.group(t("overview.timely.past")));
}
