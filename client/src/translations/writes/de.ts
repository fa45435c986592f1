import type { Translated } from "../defineTexts";
import type { en } from "./en";

export const de: Translated<typeof en> = {
  sending: "Wird gesendet …",
  unconfirmed: "Noch nicht bestätigt",
  checking: "Die App fragt weiter nach, ob es gespeichert wurde. Du musst es nicht neu senden.",
  checkingThis: "Noch nicht bestätigt: {{about}}",
  checkingSome_one: "{{count}} Änderung ist noch nicht bestätigt",
  checkingSome_other: "{{count}} Änderungen sind noch nicht bestätigt",
  failed: "Nicht gespeichert",
  failedThis: "Nicht gespeichert: {{about}}",
  failedSome_one: "{{count}} Änderung wurde nicht gespeichert",
  failedSome_other: "{{count}} Änderungen wurden nicht gespeichert",
  failedPhotos_one: "{{count}} Foto wurde nicht hochgeladen",
  failedPhotos_other: "{{count}} Fotos wurden nicht hochgeladen",
  failedFile_one: "{{name}} wurde nicht hochgeladen",
  failedFile_other: "{{count}} Fotos wurden nicht hochgeladen",
  review: "Ansehen",
  discard: "Verwerfen",
  discardTitle: "Diesen Text verwerfen?",
  discardMessage: "Er wurde nicht gesendet und ist sonst nirgends gespeichert.",
  errors: {
    lost: "Das hat den Server nicht erreicht, also wurde nichts gespeichert.",
    unconfirmed: "Du hast das schon gesendet, und es ist noch nicht bestätigt.",
    tooLate:
      "Die erste Fassung war schon angekommen. Bearbeite oder lösche sie dort, wo sie steht.",
  },
};
