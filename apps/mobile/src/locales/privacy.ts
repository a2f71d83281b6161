import { bilingual } from "./bilingual";

// A test holds PRIVACY.md to the English text.
export const privacy = bilingual({
  en: {
    title: "Privacy",
    summary: "What is stored and what is sent",
    intro:
      "Kratje has no ads, trackers or analytics. Nobody sees your beers unless you share or trade them.",
    sections: [
      {
        title: "On your phone",
        facts: [
          "Your beers, batches, history, tasting notes and groups, your settings, catalog entries that you looked up, the names and codes of groups that you joined, and unfinished work such as a haul or a trade.",
          "With an account, also your e-mail address, and a sign-in token in the phone's secure storage.",
          "If your phone's own iCloud or Google backup is on, it includes this data, without a usable token. Where that backup is kept is between you and Apple or Google.",
          "The camera only reads codes. Its pictures, and files that you import, never leave the phone. An export goes only where you send it.",
        ],
      },
      {
        title: "Without an account",
        facts: [
          "The app contacts our server only when you ask for a sign-in code or open a public link.",
        ],
      },
      {
        title: "On our server in the EU",
        facts: [
          "Your e-mail address, and a copy of your beers, batches, history, tasting notes and groups. What you delete is marked as deleted and kept, so that it can sync and be undone.",
          "Your catalog contributions, your Caps, your display name, and whether you are on the Wall of Fame.",
          "Your trades, with both accounts and the bottles, for 30 days.",
          "A hash of your sign-in code for 10 minutes, and of each token until you sign out or leave it unused for 180 days. Our mail provider gets your address and the code, to deliver it.",
          "Counts of attempts, under a keyed hash of your e-mail address, account or IP address, for about a day at most.",
          "While you are signed in, barcodes and the name that you type for a new beer are sent to look them up in the catalog. They are not stored for that. Logs hold no address, code or collection data.",
        ],
      },
      {
        title: "What others see",
        facts: [
          "Of a catalog contribution: name, brewery, style, ABV and barcode, but not who made it.",
          "On the Wall of Fame, if you join: your display name and your Caps.",
          "In a trade: the label, barcode, size, year, best-before date and number of the bottles in it.",
          "Of a shared group: its name, and each beer's name, brewery, style, ABV and list. Only if you turn amounts on: sizes, years, counts and prices.",
        ],
      },
      {
        title: "Crash reports",
        facts: [
          "When the app hits an error, it may send Sentry the kind of error, its place in the code, the time, and the versions of the app and the system. A report holds no identifier and nothing that you typed.",
        ],
      },
      {
        title: "Leaving",
        facts: [
          "You can export your collection in Settings at any time.",
          "Deleting your account removes your address, profile, collection and groups from the server at once. Catalog entries and finished trades stay, with no link to you. Server backups hold a copy until they expire. The log keeps the account's random id, so that it is deleted again if a backup is restored.",
        ],
      },
    ],
  },
  nl: {
    title: "Privacy",
    summary: "Wat er wordt bewaard en verstuurd",
    intro:
      "Kratje heeft geen reclame, trackers of analytics. Niemand ziet je bieren, tenzij je ze deelt of ruilt.",
    sections: [
      {
        title: "Op je telefoon",
        facts: [
          "Je bieren, partijen, geschiedenis, proefnotities en groepen, je instellingen, wat je in de catalogus hebt opgezocht, de namen en codes van groepen die met je zijn gedeeld, en wat nog niet af is, zoals gescande flessen of een ruil.",
          "Met een account ook je e-mailadres, en een inlogsleutel in de beveiligde opslag van je telefoon.",
          "Staat de iCloud- of Google-back-up van je telefoon aan, dan gaan deze gegevens daarin mee, zonder bruikbare inlogsleutel. Waar die back-up staat, is iets tussen jou en Apple of Google.",
          "De camera leest alleen codes. De beelden, en bestanden die je importeert, verlaten je telefoon nooit. Een export gaat alleen naar waar jij hem heen stuurt.",
        ],
      },
      {
        title: "Zonder account",
        facts: [
          "De app maakt alleen contact met onze server als je een inlogcode aanvraagt of een openbare link opent.",
        ],
      },
      {
        title: "Op onze server in de EU",
        facts: [
          "Je e-mailadres en een kopie van je bieren, partijen, geschiedenis, proefnotities en groepen. Wat je verwijdert, blijft als verwijderd bewaard, zodat het kan synchroniseren en je het kunt terughalen.",
          "Je bijdragen aan de catalogus, je Caps, je schermnaam en of je op de Wall of Fame staat.",
          "Wat je ruilt, met beide accounts en de flessen, 30 dagen lang.",
          "Een hash van je inlogcode, 10 minuten lang, en van elke inlogsleutel tot je uitlogt of hem 180 dagen niet gebruikt. Onze maildienst krijgt je adres en de code, om die te bezorgen.",
          "Het aantal pogingen, onder een versleutelde hash van je e-mailadres, account of IP-adres, hoogstens ongeveer een dag.",
          "Als je bent ingelogd, worden streepjescodes en de naam die je voor een nieuw bier typt verstuurd om ze in de catalogus op te zoeken. Daarvoor worden ze niet bewaard. In logbestanden staan geen adressen, codes of collectiegegevens.",
        ],
      },
      {
        title: "Wat anderen zien",
        facts: [
          "Van een bijdrage aan de catalogus: naam, brouwerij, stijl, alcohol en streepjescode, maar niet van wie die komt.",
          "Op de Wall of Fame, als je meedoet: je schermnaam en je Caps.",
          "Bij een ruil: het etiket, de streepjescode, de inhoud, het jaar, de houdbaarheid en het aantal van de flessen in die ruil.",
          "Van een gedeelde groep: de naam, en van elk bier de naam, brouwerij, stijl, alcohol en lijst. Alleen als je dat aanzet ook inhoud, jaar, aantallen en prijzen.",
        ],
      },
      {
        title: "Foutmeldingen",
        facts: [
          "Als er in de app iets misgaat, kan die aan Sentry doorgeven wat voor fout het was, waar in de code, wanneer, en welke versie van de app en het systeem je hebt. Er staat geen identificatie in, en niets van wat je hebt getypt.",
        ],
      },
      {
        title: "Stoppen",
        facts: [
          "Je kunt je collectie altijd exporteren in Instellingen.",
          "Als je je account verwijdert, verdwijnen je adres, profiel, collectie en groepen meteen van de server. Bieren in de catalogus en afgeronde ruilen blijven staan, zonder koppeling met jou. In back-ups van de server blijft een kopie staan tot die verlopen. Het logbestand bewaart het willekeurige nummer van je account, zodat het opnieuw wordt verwijderd als er een back-up wordt teruggezet.",
        ],
      },
    ],
  },
});
