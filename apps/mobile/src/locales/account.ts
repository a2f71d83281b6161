import { bilingual } from "./bilingual";

export const account = bilingual({
  en: {
    title: "Account",
    needed: "This needs an account",
    benefit:
      "A free account keeps a copy of your collection in the EU, and the same lists on all your devices.",
    signOut: "Sign out",
    signOutQuestion: "Sign out?",
    signOutEffect: "Your collection stays on this phone, and stops syncing.",
    signOutUnpushed_one:
      "{{count, number}} change isn't in your account yet. It stays on this phone until you sign in again.",
    signOutUnpushed_other:
      "{{count, number}} changes aren't in your account yet. They stay on this phone until you sign in again.",
    signedOutNotice: "You are signed out. Your collection is still on this phone.",
    signedOut: "You are signed out, so nothing is syncing. Sign in as {{email}} to go on.",
    delete: "Delete account",
    deleteEffect:
      "This removes your account, your profile and the server's copy of your collection and groups, at once and for good. What you added to the catalog stays, with no link to you.",
    erase: "Erase this phone's collection",
    eraseToo: "Also erase this phone's collection",
    eraseOn: "Nothing will be left. Export first if you want a copy.",
    eraseOff: "Leave this off to go on without an account.",
    typeWord: "Type DELETE to confirm",
    wordMissing: "Type the word DELETE.",
    deleteNow: "Delete my account",
    deleted: "Your account has been deleted.",
  },
  nl: {
    title: "Account",
    needed: "Hiervoor heb je een account nodig",
    benefit:
      "Met een gratis account staat er een kopie van je collectie in de EU, en heb je dezelfde lijsten op al je apparaten.",
    signOut: "Uitloggen",
    signOutQuestion: "Uitloggen?",
    signOutEffect: "Je collectie blijft op deze telefoon staan, maar synchroniseert niet meer.",
    signOutUnpushed_one:
      "{{count, number}} wijziging staat nog niet in je account. Die blijft op deze telefoon tot je weer inlogt.",
    signOutUnpushed_other:
      "{{count, number}} wijzigingen staan nog niet in je account. Ze blijven op deze telefoon tot je weer inlogt.",
    signedOutNotice: "Je bent uitgelogd. Je collectie staat nog op deze telefoon.",
    signedOut:
      "Je bent uitgelogd, dus er wordt niets gesynchroniseerd. Log in als {{email}} om verder te gaan.",
    delete: "Account verwijderen",
    deleteEffect:
      "Hiermee verdwijnen je account, je profiel en de kopie van je collectie en groepen op de server, meteen en voorgoed. Wat je aan de catalogus hebt toegevoegd blijft staan, zonder koppeling met jou.",
    erase: "Collectie op deze telefoon wissen",
    eraseToo: "Wis ook de collectie op deze telefoon",
    eraseOn: "Er blijft niets over. Exporteer eerst als je een kopie wilt.",
    eraseOff: "Laat dit uit om zonder account verder te gaan.",
    typeWord: "Typ hier DELETE",
    wordMissing: "Typ het woord DELETE.",
    deleteNow: "Verwijder mijn account",
    deleted: "Je account is verwijderd.",
  },
});
