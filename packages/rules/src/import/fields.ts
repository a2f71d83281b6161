import type { ListName, Place } from "@kratje/schemas";

/** What a cell holds once it is read, for each meaning that a column can have. */
export interface FieldValues {
  name: string;
  brewery: string;
  style: string;
  abv: number;
  barcode: string;
  list: ListName;
  notes: string;
  count: number;
  size: number;
  year: number;
  price: { cents: number; currency: string | null };
  currency: string;
  best_before: string;
  drink_from: string;
  place: { place: Place | null; shelf: string | null };
  shelf: string;
  batch_note: string;
  rating: number;
  tasting_note: string;
  tasted_at: string;
  group: string;
}
export type Field = keyof FieldValues;

/** English and Dutch headers. Where a sheet has several for one field, the earliest here wins. */
export const HEADERS: Record<Field, string> = {
  name: "beer name, biernaam, naam bier, name of beer, beer, bier, name, naam, beers, bieren, product name, productnaam, product, title, titel",
  brewery:
    "brewery, brewery name, brouwerij, naam brouwerij, brewer, brouwer, producer, producent, brand, merk",
  style:
    "style, beer style, style name, stijl, bierstijl, beer type, biertype, biersoort, soort bier, soort, type, category, categorie",
  abv: "abv, beer abv, alcohol, alc, alc vol, alcohol vol, alcohol by volume, alcohol percentage, alc percentage, alcohol content, alcoholgehalte, percentage, strength, sterkte",
  barcode: "barcode, streepjescode, ean, ean code, ean 13, upc, gtin",
  list: "list, lijst",
  notes:
    "beer notes, notes, note, notities, notitie, opmerkingen, opmerking, comments, comment, commentaar, remarks, description, omschrijving, beschrijving",
  count:
    "stock, in stock, voorraad, op voorraad, on hand, remaining, resterend, bottles left, count, quantity, qty, aantal, aantal flessen, aantal flesjes, aantal stuks, number of bottles, bottle count, bottles, flessen, flesjes, stuks, amount, hoeveelheid",
  size: "size, bottle size, container size, inhoud, flesinhoud, volume, formaat, flesformaat, flesgrootte, grootte, maat, format",
  year: "vintage, jaargang, year, jaar, vintage year, brew year, brouwjaar, botteljaar, jaartal, bottled date, bottle date, bottling date, date bottled, bottled on, bottled, botteldatum, gebotteld op, gebotteld, brew date, brouwdatum",
  price:
    "price per bottle, prijs per fles, unit price, price each, prijs per stuk, stukprijs, price, prijs, purchase price, price paid, aankoopprijs, inkoopprijs, cost, kosten",
  currency: "currency, valuta, munteenheid, munt",
  best_before:
    "best before, best before date, best before end, best by date iso, best by date, best by, bb, bbd, bbe, tht, tht datum, houdbaar tot, ten minste houdbaar tot, houdbaarheidsdatum, houdbaarheid, houdbaar, drink by date, drink by, drink before, drinken voor, expiry date, expiration date, expiry, expires, use by, vervaldatum",
  drink_from: "drink from, drink after, drinken vanaf, drink vanaf, op dronk vanaf",
  place:
    "place, plek, location, locatie, storage, storage location, bewaarplek, bewaarplaats, opslag, plaats, where, waar",
  shelf:
    "shelf, shelf or box, plank of doos, bin identifier, bin, box, rack, plank, schap, doos, vak, rek, krat",
  batch_note: "batch note, batch notes, partijnotitie",
  rating:
    "my rating, mijn score, rating, rating score, beoordeling, waardering, score, cijfer, stars, sterren",
  tasting_note: "tasting note, tasting notes, proefnotitie, proefnotities, review, recensie",
  tasted_at:
    "tasted on, tasted at, tasting date, date tasted, date drunk, geproefd op, gedronken op, proefdatum",
  group: "group, groep",
};

export const FIELDS = Object.keys(HEADERS) as Field[];
