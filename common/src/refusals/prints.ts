import type { RefusalCatalogue } from "./definition";

/** Why a print cannot be made. Previews and the check say the same before an export is refused. */
export const printProblems = {
  print_needs_motto: {
    status: 409,
    en: "The class has no motto to print yet. Decide on one, or give the print words of its own.",
    de: "Der Jahrgang hat noch kein Motto für den Druck. Lege eins fest oder gib dem Druck einen eigenen Text.",
  },
  print_needs_names: {
    status: 409,
    en: "There are no names to print yet. Add them to the list of names.",
    de: "Es gibt noch keine Namen für den Druck. Trage sie in die Namensliste ein.",
  },
  print_needs_picture: {
    status: 409,
    en: "A print still lacks its picture. Upload a PNG or JPEG for it.",
    de: "Einem Druck fehlt noch sein Bild. Lade ein PNG oder JPEG dafür hoch.",
  },
  name_too_tall: {
    status: 409,
    en: "The name “{name}” has too many accents on top of each other to fit a row. Correct it in the list of names.",
    de: "Der Name „{name}“ hat zu viele Akzente übereinander, um in eine Zeile zu passen. Korrigiere ihn in der Namensliste.",
  },
  names_need_width: {
    status: 409,
    en: "The names would be smaller than {leastPt} pt. Make the print at least {widthMm} mm wide.",
    de: "Die Namen wären kleiner als {leastPt} pt. Mach den Druck mindestens {widthMm} mm breit.",
  },
  names_need_block: {
    status: 409,
    en: "Inside the year the names would be smaller than {leastPt} pt. Set them as a block, {widthMm} mm wide.",
    de: "In der Jahreszahl wären die Namen kleiner als {leastPt} pt. Setze sie als Block, {widthMm} mm breit.",
  },
  names_too_many: {
    status: 409,
    en: "Here the {count} names would be smaller than {leastPt} pt at any width. Print them on the back, or choose a shorter style in the list of names.",
    de: "Hier wären die {count} Namen bei jeder Breite kleiner als {leastPt} pt. Drucke sie auf den Rücken oder wähle in der Namensliste eine kürzere Form.",
  },
} satisfies RefusalCatalogue;

export const printsRefusals = {
  ...printProblems,
  unknown_print_file: {
    status: 400,
    en: "This picture or original is no longer there. Please upload it again.",
    de: "Dieses Bild oder Original gibt es nicht mehr. Bitte lade es noch einmal hoch.",
  },
  no_such_position: {
    status: 400,
    en: "“{item}” cannot be printed there. It has: {positions}.",
    de: "„{item}“ lässt sich dort nicht bedrucken. Möglich sind: {positions}.",
  },
  not_an_original: {
    status: 415,
    en: "This is not a PDF, SVG, EPS or AI file. Export the design in one of these formats.",
    de: "Das ist keine PDF-, SVG-, EPS- oder AI-Datei. Exportiere das Design in einem dieser Formate.",
  },
  too_many_print_files: {
    status: 409,
    en: "A class can have at most {limit} pictures and originals for prints. Unused ones are deleted after a day.",
    de: "Ein Jahrgang kann höchstens {limit} Bilder und Originale für Drucke haben. Unbenutzte werden nach einem Tag gelöscht.",
  },
} satisfies RefusalCatalogue;
