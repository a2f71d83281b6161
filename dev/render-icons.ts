import { readFileSync, writeFileSync } from "node:fs";
import { Resvg } from "@resvg/resvg-js";

const ASSETS = new URL("../apps/mobile/assets/", import.meta.url);

/** Android's launcher may cut away all but a circle of 66 in 108. */
const ANDROID_SAFE_SCALE = 0.72;

interface Icon {
  drawing: string;
  pixels: number;
  scale: number;
  /** Of the green ground, out of 1024. Without it there is no ground. */
  cornerRadius?: number;
}

const ICONS: Record<string, Icon> = {
  "icon.png": { drawing: "crate.svg", pixels: 1024, scale: 1.08, cornerRadius: 0 },
  "adaptive-icon.png": { drawing: "crate.svg", pixels: 1024, scale: ANDROID_SAFE_SCALE },
  "monochrome-icon.png": {
    drawing: "crate-monochrome.svg",
    pixels: 1024,
    scale: ANDROID_SAFE_SCALE,
  },
  "splash.png": { drawing: "crate.svg", pixels: 1024, scale: 0.96, cornerRadius: 512 },
  "favicon.png": { drawing: "crate.svg", pixels: 48, scale: 1.25, cornerRadius: 224 },
};

function ground(cornerRadius: number): string {
  return `
    <linearGradient id="ground" x2="0" y2="1">
      <stop offset="0" stop-color="#256C52" /><stop offset="1" stop-color="#174A38" />
    </linearGradient>
    <rect width="1024" height="1024" rx="${cornerRadius}" fill="url(#ground)" />`;
}

function render({ drawing, pixels, scale, cornerRadius }: Icon): Buffer {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">
      ${cornerRadius === undefined ? "" : ground(cornerRadius)}
      <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
        ${readFileSync(new URL(drawing, ASSETS), "utf8")}
      </g>
    </svg>`;
  return new Resvg(svg, { fitTo: { mode: "width", value: pixels } }).render().asPng();
}

for (const [name, icon] of Object.entries(ICONS)) {
  writeFileSync(new URL(name, ASSETS), render(icon));
  console.log(`apps/mobile/assets/${name}`);
}
