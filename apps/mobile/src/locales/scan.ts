import { bilingual } from "./bilingual";

export const scan = bilingual({
  en: {
    title: "Scan",
    hint: "Point the camera at the barcode",
    torchOn: "Turn the torch on",
    torchOff: "Turn the torch off",
    typeBarcode: "Or type the barcode",
    lookUp: "Look up",
    denied: "Kratje needs the camera to scan",
    deniedAdvice:
      "It only reads codes: no picture is kept or sent. Allow the camera in Settings, or type the code below.",
    openSettings: "Open Settings",
    settingsFailed: "That didn't work. Open your phone's Settings yourself and look for Kratje.",
    askAgain: "Ask again",
    broken: "The camera won't start",
    brokenAdvice: "Another app may be using it. You can also type the code below.",
  },
  nl: {
    title: "Scannen",
    hint: "Richt de camera op de streepjescode",
    torchOn: "Zaklamp aanzetten",
    torchOff: "Zaklamp uitzetten",
    typeBarcode: "Of typ de cijfers",
    lookUp: "Opzoeken",
    denied: "Kratje heeft de camera nodig om te scannen",
    deniedAdvice:
      "De app leest alleen codes: er wordt geen foto bewaard of verstuurd. Sta de camera toe in Instellingen, of typ de code hieronder.",
    openSettings: "Instellingen openen",
    settingsFailed:
      "Dat is niet gelukt. Open zelf de Instellingen van je telefoon en zoek Kratje op.",
    askAgain: "Vraag het opnieuw",
    broken: "De camera start niet",
    brokenAdvice: "Misschien is een andere app ermee bezig. Je kunt de code ook hieronder typen.",
  },
});
