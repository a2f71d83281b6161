import { bilingual } from "./bilingual";

export const common = bilingual({
  en: {
    back: "Back",
    close: "Close",
    cancel: "Cancel",
    save: "Save",
    edit: "Edit",
    delete: "Delete",
    undo: "Undo",
    retry: "Retry",
    finished: "OK",
    loading: "Loading",
    moreActions: "More actions",
    seeAll: "See all {{count, number}}",
    deleted: "{{name}} deleted",
    beers_one: "{{count, number}} beer",
    beers_other: "{{count, number}} beers",
    bottles_one: "{{count, number}} bottle",
    bottles_other: "{{count, number}} bottles",
    someBottles: "{{some, number}} of {{all, number}} bottles",
    notSaved: "That wasn't saved. Check that your phone has free storage, then try again.",
    notRead: "This couldn't be read",
    missing: "This isn't here",
    missingAdvice: "It may have been deleted, or the link is wrong.",
    toLists: "Go to your lists",
  },
  nl: {
    back: "Terug",
    close: "Sluiten",
    cancel: "Annuleren",
    save: "Opslaan",
    edit: "Bewerken",
    delete: "Verwijderen",
    undo: "Ongedaan maken",
    retry: "Opnieuw proberen",
    finished: "Klaar",
    loading: "Laden",
    moreActions: "Meer acties",
    seeAll: "Bekijk alle {{count, number}}",
    deleted: "{{name}} verwijderd",
    beers_one: "{{count, number}} bier",
    beers_other: "{{count, number}} bieren",
    bottles_one: "{{count, number}} fles",
    bottles_other: "{{count, number}} flessen",
    someBottles: "{{some, number}} van de {{all, number}} flessen",
    notSaved:
      "Opslaan is niet gelukt. Kijk of je telefoon nog ruimte heeft en probeer het opnieuw.",
    notRead: "Dit kon niet worden gelezen",
    missing: "Hier staat niets",
    missingAdvice: "Misschien is het verwijderd, of klopt de link niet.",
    toLists: "Naar je lijsten",
  },
});

export const startup = bilingual({
  en: {
    wontOpen: "Your collection won't open",
    wontOpenAdvice:
      "Nothing has been erased. Free up some storage or restart your phone, then try again. Don't uninstall the app: that would erase what it holds.",
    crashed: "Something went wrong",
    crashedAdvice: "Everything that you saved is still there.",
  },
  nl: {
    wontOpen: "Je collectie gaat niet open",
    wontOpenAdvice:
      "Er is niets gewist. Maak wat ruimte vrij of herstart je telefoon en probeer het opnieuw. Verwijder de app niet: dan ben je kwijt wat erin staat.",
    crashed: "Er ging iets mis",
    crashedAdvice: "Alles wat je hebt opgeslagen is er nog.",
  },
});
