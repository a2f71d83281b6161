import type { ProfileChange } from "@kratje/schemas";
import { ANNAS_CELLAR, TRAPPISTS } from "./anna";
import { BRAMS_CELLAR } from "./bram";
import { contributed, type DemoContribution } from "./catalog";
import type { BeerPlan } from "./cellar-plan";

export interface DemoAccount {
  email: string;
  plans: BeerPlan[];
  profile: ProfileChange;
  contributions: DemoContribution[];
  /** The name of a group that gets an invite code and a public link. */
  shares?: string;
}

/** The barcodes are those of real bottles, so that one from the fridge can be scanned. */
// prettier-ignore
export const DEMO_ACCOUNTS: DemoAccount[] = [
  {
    email: "anna@kratje.test",
    plans: ANNAS_CELLAR,
    shares: TRAPPISTS,
    profile: { display_name: "Anna", on_wall: true },
    contributions: [
      contributed(200, "5411681014005", "Duvel", "Duvel Moortgat", "Belgian Strong Golden Ale", 8.5),
      contributed(120, "5412858000104", "Rochefort 10", "Brasserie de Rochefort", "Quadrupel", 11.3),
      contributed(12, "5412858000081", "Rochefort 8", "Brasserie de Rochefort", "Belgian Strong Dark Ale", 9.2),
    ],
  },
  {
    email: "bram@kratje.test",
    plans: BRAMS_CELLAR,
    // Joining the Wall is left to try.
    profile: {},
    contributions: [
      contributed(45, "5410228142089", "Leffe Blond", "Abbaye de Leffe", "Belgian Blond", 6.6),
    ],
  },
  {
    email: "cleo@kratje.test",
    plans: [],
    profile: { display_name: "Hopkoningin", on_wall: true },
    contributions: [
      contributed(300, "5410908000036", "Chimay Bleue", "Bières de Chimay", "Belgian Strong Dark Ale", 9),
      contributed(150, "5412343201337", "Westmalle Tripel", "Brouwerij Westmalle", "Tripel", 9.5),
      contributed(60, "5410769100081", "La Chouffe", "Brasserie d'Achouffe", "Belgian Strong Golden Ale", 8),
    ],
  },
  {
    email: "daan@kratje.test",
    plans: [],
    profile: { display_name: "Daan uit Gent", on_wall: true },
    contributions: [
      contributed(90, "5412186000098", "Delirium Tremens", "Brouwerij Huyghe", "Belgian Strong Golden Ale", 8.5),
    ],
  },
];
