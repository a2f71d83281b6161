import { strToU8, zipSync } from "fflate";

export const lines = (...rows: string[]): string => `${rows.join("\n")}\n`;

/** Three beers: two in Stock with nine bottles, and one that is finished. */
export const CELLAR_SHEET = lines(
  "name,brewery,abv,size,year,count,price,best before,place",
  "Bière de Mars,Brasserie Noël,6.5,375,2020,5,4.25,2035-11-30,Stash",
  "Bière de Mars,Brasserie Noël,6.5,750,2018,0,12.50,2033-03-04,Fridge",
  "Mørk Porter,Søby Bryghus,8,330,,4,,,Crate 7",
  "Zomerwit,De Molenaar,5,330,2023,0,,,",
);

export const UNTAPPD_CHECKINS = lines(
  "beer_name,brewery_name,beer_type,beer_abv,comment,venue_name,venue_lat,rating_score,created_at,checkin_id,global_rating_score,tagged_friends",
  'Night Ferry,Harbour Ales,Stout,7.5,"Roasty,\nlong",The Anchor,51.9,4.25,2023-05-06 20:15:42,1,3.8,Sam',
  "Night Ferry,Harbour Ales,Stout,7.5,,,,,2024-01-02 18:00:09,2,3.8,",
  "#7,Harbour Ales,Sour,0,,,,0,2024-02-03 17:30:00,3,3.1,",
);

export const UNTAPPD_LIST = lines(
  "item_id,beer_name,brewery_name,beer_abv,created_at,notes,quantity,bottled_date,best_by_date,best_by_date_iso,purchase_location,purchase_price",
  "1,Kriek,Hof ten Berg,6,2024-01-01 10:00:00,cask 9,3,2017-04-05,2031-08-09 00:00:00,2031-08-09,Corner Shop,8.75",
  "2,Dubbel,Hof ten Berg,7,2024-01-01 10:01:00,,2,0000-00-00,0000-00-00 00:00:00,0000-00-00,,",
);

export const CELLARHQ = lines(
  "Brewery,Beer,size,quantity,num_tradeable,date_acquired,bottle_date,drink_by_date,bin_identifier,notes",
  "Pine Ridge,Old Growth,22 oz,2,1,2020-01-01,2019-09,2029,Rack A,waxed",
  "Pine Ridge,Jeroboam,6 l,1,0,,,,,",
);

const STYLES = { percent: 1, date: 2, decoratedWithPercent: 3 };
type Cell = string | number | { stored: number; as: keyof typeof STYLES };

function cellXml(cell: Cell, address: string): string {
  if (typeof cell === "string")
    return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  if (typeof cell === "number") return `<c r="${address}"><v>${cell}</v></c>`;
  return `<c r="${address}" s="${STYLES[cell.as]}"><v>${cell.stored}</v></c>`;
}

function sheetXml(rows: Cell[][]): string {
  const rowXml = (cells: Cell[], index: number): string =>
    `<row r="${index + 1}">${cells.map((cell, at) => cellXml(cell, `${String.fromCharCode(65 + at)}${index + 1}`)).join("")}</row>`;
  return `<worksheet><sheetData>${rows.map(rowXml).join("")}</sheetData></worksheet>`;
}

const RELATION = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

/** An .xlsx with these sheets, by their names. */
export function workbook(sheets: Record<string, Cell[][] | "chart">): Uint8Array {
  const tabs = Object.entries(sheets).map(([name, rows], at) => {
    const [kind, xml] =
      rows === "chart" ? ["chartsheet", "<chartsheet/>"] : ["worksheet", sheetXml(rows)];
    return { name, kind, xml, id: at + 1, path: `${kind}s/${at}.xml` };
  });
  const relation = (id: number, kind: string, path: string): string =>
    `<Relationship Id="r${id}" Type="${RELATION}/${kind}" Target="${path}"/>`;
  const parts = {
    "[Content_Types].xml": "<Types/>",
    "_rels/.rels": `<Relationships>${relation(0, "officeDocument", "xl/workbook.xml")}</Relationships>`,
    "xl/workbook.xml": `<workbook><sheets>${tabs.map(({ name, id }) => `<sheet name="${name}" sheetId="${id}" r:id="r${id}"/>`).join("")}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>${relation(0, "styles", "styles.xml")}${tabs.map(({ id, kind, path }) => relation(id, kind, path)).join("")}</Relationships>`,
    "xl/styles.xml": `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="0.0%"/><numFmt numFmtId="165" formatCode="0.0&quot;%&quot;"/></numFmts><cellXfs>${[0, 164, 14, 165].map((id) => `<xf numFmtId="${id}"/>`).join("")}</cellXfs></styleSheet>`,
    ...Object.fromEntries(tabs.map(({ path, xml }) => [`xl/${path}`, xml])),
  };
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])),
  );
}
