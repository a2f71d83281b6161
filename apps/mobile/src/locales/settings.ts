import { bilingual } from "./bilingual";

export const more = bilingual({
  en: { title: "More", settings: "Account, sync, language, theme and export" },
  nl: { title: "Meer", settings: "Account, synchronisatie, taal, thema en export" },
});

export const settings = bilingual({
  en: {
    title: "Settings",
    language: "Language",
    theme: "Theme",
    themes: { system: "System", light: "Light", dark: "Dark" },
    collection: "Your collection",
    json: "Export as JSON",
    jsonUse: "A complete copy, to keep as a backup",
    csv: "Export as CSV",
    csvUse: "To open in a spreadsheet",
    exportFailed: "The export couldn't be made. Check that your phone has free storage.",
    about: "About Kratje",
    version: "Version {{version}}",
    promise: "Free, without ads, trackers or analytics",
  },
  nl: {
    title: "Instellingen",
    language: "Taal",
    theme: "Thema",
    themes: { system: "Systeem", light: "Licht", dark: "Donker" },
    collection: "Je collectie",
    json: "Exporteren als JSON",
    jsonUse: "Een volledige kopie, om als back-up te bewaren",
    csv: "Exporteren als CSV",
    csvUse: "Om in een spreadsheet te openen",
    exportFailed: "Exporteren is niet gelukt. Kijk of je telefoon nog ruimte heeft.",
    about: "Over Kratje",
    version: "Versie {{version}}",
    promise: "Gratis, zonder reclame, trackers of analytics",
  },
});
