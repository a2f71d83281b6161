import { bilingual } from "./bilingual";

export const takeOut = bilingual({
  en: {
    title: "Take out",
    ofBeer: "Take out {{name}}",
    occasion: "Reason, rating, note",
    reasons: { drunk: "Drunk", gifted: "Gifted", poured_out: "Poured out" },
    confirm_one: "Take out {{count, number}} bottle",
    confirm_other: "Take out {{count, number}} bottles",
    done_one: "{{count, number}} bottle taken out",
    done_other: "{{count, number}} bottles taken out",
  },
  nl: {
    title: "Pakken",
    ofBeer: "{{name}} pakken",
    occasion: "Reden, sterren, notitie",
    reasons: { drunk: "Gedronken", gifted: "Weggegeven", poured_out: "Weggegoten" },
    confirm_one: "Pak {{count, number}} fles",
    confirm_other: "Pak {{count, number}} flessen",
    done_one: "{{count, number}} fles gepakt",
    done_other: "{{count, number}} flessen gepakt",
  },
});

export const addBottles = bilingual({
  en: {
    title: "Add bottles",
    confirm_one: "Add {{count, number}} bottle",
    confirm_other: "Add {{count, number}} bottles",
    done_one: "{{count, number}} bottle added",
    done_other: "{{count, number}} bottles added",
  },
  nl: {
    title: "Flessen erbij",
    confirm_one: "Voeg {{count, number}} fles toe",
    confirm_other: "Voeg {{count, number}} flessen toe",
    done_one: "{{count, number}} fles toegevoegd",
    done_other: "{{count, number}} flessen toegevoegd",
  },
});
