import { bilingual } from "./bilingual";

export const tasting = bilingual({
  en: {
    title: "Tasting notes",
    one: "Tasting note",
    add: "Add tasting note",
    note: "How was it?",
    day: "Tasted on",
    deleted: "Tasting note deleted",
    stars_one: "{{count}} star",
    stars_other: "{{count}} stars",
    starAdvice: "Tap a star twice for a half",
    outOfFive: "{{rating, number}} out of 5",
    blank: "Give a rating or write a note.",
    inFuture: "Enter today or an earlier day.",
  },
  nl: {
    title: "Proefnotities",
    one: "Proefnotitie",
    add: "Proefnotitie toevoegen",
    note: "Hoe was het?",
    day: "Geproefd op",
    deleted: "Proefnotitie verwijderd",
    stars_one: "{{count}} ster",
    stars_other: "{{count}} sterren",
    starAdvice: "Tik twee keer voor een halve ster",
    outOfFive: "{{rating, number}} van de 5",
    blank: "Geef sterren of schrijf een notitie.",
    inFuture: "Vul vandaag of een eerdere dag in.",
  },
});
