import { formatMoney } from "@yearbook/common/rules/money";
import { sumOf } from "@yearbook/common/rules/printer/grids";
import type { Language } from "@yearbook/common/schemas/basics";
import type { Wordings } from "./frame";
import { spellDeadline, type Deadline } from "./round";

export interface OrderLine {
  /** Item, size and colour. */
  what: string;
  quantity: number;
  priceCents: number;
}

function listLines(lines: OrderLine[], language: Language, sumLabel: string): string {
  const euros = (cents: number) => formatMoney(cents, "EUR", language);
  const sum = sumOf(lines, (line) => line.quantity * line.priceCents);
  const rows = lines.map(
    ({ what, quantity, priceCents }) => `${quantity} × ${what}: ${euros(quantity * priceCents)}`,
  );
  return `${rows.join("\n")}\n\n${sumLabel}: ${euros(sum)}`;
}

/** `open` is null once nothing can be changed. */
export function confirmationMail(lines: OrderLine[], open: Deadline | null): Wordings {
  const until = open && spellDeadline(open);
  const en = until ? `You can make changes until ${until.en}.` : "Ordering has closed.";
  const de = until ? `Änderungen sind bis ${until.de} möglich.` : "Die Bestellung ist geschlossen.";
  if (lines.length === 0) {
    return {
      en: { subject: "Your order was cancelled", body: `You have nothing on order.\n${en}` },
      de: { subject: "Deine Bestellung wurde storniert", body: `Du hast nichts bestellt.\n${de}` },
    };
  }
  return {
    en: { subject: "Your order", body: `${listLines(lines, "en", "Total")}\n\n${en}` },
    de: { subject: "Deine Bestellung", body: `${listLines(lines, "de", "Summe")}\n\n${de}` },
  };
}

export interface Change<Value> {
  from: Value;
  to: Value;
}

export function itemChangeMail(
  item: string,
  renames: Change<string>[],
  price: Change<number> | null,
): Wordings {
  const en = renames.map(({ from, to }) => `“${from}” is now called “${to}”.`);
  const de = renames.map(({ from, to }) => `„${from}“ heißt jetzt „${to}“.`);
  if (price) {
    const { from, to } = price;
    en.unshift(
      `${item} now costs ${formatMoney(to, "EUR", "en")} instead of ${formatMoney(from, "EUR", "en")}.`,
    );
    de.unshift(
      `${item} kostet jetzt ${formatMoney(to, "EUR", "de")} statt ${formatMoney(from, "EUR", "de")}.`,
    );
  }
  return {
    en: {
      subject: price ? `New price for ${item}` : `A new name in your order of ${item}`,
      body: `${en.join("\n")}\n\nYour order stays in place.`,
    },
    de: {
      subject: price ? `Neuer Preis für ${item}` : `Neuer Name in deiner Bestellung: ${item}`,
      body: `${de.join("\n")}\n\nDeine Bestellung bleibt bestehen.`,
    },
  };
}

export function unavailableMail(item: string, option: string, open: Deadline | null): Wordings {
  const until = open && spellDeadline(open);
  const en = until ? `by ${until.en}` : "as soon as your organisers reopen ordering";
  const de = until
    ? `bis ${until.de} neu`
    : "neu, sobald dein Orga-Team die Bestellung wieder öffnet";
  return {
    en: {
      subject: `Please choose again: ${item} in ${option}`,
      body: `The printer cannot supply ${item} in ${option}. Please choose again ${en}.`,
    },
    de: {
      subject: `Bitte wähle neu: ${item} in ${option}`,
      body: `Die Druckerei kann ${item} in ${option} nicht liefern. Bitte wähle ${de}.`,
    },
  };
}

export const availableAgainMail = (item: string, option: string): Wordings => ({
  en: {
    subject: `Available again: ${item} in ${option}`,
    body: `The printer can supply ${item} in ${option} after all. Your order stays as it is.`,
  },
  de: {
    subject: `Wieder lieferbar: ${item} in ${option}`,
    body: `Die Druckerei kann ${item} in ${option} doch liefern. Deine Bestellung bleibt, wie sie ist.`,
  },
});

export function movedMail(item: string, { from, to }: Change<string>, open: Deadline): Wordings {
  const until = spellDeadline(open);
  return {
    en: {
      subject: `Your ${item} is now in ${to}`,
      body: `${from} is not available, so your organisers changed your order to ${to}. You can change or cancel it until ${until.en}.`,
    },
    de: {
      subject: `Deine Bestellung wurde umgestellt: ${item} in ${to}`,
      body: `${from} ist nicht lieferbar, deshalb hat dein Orga-Team deine Bestellung auf ${to} umgestellt. Du kannst sie bis ${until.de} ändern oder stornieren.`,
    },
  };
}
