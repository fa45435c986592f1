import type { Language } from "@yearbook/common/schemas/basics";

const en = {
  quoted: (text: string) => `“${text}”`,
  yourOrder: "Your order",
  orderCancelled: "Your order was cancelled",
  cancelledBy: (name: string | null, what: string) =>
    `${name ?? "An organiser"} cancelled this for you: ${what}`,
  nothingOnOrder: "You have nothing on order.",
  total: (sum: string) => `Total: ${sum}`,
  changesUntil: (until: string | null) =>
    until ? `You can make changes until ${until}.` : "Ordering has closed.",
  newPrice: (item: string) => `New price for ${item}`,
  newName: (item: string) => `A new name in your order of ${item}`,
  nowCosts: (what: string, now: string, before: string) =>
    `${what} now costs ${now} instead of ${before}.`,
  renamed: (from: string, to: string) => `“${from}” is now called “${to}”.`,
  orderStays: "Your order stays in place.",
  pleaseChooseAgain: (item: string, option: string) => `Please choose again: ${item} in ${option}`,
  cannotSupply: (item: string, options: string[]) =>
    `The printer cannot supply ${item} in ${options.join(" or ")}.`,
  chooseAgain: (until: string | null) =>
    until
      ? `Please choose again by ${until}.`
      : "Ordering has closed, so please tell an organiser what you would like instead.",
  availableAgain: (item: string, option: string) => `Available again: ${item} in ${option}`,
  canSupply: (item: string, option: string) =>
    `The printer can supply ${item} in ${option} after all.`,
  nowIn: (item: string, option: string) => `Your ${item} is now in ${option}`,
  moved: (from: string, to: string) =>
    `${from} is not available, so your organisers changed your order to ${to}.`,
  notMadeSubject: (item: string) => `${item} is not being made`,
  notMade: (item: string) => `${item} is not being made.`,
  dropped: "This no longer counts towards your order or your total:",
  madeAfterAll: (item: string) => `${item} is being made after all`,
  countsAgain: "This is part of your order again:",
  ready: "Your order is ready to collect",
};

const de: typeof en = {
  quoted: (text) => `„${text}“`,
  yourOrder: "Deine Bestellung",
  orderCancelled: "Deine Bestellung wurde storniert",
  cancelledBy: (name, what) => `${name ?? "Dein Orga-Team"} hat für dich storniert: ${what}`,
  nothingOnOrder: "Du hast nichts bestellt.",
  total: (sum) => `Summe: ${sum}`,
  changesUntil: (until) =>
    until ? `Änderungen sind bis ${until} möglich.` : "Die Bestellung ist geschlossen.",
  newPrice: (item) => `Neuer Preis für ${item}`,
  newName: (item) => `Neuer Name in deiner Bestellung: ${item}`,
  nowCosts: (what, now, before) => `${what} kostet jetzt ${now} statt ${before}.`,
  renamed: (from, to) => `„${from}“ heißt jetzt „${to}“.`,
  orderStays: "Deine Bestellung bleibt bestehen.",
  pleaseChooseAgain: (item, option) => `Bitte wähle neu: ${item} in ${option}`,
  cannotSupply: (item, options) =>
    `Die Druckerei kann ${item} in ${options.join(" oder ")} nicht liefern.`,
  chooseAgain: (until) =>
    until
      ? `Bitte wähle bis ${until} neu.`
      : "Die Bestellung ist geschlossen. Sag deinem Orga-Team bitte, was du stattdessen möchtest.",
  availableAgain: (item, option) => `Wieder lieferbar: ${item} in ${option}`,
  canSupply: (item, option) => `Die Druckerei kann ${item} in ${option} doch liefern.`,
  nowIn: (item, option) => `Deine Bestellung wurde umgestellt: ${item} in ${option}`,
  moved: (from, to) =>
    `${from} ist nicht lieferbar, deshalb hat dein Orga-Team deine Bestellung auf ${to} umgestellt.`,
  notMadeSubject: (item) => `${item} wird nicht hergestellt`,
  notMade: (item) => `${item} wird nicht hergestellt.`,
  dropped: "Das zählt nicht mehr zu deiner Bestellung und deiner Summe:",
  madeAfterAll: (item) => `${item} wird doch hergestellt`,
  countsAgain: "Das gehört wieder zu deiner Bestellung:",
  ready: "Deine Bestellung ist abholbereit",
};

export const ORDER_WORDS: Record<Language, typeof en> = { en, de };
export type OrderWords = typeof en;
