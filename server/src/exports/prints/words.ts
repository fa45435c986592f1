import type { Language } from "@yearbook/common/schemas/basics";

const en = {
  proof: "Proof",
  positions: {
    front: "Front",
    back: "Back",
    chest: "Left chest",
    leftSleeve: "Left sleeve",
    rightSleeve: "Right sleeve",
  },
  sources: { motto: "Motto", names: "Names", picture: "Picture" },
  names: (count: number) => (count === 1 ? "1 name" : `${count} names`),
  smallestType: (points: number) => `type from ${points} pt`,
  size: (width: number, height: number) => `${width} mm wide${height ? `, ${height} mm high` : ""}`,
  ink: "Ink",
  inkOn: (ink: string, colours: string) => `${ink} on ${colours}`,
  ownColours: "as in the picture",
  inInkOnly: "Print it in this ink only; the proof shows the file's own colours",
  files: "Files",
  noArtwork: "The artwork is not ready and will follow.",
  noPrint: "No artwork comes with this item.",
  howToRead:
    "Garments are drawn in size M with their prints to scale. Left and right are the wearer's. Colours are approximate. The artwork files are black; print them in the inks named.",
};

const de: typeof en = {
  proof: "Korrekturabzug",
  positions: {
    front: "Vorn",
    back: "Rücken",
    chest: "Brust links",
    leftSleeve: "Ärmel links",
    rightSleeve: "Ärmel rechts",
  },
  sources: { motto: "Motto", names: "Namen", picture: "Bild" },
  names: (count) => (count === 1 ? "1 Name" : `${count} Namen`),
  smallestType: (points) => `Schrift ab ${points} pt`,
  size: (width, height) => `${width} mm breit${height ? `, ${height} mm hoch` : ""}`,
  ink: "Druckfarbe",
  inkOn: (ink, colours) => `${ink} auf ${colours}`,
  ownColours: "wie im Bild",
  inInkOnly: "Nur in dieser Farbe drucken; der Korrekturabzug zeigt die Farben der Datei",
  files: "Dateien",
  noArtwork: "Die Druckdaten sind noch nicht fertig und folgen.",
  noPrint: "Zu diesem Artikel gibt es keine Druckdaten.",
  howToRead:
    "Die Teile sind in Größe M gezeichnet, die Drucke maßstäblich. Links und rechts gelten wie getragen. Die Farben sind angenähert. Die Druckdaten sind schwarz; bitte in den genannten Farben drucken.",
};

export const PRINT_WORDS: Record<Language, typeof en> = { en, de };
