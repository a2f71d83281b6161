import { bilingual } from "./bilingual";

export const sharing = bilingual({
  en: {
    title: "Share options",
    invitation:
      "Show a group to friends with an invite code or a public link. The rest of your collection stays private.",
    effect:
      "People you let in see the beers in {{name}} and which list each is on. They never see your notes, your places or who you are.",
    invite: {
      title: "Invite code",
      who: "Friends with an account enter it under Groups, Join group.",
      make: "Make an invite code",
      revokeQuestion: "Revoke this invite code?",
    },
    link: {
      title: "Public link",
      who: "Anyone with the link can open it in a browser.",
      make: "Make a public link",
      revokeQuestion: "Revoke this link?",
    },
    inviteMessage: "See {{name}} in Kratje with invite code {{code}}, or open {{link}}",
    share: "Share",
    shared: "Shared",
    copy: "Copy",
    copied: "Copied",
    revoke: "Revoke",
    revokeEffect: "It stops working at once, for everyone. You can make a new one later.",
    deleteQuestion: "Delete this shared group?",
    deleteAnyway: "Delete anyway",
    stillOpen:
      "Its invite code and link couldn't be revoked. If you delete the group now, they keep working until this phone syncs again.",
    endsWithGroup: "Its invite code and link stop working.",
    amounts: "Show counts and prices",
    amountsEffect: "Also shows sizes and years.",
    failed: "That didn't work. Try again.",
  },
  nl: {
    title: "Groep delen",
    invitation:
      "Laat vrienden een groep zien met een uitnodigingscode of een openbare link. De rest van je collectie blijft privé.",
    effect:
      "Wie je toelaat, ziet de bieren in {{name}} en op welke lijst ze staan. Je notities, je plekken en wie je bent zien ze nooit.",
    invite: {
      title: "Uitnodigingscode",
      who: "Vrienden met een account vullen hem in bij Groepen, Code invoeren.",
      make: "Maak een code",
      revokeQuestion: "Deze code intrekken?",
    },
    link: {
      title: "Openbare link",
      who: "Iedereen met de link kan hem in een browser openen.",
      make: "Maak een openbare link",
      revokeQuestion: "Deze link intrekken?",
    },
    inviteMessage: "Bekijk {{name}} in Kratje met uitnodigingscode {{code}}, of open {{link}}",
    share: "Delen",
    shared: "Gedeeld",
    copy: "Kopiëren",
    copied: "Gekopieerd",
    revoke: "Intrekken",
    revokeEffect: "Niemand kan hem dan nog gebruiken. Je kunt later een nieuwe maken.",
    deleteQuestion: "Deze gedeelde groep verwijderen?",
    deleteAnyway: "Toch verwijderen",
    stillOpen:
      "De uitnodigingscode en de link konden niet worden ingetrokken. Verwijder je de groep nu, dan blijven ze werken tot deze telefoon weer synchroniseert.",
    endsWithGroup: "De uitnodigingscode en de link werken dan niet meer.",
    amounts: "Aantallen en prijzen tonen",
    amountsEffect: "Toont ook inhoud en jaar.",
    failed: "Dat is niet gelukt. Probeer het opnieuw.",
  },
});

export const joining = bilingual({
  en: {
    title: "Join group",
    how: "Enter a friend's invite code to see their group. They can't see you or your beers.",
    sharedGroup: "Shared group",
    sharedWithYou: "Shared with you",
    readOnly: "Read-only",
    wished: "{{count, number}} on your Wish list",
    leave: "Leave group",
    left: "You left {{name}}",
    closed: "This code or link doesn't work",
    closedAdvice: "It may be mistyped, or its owner has revoked it.",
    anotherCode: "Enter another code",
  },
  nl: {
    title: "Code invoeren",
    how: "Met een uitnodigingscode bekijk je een groep van iemand anders. Die ziet jou en je bieren niet.",
    sharedGroup: "Gedeelde groep",
    sharedWithYou: "Met jou gedeeld",
    readOnly: "Alleen bekijken",
    wished: "{{count, number}} bij je Wensen",
    leave: "Groep verlaten",
    left: "Je hebt {{name}} verlaten",
    closed: "Deze code of link werkt niet",
    closedAdvice: "Misschien zit er een typfout in, of heeft de eigenaar hem ingetrokken.",
    anotherCode: "Andere code invoeren",
  },
});
