import type { Language } from "../../schemas/basics";
import type { ListChanges } from "../../schemas/printer";
import { formatInstant } from "../timeZones";
import { variantName } from "./lists";

const en = {
  erasedText: "A text that was deleted with its order",
  quoted: (text: string) => `“${text}”`,
  none: "none",
  facts: {
    articleNumber: "article number",
    printNote: "print",
    minimum: "minimum quantity",
    textLabel: "personal text",
    frontPrint: "print on the front",
    backPrint: "print on the back",
    chestPrint: "print on the chest",
    leftSleevePrint: "print on the left sleeve",
    rightSleevePrint: "print on the right sleeve",
    unavailable: "marked as unavailable",
    motto: "Motto",
    deliveryDate: "Wanted delivery",
    note: "Note",
    contact: "Contact",
    backPrintNames: "Names for the back print",
  },
  factChanged: (what: string) => `${what}: changed`,
  factChangedTo: (what: string, from: string, to: string) => `${what}: was ${from}, now ${to}`,
};

const de: typeof en = {
  erasedText: "Ein Text, der mit seiner Bestellung gelöscht wurde",
  quoted: (text) => `„${text}“`,
  none: "keine Angabe",
  facts: {
    articleNumber: "Artikelnummer",
    printNote: "Druck",
    minimum: "Mindestmenge",
    textLabel: "persönlicher Text",
    frontPrint: "Druck vorn",
    backPrint: "Druck auf dem Rücken",
    chestPrint: "Druck auf der Brust",
    leftSleevePrint: "Druck auf dem linken Ärmel",
    rightSleevePrint: "Druck auf dem rechten Ärmel",
    unavailable: "nicht lieferbar",
    motto: "Motto",
    deliveryDate: "Wunschtermin",
    note: "Hinweis",
    contact: "Kontakt",
    backPrintNames: "Namen für den Rückendruck",
  },
  factChanged: (what) => `${what}: geändert`,
  factChangedTo: (what, from, to) => `${what}: bisher ${from}, jetzt ${to}`,
};

/** The overview words a change as the printer's sheet does. */
export const CHANGE_WORDS: Record<Language, typeof en> = { en, de };

/** A day such as "2027-03-28". */
export const spellDay = (day: string, locale: Parameters<typeof formatInstant>[2]): string =>
  formatInstant(`${day}T00:00Z`, "UTC", locale, "date");

export const onOneLine = (text: string): string => text.replace(/\n+/g, " – ");

export function spellFact(
  { kind, subject, from, to }: ListChanges["facts"][number],
  language: Language,
) {
  const words = CHANGE_WORDS[language];
  const what = [subject, words.facts[kind]].filter(Boolean).join(", ");
  if (from === null || to === null) return words.factChanged(what);
  function spell(value: string) {
    if (!value) return words.none;
    if (kind === "deliveryDate") return spellDay(value, language);
    return kind === "minimum" ? value : words.quoted(onOneLine(value));
  }
  return words.factChangedTo(what, spell(from), spell(to));
}

export function spellText(change: ListChanges["texts"][number], language: Language): string {
  const words = CHANGE_WORDS[language];
  const text = change.text === null ? words.erasedText : words.quoted(change.text);
  return `${text} (${variantName(change)})`;
}
