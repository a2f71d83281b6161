import { bilingual } from "./bilingual";

export const filters = bilingual({
  en: {
    title: "Filter",
    find: "Shelf, style or brewery",
    noneFound: "None of your shelves, styles or breweries has that name.",
    clear: "Clear filters",
    nothing: "No beers match these filters",
    showAll: "Show without filters",
    group: "Group",
    pricedIn: "Priced in {{currency}}",
    timing: "When to drink",
    timings: {
      ready: "Ready to drink",
      due_soon: "Due soon",
      past: "Past its date",
      newly_ready: "Newly ready",
    },
    bands: {
      free: "Under 1%",
      light: "1–5%",
      medium: "5–8%",
      strong: "8–11%",
      heavy: "11% and up",
    },
  },
  nl: {
    title: "Filteren",
    find: "Plank, stijl, brouwerij",
    noneFound: "Je hebt geen plank, stijl of brouwerij die zo heet.",
    clear: "Filters wissen",
    nothing: "Geen bieren met deze filters",
    showAll: "Toon zonder filters",
    group: "Groep",
    pricedIn: "Prijs in {{currency}}",
    timing: "Wanneer drinken",
    timings: {
      ready: "Op dronk",
      due_soon: "Bijna over datum",
      past: "Over datum",
      newly_ready: "Net op dronk",
    },
    bands: { free: "Onder 1%", light: "1–5%", medium: "5–8%", strong: "8–11%", heavy: "Vanaf 11%" },
  },
});

export const sorting = bilingual({
  en: {
    title: "Sort by",
    reverse: "Tap again to reverse",
    ascending: "Sorted by {{field}}, ascending",
    descending: "Sorted by {{field}}, descending",
    by: {
      name: "Name",
      brewery: "Brewery",
      abv: "ABV",
      count: "Count",
      year: "Year",
      best_before: "Best before",
      rating: "Rating",
      added: "Date added",
    },
  },
  nl: {
    title: "Sorteren op",
    reverse: "Tik opnieuw voor de omgekeerde volgorde",
    ascending: "Gesorteerd op {{field}}, oplopend",
    descending: "Gesorteerd op {{field}}, aflopend",
    by: {
      name: "Naam",
      brewery: "Brouwerij",
      abv: "Alcohol",
      count: "Aantal",
      year: "Jaar",
      best_before: "Houdbaar tot",
      rating: "Waardering",
      added: "Toegevoegd",
    },
  },
});
