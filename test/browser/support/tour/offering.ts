import { getTrade } from "@kratje/client/api/trade-calls";
import { accept } from "@kratje/client/trades/trading";
import { beAnna, BRAM, phoneOf, twoBottlesOf } from "./demo-phones";
import type { Guide } from "./guide";

export async function offering(guide: Guide): Promise<void> {
  const { app, camera, t, tap, sheet, stop } = guide;
  await camera.showNothing();
  await beAnna(guide, "/trade");
  await stop("trade", t("trade.how"));
  await tap(t("trade.offer"));
  await app.search("Orval");
  await tap("Orval");
  await stop("how-many", sheet(t("trade.howMany")));
  await tap(t("trade.give", { count: 1 }));
  await stop("offer", app.group(t("trade.youGive")));
  await tap(t("trade.showCode"));
  await stop("trade-code", t("trade.waiting"));
  const code = await app.text(/^\w{4}-\w{4}-\w{4}$/).innerText();

  await tap(t("common.back"), t("trade.receive"));
  await app.fill({ [t("trade.typeCode")]: code });
  await tap(t("scan.lookUp"));
  await stop("own-code", t("trade.ownCode"));
  await tap(t("common.back"));
  await stop("trade-under-way", t("trade.oneAtATime"));

  const bram = await phoneOf(guide, BRAM);
  await accept(bram, await bram.account.session().call(getTrade(code)), await twoBottlesOf(bram));
  await tap(t("trade.resume"));
  await stop("trade-accepted", t("trade.accepted"));
  await tap(t("trade.confirm"));
  await stop("trade-done", t("trade.doneAdvice"));
  await tap(t("common.finished"), app.tab(t("more.title")), t("history.title"));
  await stop("trade-history", t("history.tradedFor", { count: 2 }));
}
