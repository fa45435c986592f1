import type { Translated } from "../defineTexts";
import type { en } from "./en";

export const de: Translated<typeof en> = {
  newAlbum: "Neues Album",
  name: "Name des Albums",
  nameExample: "Kursfahrt, Sportfest …",
  rename: "Album umbenennen",
  noAlbums: "Noch keine Alben – leg das erste an",
  noAlbumsHint: "Alle im Jahrgang können Fotos hineinladen.",
  noPhotos: "Noch keine Fotos – lade die ersten hoch",
  addPhotos: "Fotos hinzufügen",
  limits: "Bis {{count}} auf einmal, JPEG/PNG, je {{size}}",
  photos_one: "{{count}} Foto",
  photos_other: "{{count}} Fotos",
  photoBy: "Foto {{number}} von {{name}}",
  position: "{{number}} von {{count}}",
  previous: "Vorheriges Foto",
  next: "Nächstes Foto",
  photoGone: "Dieses Foto wurde gelöscht",
  toAlbum: "Zurück zum Album",
  deleteAlbum: {
    title: "„{{name}}“ löschen?",
    othersPhotos:
      "Andere haben Fotos hinzugefügt, deshalb kann nur das Orga-Team dieses Album löschen.",
    message_zero: "Das Album ist leer.",
    message_one: "Das Foto darin wird für alle endgültig gelöscht.",
    message_other: "Die {{count}} Fotos darin werden für alle endgültig gelöscht.",
    action: "Album löschen",
  },
  deletePhoto: {
    title: "Dieses Foto löschen?",
    message: "Es wird für alle endgültig gelöscht.",
    action: "Foto löschen",
  },
  upload: {
    progress: "Upload von {{name}}",
    done: "{{done}} von {{count}} hochgeladen",
    retry: "{{name}} noch einmal versuchen",
    leftOut_one: "Es gehen {{limit}} auf einmal, deshalb wurde das letzte Foto weggelassen.",
    leftOut_other:
      "Es gehen {{limit}} auf einmal, deshalb wurden die letzten {{count}} Fotos weggelassen.",
    unreadable: "Diese Fotos ließen sich nicht lesen. Bitte wähle sie noch einmal aus.",
  },
  denied: {
    title: "Kein Zugriff auf deine Fotos",
    text: "Erlaube ihn in den Einstellungen, um Fotos hinzuzufügen.",
    settings: "Einstellungen öffnen",
  },
};
