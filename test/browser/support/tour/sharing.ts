import { beAnna } from "./demo-phones";
import type { Guide } from "./guide";

export async function sharing(guide: Guide): Promise<void> {
  const { app, t, tap, stop, peek, setOffline } = guide;
  await beAnna(guide, "/groups");
  await stop("groups", app.row("Trappists"));
  await tap("Lambic shelf");
  await stop("group", app.row("Fou' Foune"));
  await tap(t("groups.addBeers"));
  await stop("members", app.page.getByRole("checkbox", { name: "Chimay" }));

  await tap(t("common.finished"), t("sharing.share"));
  await stop("not-shared", t("sharing.invite.make"));
  await tap(t("sharing.invite.make"), t("sharing.link.make"));
  const revokeLink = app.button(t("sharing.revoke")).nth(1);
  await stop("shared", revokeLink);
  await tap(revokeLink);
  await peek("revoke", t("sharing.revokeEffect"));

  await tap(t("common.back"), t("common.moreActions"));
  await stop("group-menu", t("groups.beersStay"));
  await tap(t("groups.delete"));
  await stop("delete-shared-group", t("sharing.endsWithGroup"));
  await setOffline(true);
  await tap(t("groups.delete"));
  await stop("still-shared", t("sharing.stillOpen"));
}
