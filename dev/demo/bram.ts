import { type BeerPlan, done, stock, wish } from "./cellar-plan";

const WINTER = "Voor de winter";
const SWAPS = "Om te ruilen";

/** A Dutch collector of stouts and bocks, with a fridge of beers to drink fresh. */
// prettier-ignore
export const BRAMS_CELLAR: BeerPlan[] = [
  stock("Hel & Verdoemenis", "Brouwerij De Molen", "Imperial Stout", 10, {
    notes: "Zuinig op zijn.",
    batches: [
      { place: "stash", bought: 8, daysAgo: 800, euros: 3.95, age: 3, bestBeforeIn: 8000, shelf: "Kelderkast", drunk: [340, 250, 40] },
      { place: "fridge", bought: 1, daysAgo: 30, age: 6, note: "Gekregen van de buurman." },
    ],
    tastings: [[40, 4.5, "Espresso, drop en pure chocolade."]],
    groups: [WINTER, SWAPS],
  }),
  stock("Grand Prestige", "Hertog Jan", "Barley Wine", 10, {
    batches: [
      { place: "stash", bought: 6, daysAgo: 1200, ml: 500, euros: 3.79, age: 4, shelf: "Kelderkast", drunk: [310, 22], gifted: [180] },
      { place: "rest", bought: 6, daysAgo: 70, ml: 500, euros: 4.49, age: 1, drinkFromIn: 650 },
    ],
    groups: [WINTER, SWAPS],
  }),
  stock("La Trappe Quadrupel", "Brouwerij De Koningshoeven", "Quadrupel", 10, {
    batches: [{ place: "rest", bought: 3, daysAgo: 150, ml: 750, euros: 6.49, age: 1, bestBeforeIn: 850, drunk: [65] }],
    groups: [WINTER],
  }),
  stock("Mooie Nel", "Jopen", "IPA", 6.5, {
    batches: [{ place: "fridge", bought: 8, daysAgo: 100, euros: 2.59, bestBeforeIn: 12, drunk: [99, 85, 57, 29, 4] }],
    tastings: [[85, 4, "Grapefruit en hars, lekker bitter."]],
  }),
  stock("Zatte", "Brouwerij 't IJ", "Tripel", 8, {
    batches: [{ place: "fridge", bought: 6, daysAgo: 21, euros: 2.29, bestBeforeIn: 300, drunk: [13, 1] }],
  }),
  stock("Skuumkoppe", "Texelse Bierbrouwerij", "Dunkelweizen", 6, {
    batches: [{ place: "fridge", bought: 6, daysAgo: 220, ml: 300, euros: 1.75, bestBeforeIn: -9, drunk: [215, 198, 165, 140, 118] }],
  }),
  stock("Aventinus", "Schneider Weisse", "Weizenbock", 8.2, {
    batches: [{ place: "stash", bought: 5, daysAgo: 290, ml: 500, euros: 2.45, age: 1, bestBeforeIn: 75, drunk: [280, 48] }],
    groups: [WINTER],
  }),
  stock("Bigfoot", "Sierra Nevada", "Barley Wine", 9.6, {
    batches: [{ place: "stash", bought: 4, daysAgo: 640, ml: 355, euros: 4.25, age: 2, drinkFromIn: 20, shelf: "Doos 2" }],
    groups: [SWAPS],
  }),
  wish("Westvleteren 12", "Sint-Sixtusabdij", "Quadrupel", 10.2, { notes: "Anna heeft een krat." }),
  wish("Pliny the Elder", "Russian River", "Double IPA", 8),
  wish("Orval", "Brasserie d'Orval", "Belgian Pale Ale", 6.2),
  done("Aecht Schlenkerla Rauchbier Märzen", "Brauerei Heller", "Rauchbier", 5.1, {
    batches: [{ place: "fridge", bought: 3, daysAgo: 135, ml: 500, euros: 2.8, drunk: [130, 108, 76] }],
    tastings: [[76, 3.5, "Gerookte ham in een glas. Het went."]],
  }),
];
