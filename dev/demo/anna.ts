import { type BeerPlan, done, stock, wish } from "./cellar-plan";

export const TRAPPISTS = "Trappists";
const LAMBICS = "Lambic shelf";
const TASTING = "Birthday tasting";

/** A patient collector of Belgian beers that keep. */
// prettier-ignore
export const ANNAS_CELLAR: BeerPlan[] = [
  stock("Orval", "Brasserie d'Orval", "Belgian Pale Ale", 6.2, {
    notes: "Buy a few every year, and open a young one beside an old one.",
    batches: [
      { place: "fridge", bought: 6, daysAgo: 45, euros: 2.85, age: 1, bestBeforeIn: 1600, drunk: [38, 16, 2] },
      { place: "stash", bought: 12, daysAgo: 900, euros: 2.4, age: 3, bestBeforeIn: 800, shelf: "Crate 1", drunk: [300, 210, 95], gifted: [150] },
      { place: "rest", bought: 2, daysAgo: 1700, euros: 2.15, age: 5, bestBeforeIn: 24, shelf: "Top shelf" },
    ],
    tastings: [[95, 4.5, "Three years on: leather, dried orange, bone dry."], [16, 4, "Young and floral, with a sharp hop bite."]],
    groups: [TRAPPISTS, TASTING],
  }),
  stock("Rochefort 10", "Brasserie de Rochefort", "Quadrupel", 11.3, {
    batches: [{ place: "stash", bought: 12, daysAgo: 420, euros: 3.45, age: 2, bestBeforeIn: 1350, shelf: "Crate 1", drunk: [330, 270, 62, 20, 9] }],
    tastings: [[20, 5, "Fig, port and cocoa. The heat has gone."]],
    groups: [TRAPPISTS],
  }),
  stock("Westvleteren 12", "Sint-Sixtusabdij", "Quadrupel", 10.2, {
    batches: [{ place: "stash", bought: 24, daysAgo: 560, euros: 2.1, age: 2, bestBeforeIn: 520, shelf: "Crate 2", note: "Collected at the abbey gate.", drunk: [540, 345, 240, 181, 120, 33], gifted: [500, 500, 75] }],
    tastings: [[33, 4.5, "Raisin bread and toffee, very soft."]],
    groups: [TRAPPISTS, TASTING],
  }),
  stock("Westmalle Tripel", "Brouwerij Westmalle", "Tripel", 9.5, {
    batches: [{ place: "fridge", bought: 6, daysAgo: 28, euros: 1.89, bestBeforeIn: 610, drunk: [27, 6] }],
    groups: [TRAPPISTS],
  }),
  stock("Chimay Grande Réserve", "Bières de Chimay", "Belgian Strong Dark Ale", 9, {
    batches: [{ place: "rest", bought: 1, daysAgo: 380, ml: 1500, euros: 21.5, age: 2, drinkFromIn: 700, note: "For a round birthday." }],
    groups: [TRAPPISTS],
  }),
  stock("Oude Geuze", "Brouwerij 3 Fonteinen", "Gueuze", 6, {
    batches: [
      { place: "stash", bought: 6, daysAgo: 1100, ml: 750, euros: 12.5, age: 4, bestBeforeIn: 6000, shelf: "Rack A", drunk: [290, 130] },
      { place: "fridge", bought: 2, daysAgo: 60, ml: 375, euros: 7.25, age: 1, drunk: [12] },
    ],
    tastings: [[130, 4.5, "Grapefruit peel, hay and wet stone."]],
    groups: [LAMBICS, TASTING],
  }),
  stock("Kriek 100% Lambic Bio", "Brasserie Cantillon", "Kriek", 5.5, {
    batches: [{ place: "stash", bought: 3, daysAgo: 200, ml: 750, euros: 9.5, age: 1, shelf: "Rack A", drunk: [160] }],
    groups: [LAMBICS],
  }),
  stock("Geuze Mariage Parfait", "Brouwerij Boon", "Gueuze", 8, {
    batches: [{ place: "stash", bought: 6, daysAgo: 310, ml: 375, euros: 4.6, age: 5, bestBeforeIn: 6500, drinkFromIn: -10, shelf: "Rack B", drunk: [225] }],
    groups: [LAMBICS],
  }),
  stock("Stille Nacht", "De Dolle Brouwers", "Christmas Ale", 12, {
    batches: [
      { place: "rest", bought: 4, daysAgo: 350, euros: 4.5, age: 1, drinkFromIn: 1100 },
      { place: "stash", bought: 4, daysAgo: 1450, euros: 3.6, age: 4, shelf: "Crate 3", drunk: [360, 14] },
    ],
  }),
  stock("Saison Dupont", "Brasserie Dupont", "Saison", 6.5, {
    batches: [{ place: "fridge", bought: 3, daysAgo: 110, ml: 750, euros: 4.95, bestBeforeIn: 55, drunk: [104, 48] }],
  }),
  stock("Pannepot", "De Struise Brouwers", "Belgian Strong Dark Ale", 10, {
    batches: [{ place: "rest", bought: 4, daysAgo: 18, euros: 4.2, age: 2, bestBeforeIn: 1200 }],
  }),
  wish("Fou' Foune", "Brasserie Cantillon", "Fruit Lambic", 5.5, { notes: "Ask at the brewery after the apricot harvest.", groups: [LAMBICS] }),
  wish("Oude Quetsche à l'Ancienne", "Gueuzerie Tilquin", "Fruit Lambic", 6.4),
  wish("Tynt Meadow", "Mount Saint Bernard Abbey", "English Strong Ale", 7.4, { groups: [TRAPPISTS] }),
  wish("Zundert 10", "Trappistenbrouwerij De Kievit", "Quadrupel", 10),
  done("Rodenbach Grand Cru", "Brouwerij Rodenbach", "Flanders Red Ale", 6, {
    batches: [{ place: "fridge", bought: 4, daysAgo: 205, euros: 2.05, drunk: [200, 190, 170, 142] }],
    tastings: [[142, 4, "Sour cherry and balsamic. Good with shrimp."]],
  }),
  done("Taras Boulba", "Brasserie de la Senne", "Belgian Pale Ale", 4.5, {
    batches: [{ place: "fridge", bought: 4, daysAgo: 90, euros: 2.3, drunk: [88, 81, 70, 55] }],
  }),
];
