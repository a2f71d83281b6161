const bottleAt = (x: number): string => `<g transform="translate(${x} 204)">
<path fill="#EBA22F" d="M-27 28h54l9 126c4 46 38 54 38 122v20H-74v-20c0-68 34-76 38-122z"/>
<rect x="-37" width="74" height="34" rx="9"/></g>`;

const CRATE = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="72 72 880 880" fill="#FAF5E6">
<rect x="72" y="72" width="880" height="880" rx="220" fill="#1E5B45"/>
${[346, 512, 678].map(bottleAt).join("")}
<path d="M212 486h600v54h-18l-8 226q-2 48-50 48H288q-48 0-50-48l-8-226h-18z"/>
<rect x="412" y="600" width="200" height="64" rx="32" fill="#1E5B45"/></svg>`;

/** The app's icon, drawn for a small size. It is part of the page, which requests nothing. */
export const MARK = `data:image/svg+xml,${encodeURIComponent(CRATE)}`;
