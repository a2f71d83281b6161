import { offer } from "@kratje/client/trades/trading";
import { HOUR_MS } from "@kratje/rules/durations";
import { TestDevice } from "../../../support/test-device";
import { BRAM, phoneOf, pickUp, twoBottlesOf } from "./demo-phones";
import type { Guide } from "./guide";

export async function receiving(guide: Guide): Promise<void> {
  const { app, backend, camera, t, tap, stop, setOffline } = guide;
  const bram = await phoneOf(guide, BRAM);
  const newOffer = async () => (await offer(bram, await twoBottlesOf(bram))).code;
  async function enter(code: string): Promise<void> {
    await app.fill({ [t("trade.typeCode")]: code });
    await tap(t("scan.lookUp"));
  }

  await camera.showNothing();
  await pickUp(guide, await TestDevice.signedIn(backend, "eva@kratje.test"), "/trade");
  await tap(t("trade.receive"));
  await stop("receive", t("trade.scanHint"));
  await enter(await newOffer());
  await stop("trade-review", t("trade.offered"));
  await tap(t("trade.inReturn"));
  await stop("nothing-to-give", t("trade.noStock"));
  await tap(t("common.finished"), t("trade.accept"));
  await stop("trade-waits", t("trade.compareNumber"));
  await setOffline(true);
  await stop("trade-offline", t("trade.reconnecting"));
  await setOffline(false);
  await tap(t("trade.cancel"));
  await stop("trade-cancelled", t("trade.nothingMoved"));

  await tap(t("common.finished"), t("trade.receive"));
  await enter("ABCD-EFGH-JKLM");
  await stop("unknown-trade", t("trade.unknown"));
  await tap(t("trade.anotherCode"));
  const code = await newOffer();
  backend.clock.advance(HOUR_MS);
  await enter(code);
  await stop("trade-expired", t("trade.expiredAdvice"));
}
