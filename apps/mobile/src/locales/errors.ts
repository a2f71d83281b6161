import type { ErrorCode } from "@kratje/schemas";
import { bilingual } from "./bilingual";

export const errors = bilingual<Record<ErrorCode, string>>({
  en: {
    invalid_request: "The server didn't understand that. Updating the app may help.",
    not_found: "That no longer exists.",
    server_error: "The server has a problem. Try again in a while.",
    signed_out: "You have been signed out. Sign in again to go on.",
    too_large: "That is too much to send at once.",
    too_many_requests: "Too many tries. Wait a while, then try again.",

    mail_failed: "The e-mail couldn't be sent. Check the address, or try again in a while.",
    no_account: "There is no account for this address.",
    wrong_code: "That code is wrong or has expired. Check it, or ask for a new one.",

    collection_full: "The server keeps at most 250 MB of a collection, and yours has reached that.",
    group_too_large: "A shared group can show at most 15 MB, and this one holds more.",
    invalid_record: "The server found a value that it can't accept.",
    not_enough_bottles: "There aren't that many bottles left.",
    stamp_in_future: "This change is dated in the future. Check your phone's clock.",
    too_many_batches: "A beer holds at most 5,000 batches, deleted ones included.",
    too_many_beers: "A collection holds at most 50,000 beers.",
    too_many_bottles: "A batch holds at most 9,999 bottles.",
    too_many_records: "At most 2,000 changes can be sent at once.",

    catalog_conflict: "Someone else changed this catalog entry first.",
    name_taken: "Someone already has that name.",
    too_many_contributions: "You can add at most 500 catalog entries a day.",

    own_trade: "This is your own code. Show it to the other person.",
    stock_short: "One of you no longer has those bottles. Nothing has moved.",
    trade_closed: "This trade has already ended.",
    trade_expired: "Trade expired",
    trade_not_accepted: "The other side hasn't accepted yet.",
    trade_taken: "Someone else has already accepted this trade.",
    batch_not_synced: "A change to these bottles hasn't reached the server. See Sync in Settings.",

    cannot_undo_deleted: "This batch has been deleted. Undo that first, in History.",
    cannot_undo_move:
      "These bottles have been taken out, moved or counted since. Undo that first, or move them back.",
    cannot_undo_trade: "A trade can't be undone.",
    same_spot: "They are there already. Choose another place or shelf.",
    database_too_new:
      "It was saved by a newer version of Kratje. Nothing has been erased: update the app to open it.",
    unreachable: "Needs a connection. The server couldn't be reached.",
  },
  nl: {
    invalid_request: "De server begreep dat niet. Misschien helpt het om de app bij te werken.",
    not_found: "Dat bestaat niet meer.",
    server_error: "De server heeft een storing. Probeer het straks opnieuw.",
    signed_out: "Je bent uitgelogd. Log opnieuw in om verder te gaan.",
    too_large: "Dat is te veel om in één keer te versturen.",
    too_many_requests: "Te vaak geprobeerd. Wacht een tijdje en probeer het dan opnieuw.",

    mail_failed:
      "De e-mail kon niet worden verstuurd. Kijk het adres na, of probeer het straks opnieuw.",
    no_account: "Er is geen account met dit adres.",
    wrong_code: "Die code klopt niet of is verlopen. Kijk hem na, of vraag een nieuwe aan.",

    collection_full: "De server bewaart hoogstens 250 MB per collectie, en die van jou zit vol.",
    group_too_large: "Een gedeelde groep kan hoogstens 15 MB tonen, en deze is groter.",
    invalid_record: "De server vond een waarde die niet is toegestaan.",
    not_enough_bottles: "Zoveel flessen zijn er niet meer.",
    stamp_in_future: "Deze wijziging ligt in de toekomst. Kijk de klok van je telefoon na.",
    too_many_batches: "Een bier heeft hoogstens 5.000 partijen, de verwijderde meegeteld.",
    too_many_beers: "In een collectie passen hoogstens 50.000 bieren.",
    too_many_bottles: "In een partij passen hoogstens 9.999 flessen.",
    too_many_records: "Er kunnen hoogstens 2.000 wijzigingen tegelijk worden verstuurd.",

    catalog_conflict: "Iemand anders heeft dit bier net in de catalogus gewijzigd.",
    name_taken: "Die naam is al in gebruik.",
    too_many_contributions: "Je kunt hoogstens 500 bieren per dag aan de catalogus bijdragen.",

    own_trade: "Dit is je eigen code. Laat hem aan de ander zien.",
    stock_short: "Een van jullie heeft die flessen niet meer. Er is niets geruild.",
    trade_closed: "Deze ruil is al afgelopen.",
    trade_expired: "Ruil verlopen",
    trade_not_accepted: "De ander heeft nog niet geaccepteerd.",
    trade_taken: "Iemand anders heeft deze ruil al geaccepteerd.",
    batch_not_synced:
      "Een wijziging aan deze flessen heeft de server niet bereikt. Kijk bij Synchronisatie in Instellingen.",

    cannot_undo_deleted: "Deze partij is verwijderd. Maak dat eerst ongedaan, in Geschiedenis.",
    cannot_undo_move:
      "Deze flessen zijn daarna gepakt, verplaatst of geteld. Maak dat eerst ongedaan, of verplaats ze terug.",
    cannot_undo_trade: "Een ruil kun je niet ongedaan maken.",
    same_spot: "Daar staan ze al. Kies een andere plek of plank.",
    database_too_new:
      "Die is opgeslagen met een nieuwere versie van Kratje. Er is niets gewist: werk de app bij om verder te gaan.",
    unreachable: "Verbinding nodig. De server is niet bereikbaar.",
  },
});
