import type { RefusalCatalogue } from "./definition";

export const mediaRefusals = {
  one_file_per_request: {
    status: 400,
    en: "Send each file in a request of its own. None of these was saved.",
    de: "Sende jede Datei in einer eigenen Anfrage. Keine davon wurde gespeichert.",
  },
  empty_file: {
    status: 400,
    en: "This file is empty. If it is kept in a cloud, download it to your device first.",
    de: "Diese Datei ist leer. Falls sie in einer Cloud liegt, lade sie zuerst auf dein Gerät.",
  },
  file_not_kept: {
    status: 400,
    en: "The browser did not keep this file. Please pick it again.",
    de: "Der Browser hat diese Datei nicht behalten. Bitte wähle sie noch einmal aus.",
  },
  photo_is_heic: {
    status: 415,
    en: "This photo is in the HEIC format. Save it as JPEG, or pick it from your photo library in the app.",
    de: "Dieses Foto ist im HEIC-Format. Speichere es als JPEG oder wähle es in der App aus deiner Mediathek.",
  },
  not_a_photo: {
    status: 415,
    en: "This is not a JPEG or PNG photo. Save it in one of these formats.",
    de: "Das ist kein JPEG- oder PNG-Foto. Speichere es in einem dieser Formate.",
  },
  photo_damaged: {
    status: 400,
    en: "This photo is damaged or incomplete. Save it again, or pick another.",
    de: "Dieses Foto ist beschädigt oder unvollständig. Speichere es neu oder wähle ein anderes.",
  },
  photo_too_demanding: {
    status: 413,
    en: "This photo is saved as progressive, interlaced, CMYK or 16-bit, for which its limit is {megapixels} megapixels. Save it without that option, or smaller.",
    de: "Dieses Foto ist progressiv, interlaced, in CMYK oder mit 16 Bit gespeichert, dafür sind {megapixels} Megapixel erlaubt. Speichere es ohne diese Option oder kleiner.",
  },
  too_many_pixels: {
    status: 413,
    en: "This photo has {width} × {height} pixels. The limit is {megapixels} megapixels and {side} pixels a side.",
    de: "Dieses Foto hat {width} × {height} Pixel. Erlaubt sind {megapixels} Megapixel und {side} Pixel pro Seite.",
  },
  too_many_albums: {
    status: 409,
    en: "A class can have at most {limit} albums.",
    de: "Ein Jahrgang kann höchstens {limit} Alben haben.",
  },
  album_full: {
    status: 409,
    en: "An album holds at most {limit} photos. Start another album.",
    de: "In ein Album passen höchstens {limit} Fotos. Lege ein weiteres Album an.",
  },
  too_many_photos: {
    status: 409,
    en: "A class's albums hold at most {limit} photos. Delete some first.",
    de: "In die Alben eines Jahrgangs passen höchstens {limit} Fotos. Lösche zuerst einige.",
  },
  album_has_others_photos: {
    status: 403,
    en: "Classmates have added photos to this album, so only an organiser can delete it.",
    de: "Andere haben Fotos in dieses Album geladen, deshalb kann nur das Orga-Team es löschen.",
  },
  not_a_document: {
    status: 415,
    en: "This is not a .docx, .pdf or .txt document. Save it in one of these formats.",
    de: "Das ist kein .docx-, .pdf- oder .txt-Dokument. Speichere es in einem dieser Formate.",
  },
  too_many_unused_documents: {
    status: 409,
    en: "You have uploaded {limit} documents that no text uses. Try again tomorrow.",
    de: "Du hast {limit} Dokumente hochgeladen, die zu keinem Text gehören. Versuche es morgen wieder.",
  },
  unknown_document: {
    status: 400,
    en: "This document is not available for this text. Pick it again.",
    de: "Dieses Dokument ist für diesen Text nicht verfügbar. Wähle es noch einmal aus.",
  },
  text_is_empty: {
    status: 400,
    en: "Type your text, or pick a document.",
    de: "Schreibe deinen Text oder wähle ein Dokument.",
  },
  too_many_texts: {
    status: 409,
    en: "A class can have at most {limit} texts.",
    de: "Ein Jahrgang kann höchstens {limit} Texte haben.",
  },
  too_many_uploads: {
    status: 429,
    en: "You can send up to {limit} files at once. Send this one again when the others are done.",
    de: "Du kannst bis zu {limit} Dateien gleichzeitig senden. Sende diese noch einmal, wenn die anderen fertig sind.",
  },
  uploads_busy: {
    status: 429,
    en: "The server is busy with other uploads. Please send this file again shortly.",
    de: "Der Server ist mit anderen Uploads ausgelastet. Bitte sende diese Datei gleich noch einmal.",
  },
  class_storage_full: {
    status: 409,
    en: "This class has used up its {limit} for photos and documents. Delete some first.",
    de: "Dieser Jahrgang hat seine {limit} für Fotos und Dokumente aufgebraucht. Lösche zuerst einige.",
  },
  own_storage_full: {
    status: 409,
    en: "You have used up your {limit} for photos and documents in all your classes. Delete some first.",
    de: "Du hast deine {limit} für Fotos und Dokumente in all deinen Jahrgängen aufgebraucht. Lösche zuerst einige.",
  },
} satisfies RefusalCatalogue;
