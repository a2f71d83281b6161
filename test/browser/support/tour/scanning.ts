import type { Page } from "@playwright/test";
import { beAnna } from "./demo-phones";
import type { Guide } from "./guide";

const UNKNOWN = "5410228141785";
const DUVEL = "5411681014005";

/** As when another app holds the camera: permission is given, and then no picture comes. */
function occupyCamera(page: Page): Promise<void> {
  return page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = async (wanted) => {
      if (wanted?.video === true) return new MediaStream();
      throw new DOMException("The camera is in use.", "NotReadableError");
    };
  });
}

export async function scanning(guide: Guide): Promise<void> {
  const { app, page, camera, t, tap, sheet, stop, peek } = guide;
  await camera.showNothing();
  await beAnna(guide, "/scan");
  await app.fill({ [t("scan.typeBarcode")]: "54102" });
  await tap(t("scan.lookUp"));
  await app.text(t("scan.hint")).waitFor();
  await stop("scan", t("form.barcode.length"));

  await tap(t("common.back"), t("lists.addBeer"), t("haul.title"));
  for (const [barcode, name] of [
    [UNKNOWN, t("haul.unknown")],
    [DUVEL, "Duvel Moortgat"],
  ] as const) {
    await app.fill({ [t("scan.typeBarcode")]: barcode });
    await tap(t("scan.lookUp"));
    await app.text(name).waitFor();
  }
  await tap(t("scan.torchOn"));
  await stop("haul", app.button(t("scan.torchOff")));
  await tap(t("haul.review", { count: 2 }));
  await stop("tray", t("haul.unnamedStay"));
  await tap(t("haul.unknown"));
  await peek("tray-item", sheet(t("haul.unknown")));
  await tap(t("trade.leaveOut", { name: UNKNOWN }), t("trade.leaveOut", { name: "Duvel" }));
  await stop("empty-tray", t("haul.empty"));

  await occupyCamera(page);
  await tap(t("common.back"));
  await stop("camera-in-use", t("scan.broken"));
}
