import { bilingual } from "./bilingual";

export const rowProblems = bilingual({
  en: {
    unreadable: "{{field}} “{{text}}” can't be read.",
    too_low: "{{field}} “{{text}}” is under {{limit}}.",
    too_high: "{{field}} “{{text}}” is over {{limit}}.",
    too_long: "{{field}} is cut off at {{limit}} characters.",
    garbled:
      "{{field}} “{{text}}” has damaged letters. Save the file as CSV UTF-8 or .xlsx to keep them.",
    rounded_barcode: "Barcode “{{text}}” lost digits when a spreadsheet rounded it.",
    wrong_barcode: "“{{text}}” is not a valid barcode.",
    disagrees:
      "{{field}} “{{text}}” differs from an earlier row of this beer, so “{{kept}}” is kept.",
    no_unit:
      "Size “{{text}}” has no unit. It is read as {{size, number}} ml, here and further down.",
    abv_fraction:
      "ABV “{{text}}” looks like a fraction. It is multiplied by 100, as are those further down.",
    rating_scale:
      "The ratings look like marks out of {{scale}}, and are converted to a scale of 5.",
    day_order:
      "{{field}} “{{text}}” could start with the day or the month. This column is read with the day first.",
    no_name: "This row has no beer name, and is skipped.",
    no_count: "This row has no count, so it adds one bottle.",
    extra_cells:
      "This row has more cells than there are headings. Its values may be in the wrong columns.",
    beer_gone: "This row is about a beer that is no longer on a list, and is skipped.",
    take_outs:
      "Take-outs, like this row, are already in the counts. To get their history too, restore the JSON export.",
    outcomes: {
      left_empty: "It is left empty.",
      choice_used: "The default is used instead.",
      no_batch: "The beer is kept, without these bottles.",
    },
    amount: "{{value, number}}{{suffix}}",
  },
  nl: {
    unreadable: "{{field}} ‘{{text}}’ is niet te lezen.",
    too_low: "{{field}} ‘{{text}}’ ligt onder {{limit}}.",
    too_high: "{{field}} ‘{{text}}’ ligt boven {{limit}}.",
    too_long: "Het veld {{field}} wordt na {{limit}} tekens afgekapt.",
    garbled:
      "{{field}} ‘{{text}}’ bevat verminkte letters. Sla het bestand op als CSV UTF-8 of .xlsx om ze te behouden.",
    rounded_barcode:
      "Streepjescode ‘{{text}}’ is door een spreadsheet afgerond en mist daardoor cijfers.",
    wrong_barcode: "‘{{text}}’ is geen geldige streepjescode.",
    disagrees:
      "{{field}} ‘{{text}}’ wijkt af van een eerdere rij van dit bier. Het blijft ‘{{kept}}’.",
    no_unit:
      "Bij inhoud ‘{{text}}’ staat geen eenheid. Hier en verderop wordt dat {{size, number}} ml.",
    abv_fraction:
      "Alcohol ‘{{text}}’ lijkt een breuk. Hier en verderop wordt die met 100 vermenigvuldigd.",
    rating_scale:
      "De waarderingen lijken tot {{scale}} te lopen en worden omgerekend naar een schaal van 5.",
    day_order:
      "{{field}} ‘{{text}}’ kan met de dag of de maand beginnen. In deze kolom wordt de dag eerst gelezen.",
    no_name: "Deze rij heeft geen biernaam en wordt overgeslagen.",
    no_count: "In deze rij staat geen aantal, dus komt er één fles bij.",
    extra_cells:
      "Deze rij heeft meer cellen dan er koppen zijn. Misschien staan de waarden in de verkeerde kolom.",
    beer_gone:
      "Deze rij gaat over een bier dat niet meer op een lijst staat en wordt overgeslagen.",
    take_outs:
      "Gepakte flessen, zoals in deze rij, zijn al van de aantallen af. Zet de JSON-export terug als je ook de geschiedenis wilt.",
    outcomes: {
      left_empty: "Het veld blijft leeg.",
      choice_used: "Hier geldt de standaardkeuze.",
      no_batch: "Het bier komt erin, zonder deze flessen.",
    },
    amount: "{{value, number}}{{suffix}}",
  },
});

export const fileFaults = bilingual({
  en: {
    not_a_table: {
      title: "This file isn't a table",
      advice: "Save your list as Excel (.xlsx) or CSV, and choose that file.",
    },
    empty: {
      title: "There are no beers in this file",
      advice: "Check that it is the right file, and that it has a row for each beer.",
    },
    damaged: {
      title: "This file is damaged",
      advice: "It may not have been downloaded in full. Save or export it again.",
    },
    open_quote: {
      title: "Row {{row}} has a stray quotation mark",
      advice: "It hides where the rows end. Remove it, or save the list again from a spreadsheet.",
    },
    old_excel: {
      title: "This is an old .xls file, or it has a password",
      advice: "Open it in your spreadsheet, and save it as .xlsx or CSV without a password.",
    },
    newer_export: {
      title: "This export is from a newer version",
      advice: "Update Kratje, then choose the file again.",
    },
    too_large: {
      title: "This file is too large",
      advice:
        "The limit is {{megabytes}} MB, also once it is unpacked. Save only the sheet with your beers as CSV, or split it.",
    },
    too_many_beers: {
      title: "That would be too many beers",
      advice:
        "A collection holds at most {{beers, number}}. Leave some out of the file, or delete some here first.",
    },
    no_name_column: {
      title: "No column of beer names was found",
      advice: "Choose it under Columns, or give it the heading “Name” in the file.",
    },
  },
  nl: {
    not_a_table: {
      title: "Dit bestand is geen tabel",
      advice: "Sla je lijst op als Excel (.xlsx) of CSV en kies dat bestand.",
    },
    empty: {
      title: "In dit bestand staan geen bieren",
      advice: "Kijk of het het goede bestand is en of elk bier een eigen rij heeft.",
    },
    damaged: {
      title: "Dit bestand is beschadigd",
      advice:
        "Misschien is het niet helemaal gedownload. Sla het opnieuw op of exporteer het nog eens.",
    },
    open_quote: {
      title: "In rij {{row}} staat een los aanhalingsteken",
      advice:
        "Daardoor is niet te zien waar de rijen ophouden. Haal het weg of sla de lijst opnieuw op vanuit een spreadsheet.",
    },
    old_excel: {
      title: "Dit is een oud .xls-bestand, of er zit een wachtwoord op",
      advice: "Open het in je spreadsheet en sla het zonder wachtwoord op als .xlsx of CSV.",
    },
    newer_export: {
      title: "Deze export komt uit een nieuwere versie",
      advice: "Werk Kratje bij en kies het bestand opnieuw.",
    },
    too_large: {
      title: "Dit bestand is te groot",
      advice:
        "De grens is {{megabytes}} MB, ook na het uitpakken. Sla alleen het werkblad met je bieren op als CSV, of splits het.",
    },
    too_many_beers: {
      title: "Dat worden te veel bieren",
      advice:
        "In een collectie passen er hoogstens {{beers, number}}. Laat er wat weg uit het bestand of verwijder er hier eerst een paar.",
    },
    no_name_column: {
      title: "Geen kolom met biernamen gevonden",
      advice: "Wijs die aan bij Kolommen, of zet er in het bestand ‘Naam’ boven.",
    },
  },
});
