const neckAt = (x: number): string =>
  `<path d="M${x - 34} 204h68v44h-7l9 110c4 46 38 54 38 112h-148c0-58 34-66 38-112l9-110h-7z"/>`;
const slotAt = (x: number): string =>
  `<rect x="${x - 62}" y="678" width="124" height="84" rx="20"/>`;
const BOTTLES = [346, 512, 678];

const CRATE = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="102 102 820 820" fill="#1E5B45">
<rect x="102" y="102" width="820" height="820" rx="200"/>
<g fill="#8CD4B3">${BOTTLES.map(neckAt).join("")}</g>
<path fill="#FAF5E6" d="M212 486h600v54h-18l-8 226q-2 48-50 48H288q-48 0-50-48l-8-226h-18z"/>
<rect x="412" y="568" width="200" height="60" rx="30"/>${BOTTLES.map(slotAt).join("")}</svg>`;

/** The app's icon, drawn for a small size. It is part of the page, which requests nothing. */
export const MARK = `data:image/svg+xml,${encodeURIComponent(CRATE)}`;
