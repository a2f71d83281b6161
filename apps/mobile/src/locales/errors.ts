import type { ErrorCode } from "@kratje/schemas";
import { bilingual } from "./bilingual";

export const errors = bilingual<Record<ErrorCode, string>>({
  en: {
    database_too_new:
      "It was saved by a newer version of Kratje. Nothing has been erased: update the app to open it.",
    not_enough_bottles: "There aren't that many bottles left.",
    not_found: "That no longer exists.",
    too_many_beers: "A collection holds at most 50,000 beers.",
    too_many_bottles: "A batch holds at most 9,999 bottles.",
  },
  nl: {
    database_too_new:
      "Ze is opgeslagen met een nieuwere versie van Kratje. Er is niets gewist: werk de app bij om verder te gaan.",
    not_enough_bottles: "Zoveel flessen zijn er niet meer.",
    not_found: "Dat bestaat niet meer.",
    too_many_beers: "In een collectie passen hoogstens 50.000 bieren.",
    too_many_bottles: "In een partij passen hoogstens 9.999 flessen.",
  },
});
