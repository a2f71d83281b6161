import { PNG } from "pngjs";

const WHITE = 255;
const NO_COLOUR = 128;

function brightnessOnWhite(rgba: Buffer): number {
  const [red = 0, green = 0, blue = 0, alpha = 0] = rgba;
  const brightness = 0.299 * red + 0.587 * green + 0.114 * blue;
  return Math.round(WHITE + ((brightness - WHITE) * alpha) / 255);
}

/** A y4m video whose one frame is the picture in grey. Chromium plays it in a loop. */
export function stillVideo(png: Buffer): Buffer {
  const picture = PNG.sync.read(png);
  // The format stores colour for blocks of two by two.
  const width = picture.width - (picture.width % 2);
  const height = picture.height - (picture.height % 2);

  const luma = Buffer.alloc(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const at = (y * picture.width + x) * 4;
      luma[y * width + x] = brightnessOnWhite(picture.data.subarray(at, at + 4));
    }
  }

  const header = `YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), luma, Buffer.alloc(luma.length / 2, NO_COLOUR)]);
}
