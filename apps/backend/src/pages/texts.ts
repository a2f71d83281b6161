import type { Language, ListName } from "@kratje/schemas";

export type Noun = [one: string, several: string];
export type Notice = [title: string, advice: string];

export interface PageTexts {
  languageName: string;
  sharedGroup: string;
  openInApp: string;
  about: string;
  perBottle: string;
  lists: Record<ListName, string>;
  beers: Noun;
  bottles: Noun;
  empty: Notice;
  gone: Notice;
  tooLarge: Notice;
  limited: Notice;
  failed: Notice;
}

export const TEXTS: Record<Language, PageTexts> = {
  en: {
    languageName: "English",
    sharedGroup: "Shared group",
    openInApp: "Open in the app",
    about: "Kratje keeps track of your beer. No ads, no trackers.",
    perBottle: "each",
    lists: { stock: "Stock", wish: "Wish", done: "Done" },
    beers: ["beer", "beers"],
    bottles: ["bottle", "bottles"],
    empty: ["No beers in this group yet", "They appear here as soon as its owner adds them."],
    gone: [
      "This link doesn’t work",
      "It may have been revoked, or copied only in part. Ask whoever sent it for a new one.",
    ],
    tooLarge: ["This group is too large to show", "Ask its owner to share it in smaller groups."],
    limited: ["Too many tries", "Many wrong links came from your network. Try again in an hour."],
    failed: ["Something went wrong", "The group can’t be shown right now. Try again in a moment."],
  },
  nl: {
    languageName: "Nederlands",
    sharedGroup: "Gedeelde groep",
    openInApp: "Open in de app",
    about: "Kratje houdt je bier bij. Zonder advertenties of trackers.",
    perBottle: "per fles",
    lists: { stock: "Voorraad", wish: "Wensen", done: "Gehad" },
    beers: ["bier", "bieren"],
    bottles: ["fles", "flessen"],
    empty: ["Nog geen bier in deze groep", "Het verschijnt hier zodra de eigenaar iets toevoegt."],
    gone: [
      "Deze link werkt niet",
      "Hij is ingetrokken, of niet helemaal gekopieerd. Vraag de afzender om een nieuwe.",
    ],
    tooLarge: [
      "Deze groep is te groot om te tonen",
      "Vraag de eigenaar om hem in kleinere groepen te delen.",
    ],
    limited: [
      "Te veel pogingen",
      "Er kwamen veel verkeerde links van je netwerk. Probeer het over een uur opnieuw.",
    ],
    failed: ["Er ging iets mis", "De groep is nu niet te zien. Probeer het zo opnieuw."],
  },
};
