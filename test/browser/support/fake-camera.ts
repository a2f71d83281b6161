import { rename, writeFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { toBuffer as drawBarcode } from "bwip-js/node";
import { PNG } from "pngjs";
import { stillVideo } from "./still-video";

const ON_A_LABEL = { scale: 3, paddingwidth: 60, paddingheight: 120 };

export type Symbology = "ean13" | "ean8" | "upca" | "upce" | "qrcode";

/** Chromium opens the video when the camera starts, so call these before opening the scanner. */
export interface FakeCamera {
  showBarcode(symbology: Symbology, text: string): Promise<void>;
  /** Turns the barcode in view into another of the same size, while the camera runs. */
  swapBarcode(symbology: Symbology, text: string): Promise<void>;
  showPicture(png: Buffer): Promise<void>;
  showNothing(): Promise<void>;
  deny(): Promise<void>;
}

/** For a page of a browser that was launched with `chromiumOptions(videoFile)`. */
export function fakeCamera(page: Page, videoFile: string): FakeCamera {
  async function showPicture(png: Buffer): Promise<void> {
    // Replaced in one step, since a camera that is still running must never read half a frame.
    await writeFile(`${videoFile}.next`, stillVideo(png));
    await rename(`${videoFile}.next`, videoFile);
    await page.context().grantPermissions(["camera"]);
  }

  return {
    showPicture,
    showBarcode: async (bcid, text) =>
      showPicture(await drawBarcode({ bcid, text, ...ON_A_LABEL })),
    swapBarcode: async (bcid, text) =>
      writeFile(videoFile, stillVideo(await drawBarcode({ bcid, text, ...ON_A_LABEL })), {
        flag: "r+",
      }),
    showNothing: () => showPicture(PNG.sync.write(new PNG({ width: 640, height: 480 }))),
    async deny() {
      await page.context().clearPermissions();
      // Chromium denies whatever a grant leaves out.
      await page.context().grantPermissions([]);
    },
  };
}
