import { BarcodeDetector, prepareZXingModule } from "barcode-detector/ponyfill";
import decoderUrl from "zxing-wasm/reader/zxing_reader.wasm";

/** expo-camera uses the global detector if there is one, and otherwise loads one from a CDN. */
export function installBarcodeDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
  Object.assign(globalThis, { BarcodeDetector });
}
