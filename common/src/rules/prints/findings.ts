import { printProblems } from "../../refusals/prints";
import { fillDetails, type RefusalDetails } from "../../refusals/refusal";
import type { Language } from "../../schemas/basics";

/** What a shop could print, though perhaps not as the class meant it. */
const DOUBTS = {
  picture_coarse: {
    en: "At this width the picture has only {dpi} dpi and will look blurred. Use a larger one, or print it at most {widthMm} mm wide.",
    de: "In dieser Breite hat das Bild nur {dpi} dpi und wird unscharf. Nimm ein größeres oder drucke es höchstens {widthMm} mm breit.",
  },
  ink_faint: {
    en: "The ink will hardly show on {colours}. Choose another, or one each for dark and light garments.",
    de: "Die Druckfarbe ist auf {colours} kaum zu sehen. Wähle eine andere oder je eine für dunkle und helle Stoffe.",
  },
  shade_unknown: {
    en: "It is not known whether {colours} is dark or light, so it gets the ink for dark garments. Pick its shade in the item.",
    de: "Ob {colours} dunkel oder hell ist, ist nicht bekannt; es bekommt die Farbe für dunkle Stoffe. Wähle den Farbton im Artikel.",
  },
  type_small: {
    en: "The smallest words are under {leastPt} pt and may not print cleanly. Make the print wider, or the words shorter.",
    de: "Die kleinste Schrift hat unter {leastPt} pt und druckt vielleicht nicht sauber. Mach den Druck breiter oder den Text kürzer.",
  },
  print_oversize: {
    en: "This is larger than the {widthMm} × {heightMm} mm that most shops print there. Ask yours, or make it smaller.",
    de: "Das ist größer als die {widthMm} × {heightMm} mm, die die meisten Druckereien dort schaffen. Frag nach oder mach es kleiner.",
  },
  print_crosses_zip: {
    en: "This print runs across the zip. Use the chest instead.",
    de: "Dieser Druck läuft über den Reißverschluss. Nimm lieber die Brust.",
  },
  prints_collide: {
    en: "The prints on the front and on the chest get in each other's way. Keep one of them.",
    de: "Die Drucke vorn und auf der Brust kommen sich in die Quere. Behalte einen davon.",
  },
  position_missing: {
    en: "This garment has no such place. Remove the print, or change the garment.",
    de: "Dieses Teil hat keine solche Stelle. Entferne den Druck oder ändere die Art des Teils.",
  },
  item_unprinted: {
    en: "This item has no print, so the shop gets no artwork for it.",
    de: "Dieser Artikel hat keinen Druck; die Druckerei bekommt keine Druckdaten dafür.",
  },
  below_minimum: {
    en: "{count} more are needed for the minimum quantity.",
    de: "Bis zur Mindestmenge fehlen noch {count}.",
  },
  pieces_unavailable: {
    en: "{count} of these are in a colour or size that is unavailable.",
    de: "{count} davon in einer Farbe oder Größe, die nicht lieferbar ist.",
  },
  names_doubtful: {
    en: "Names to look at in the list of names: {count}.",
    de: "Namen in der Namensliste, die ihr ansehen solltet: {count}.",
  },
  names_missing: {
    en: "Members who came after the closing and are not on the list of names: {count}.",
    de: "Mitglieder, die nach Bestellschluss kamen und nicht auf der Namensliste stehen: {count}.",
  },
  nothing_ordered: { en: "Nothing has been ordered.", de: "Es wurde nichts bestellt." },
  contact_missing: {
    en: "The sheet names nobody whom the shop can ask.",
    de: "Auf dem Druckauftrag steht niemand, den die Druckerei fragen kann.",
  },
  delivery_missing: {
    en: "The sheet gives no delivery date.",
    de: "Auf dem Druckauftrag steht kein Wunschtermin.",
  },
} satisfies Record<string, Record<Language, string>>;

const FINDINGS = { ...printProblems, ...DOUBTS };

type FindingCode = keyof typeof FINDINGS;
export const FINDING_CODES = Object.keys(FINDINGS) as [FindingCode, ...FindingCode[]];

/** Whether it keeps a print from being made at all. */
export const isProblem = (code: FindingCode): code is keyof typeof printProblems =>
  code in printProblems;

export const findingText = (
  { code, details }: { code: FindingCode; details: RefusalDetails },
  language: Language,
): string => fillDetails(FINDINGS[code][language], details);
