import { bilingual } from "./bilingual";

export const groups = bilingual({
  en: {
    title: "Groups",
    name: "Group name",
    new: "New group",
    createFirst: "Create a group",
    rename: "Rename group",
    delete: "Delete group",
    beersStay: "Its beers stay on your lists.",
    none: "No groups yet",
    noneAdvice:
      "A group gathers beers from any list: a vertical, a tasting night, bottles to trade.",
    empty: "This group is empty",
    emptyAdvice: "Pick beers from any of your lists.",
    addTo: "Add to group",
    added: "Added to {{name}}",
    addBeers: "Add beers",
    remove: "Remove {{name}} from this group",
    removed: "{{name}} removed from this group",
  },
  nl: {
    title: "Groepen",
    name: "Naam van de groep",
    new: "Nieuwe groep",
    createFirst: "Maak een groep",
    rename: "Naam wijzigen",
    delete: "Groep verwijderen",
    beersStay: "De bieren blijven op je lijsten staan.",
    none: "Nog geen groepen",
    noneAdvice:
      "In een groep zet je bieren uit al je lijsten bij elkaar: een reeks jaargangen, een proefavond, flessen om te ruilen.",
    empty: "Deze groep is leeg",
    emptyAdvice: "Kies bieren uit al je lijsten.",
    addTo: "Aan groep toevoegen",
    added: "Toegevoegd aan {{name}}",
    addBeers: "Bieren toevoegen",
    remove: "{{name}} uit deze groep halen",
    removed: "{{name}} uit deze groep gehaald",
  },
});
