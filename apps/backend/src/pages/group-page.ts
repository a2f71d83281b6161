import { groupBy, inChunks } from "@kratje/rules/arrays";
import { totalBottles } from "@kratje/rules/counts";
import { dotted } from "@kratje/rules/display/dotted";
import { appLink } from "@kratje/rules/share-codes";
import type { SharedBatch } from "@kratje/rules/shared-view";
import type { Language, ListName, SharedBeer, SharedView } from "@kratje/schemas";
import { clsx } from "clsx";
import { html, raw } from "hono/html";
import { layout, type Markup } from "./layout";
import { type Wording, wordingIn } from "./wording";

/** No user's text can hold this, because it would be escaped. */
const ROWS_GO_HERE = "<!--rows-->";
const ROWS_PER_PART = 200;

/** As in the app, only Stock has a total. */
const bottlesOf = (beers: readonly SharedBeer[]): number =>
  totalBottles(beers.flatMap(({ list, batches = [] }) => (list === "stock" ? batches : [])));

function tally(beers: readonly SharedBeer[], say: Wording): string {
  const bottles = bottlesOf(beers);
  return dotted(
    say.counted(beers.length, say.beers),
    bottles > 0 && say.counted(bottles, say.bottles),
  );
}

function batchLine(batch: SharedBatch, say: Wording): Markup {
  const { count, size_ml, year, price_cents, currency } = batch;
  const price = price_cents !== null && `${say.money(price_cents, currency)} ${say.perBottle}`;
  const line = dotted(`${say.number(count)} × ${say.size(size_ml)}`, year, price);
  return html`<p class="batch">${line}</p>`;
}

function beerRow(beer: SharedBeer, say: Wording): Markup {
  const { name, brewery, style, abv, batches = [] } = beer;
  const details = [brewery, dotted(style, abv !== null && say.abv(abv))].filter(Boolean);
  const bottles = bottlesOf([beer]);
  return html`<li class="beer">
    <div class="${clsx({ counted: bottles > 0 })}">
      <h3>${name}</h3>
      ${bottles > 0 && html`<span class="total">${say.counted(bottles, say.bottles)}</span>`}
    </div>
    ${details.map((line) => html`<p>${line}</p>`)} ${batches.map((batch) => batchLine(batch, say))}
  </li>`;
}

/** As bytes, a part at a time: as markup, the rows of a large group would fill the heap. */
function encodedRows(beers: readonly SharedBeer[], say: Wording): Buffer[] {
  return inChunks(beers, ROWS_PER_PART).map((part) =>
    Buffer.from(part.map((beer) => beerRow(beer, say)).join("")),
  );
}

function listSection(list: ListName, beers: readonly SharedBeer[], say: Wording): Markup {
  return html`<section class="${clsx("card", "list", list)}">
    <header>
      <h2>${say.lists[list]}</h2>
      <p>${tally(beers, say)}</p>
    </header>
    <ul class="${clsx({ columns: beers.length > 1 })}">
      ${raw(ROWS_GO_HERE)}
    </ul>
  </section>`;
}

function emptyNotice({ empty: [title, advice] }: Wording): Markup {
  return html`<div class="card notice">
    <h2>${title}</h2>
    <p>${advice}</p>
  </div>`;
}

export function groupPage(
  { name, beers }: SharedView,
  slug: string,
  language: Language,
): Buffer<ArrayBuffer> {
  const say = wordingIn(language);
  const lists = groupBy(beers, ({ list }) => list);
  const sections = Array.from(lists, ([list, onList]) => listSection(list, onList, say));
  const content = html`<div class="heading">
      <div>
        <p class="eyebrow">${say.sharedGroup}</p>
        <h1>${name}</h1>
        ${lists.size > 1 && html`<p>${tally(beers, say)}</p>`}
      </div>
      <a class="button" href="${appLink("link", slug)}">${say.openInApp}</a>
    </div>
    ${sections.length > 0 ? sections : emptyNotice(say)}`;

  const rows = Array.from(lists.values(), (onList) => encodedRows(onList, say));
  const frame = String(layout(language, name, content)).split(ROWS_GO_HERE);
  return Buffer.concat(frame.flatMap((text, index) => [Buffer.from(text), ...(rows[index] ?? [])]));
}
