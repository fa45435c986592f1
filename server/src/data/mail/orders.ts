import { sumOf } from "@yearbook/common/rules/arrays";
import { unavailableAmong } from "@yearbook/common/rules/clothing/options";
import { formatMoney, type Currency } from "@yearbook/common/rules/money";
import type { Language } from "@yearbook/common/schemas/basics";
import type { PricedOrder } from "../../views/activeOrders";
import type { Wordings } from "./frame";
import { ORDER_WORDS, type OrderWords } from "./orderWords";
import { spellDeadline, type Deadline } from "./round";

export interface OrderTerms {
  currency: Currency;
  /** Null once nothing can be changed. */
  open: Deadline | null;
}

export interface Change<Value> {
  from: Value;
  to: Value;
}

type Orders = readonly PricedOrder[];
type Draft = { subject: string; paragraphs: string[] };

/** Empty paragraphs are left out. */
function mail(write: (words: OrderWords, language: Language) => Draft): Wordings {
  function wording(language: Language) {
    const { subject, paragraphs } = write(ORDER_WORDS[language], language);
    return { subject, body: paragraphs.filter(Boolean).join("\n\n") };
  }
  return { en: wording("en"), de: wording("de") };
}

const linesOnce = (lines: string[]) => [...new Set(lines)].join("\n");

function describe({ item, size, colour, personalText }: PricedOrder, words: OrderWords): string {
  const text = personalText && words.quoted(personalText);
  return [item.name, size.name, colour.name, text].filter(Boolean).join(", ");
}

/** Equal pieces share a line. With a currency, each line has its sum. */
function listOf(orders: Orders, language: Language, currency?: Currency): string {
  const lines = new Map<string, { quantity: number; cents: number }>();
  for (const order of orders) {
    const what = describe(order, ORDER_WORDS[language]);
    const { quantity = 0, cents = 0 } = lines.get(what) ?? {};
    lines.set(what, { quantity: quantity + order.quantity, cents: cents + order.sumCents });
  }
  return Array.from(lines, ([what, { quantity, cents }]) => {
    const sum = currency ? `: ${formatMoney(cents, currency, language)}` : "";
    return `${quantity} × ${what}${sum}`;
  }).join("\n");
}

const untilWhen = ({ open }: OrderTerms, language: Language) =>
  open && spellDeadline(open)[language];

const lacking = ({ item, size, colour }: PricedOrder) =>
  item.notMade ? [] : unavailableAmong(size, colour);

/** No mail about an order may let it pass for settled while the printer cannot supply it. */
export const withUnavailable = (wordings: Wordings, orders: Orders, terms: OrderTerms) =>
  mail((words, language) => {
    const stuck = orders.filter((order) => lacking(order).length > 0);
    const lines = linesOnce(
      stuck.map((order) => words.cannotSupply(order.item.name, lacking(order))),
    );
    const { subject, body } = wordings[language];
    return {
      subject,
      paragraphs: [body, lines && `${lines} ${words.chooseAgain(untilWhen(terms, language))}`],
    };
  });

export interface Cancellation {
  order: PricedOrder;
  /** Null once that account is deleted. */
  byName: string | null;
}

export const confirmationMail = (orders: Orders, byOthers: Cancellation[], terms: OrderTerms) =>
  mail((words, language) => {
    const made = orders.filter(({ item }) => !item.notMade);
    const dropped = orders.filter(({ item }) => item.notMade);
    const total = formatMoney(
      sumOf(made, ({ sumCents }) => sumCents),
      terms.currency,
      language,
    );
    const cancelled = byOthers.map(({ order, byName }) =>
      words.cancelledBy(byName, listOf([order], language)),
    );
    return {
      subject: made.length > 0 ? words.yourOrder : words.orderCancelled,
      paragraphs: [
        cancelled.join("\n"),
        listOf(made, language, terms.currency),
        made.length > 0 ? words.total(total) : words.nothingOnOrder,
        linesOnce(dropped.map(({ item }) => words.notMade(item.name))),
        words.changesUntil(untilWhen(terms, language)),
      ],
    };
  });

/** Null if neither a price nor a name in these orders has changed. */
export function itemChangeMail(
  item: string,
  orders: Change<PricedOrder>[],
  terms: OrderTerms,
): Wordings | null {
  const repriced = orders.filter(({ from, to }) => from.unitPriceCents !== to.unitPriceCents);
  const renames = orders
    .flatMap(({ from, to }) =>
      (["item", "size", "colour"] as const).map((part) => ({
        from: from[part].name,
        to: to[part].name,
      })),
    )
    .filter(({ from, to }) => from !== to);
  if (repriced.length + renames.length === 0) return null;
  return mail((words, language) => {
    const price = (order: PricedOrder) =>
      formatMoney(order.unitPriceCents, terms.currency, language);
    const hasSurcharge = (order: PricedOrder) => order.unitPriceCents !== order.item.priceCents;
    const prices = repriced.map(({ from, to }) =>
      words.nowCosts(
        hasSurcharge(from) || hasSurcharge(to) ? describe(to, words) : item,
        price(to),
        price(from),
      ),
    );
    const isStuck = orders.some(({ to }) => lacking(to).length > 0);
    return {
      subject: repriced.length > 0 ? words.newPrice(item) : words.newName(item),
      paragraphs: [
        linesOnce([...prices, ...renames.map(({ from, to }) => words.renamed(from, to))]),
        isStuck ? "" : words.orderStays,
      ],
    };
  });
}

/** Its body is what `withUnavailable` adds. */
export const unavailableMail = (item: string, option: string) =>
  mail((words) => ({ subject: words.pleaseChooseAgain(item, option), paragraphs: [] }));

export const availableAgainMail = (item: string, option: string) =>
  mail((words) => ({
    subject: words.availableAgain(item, option),
    paragraphs: [words.canSupply(item, option)],
  }));

export const movedMail = (
  item: string,
  { from, to }: Change<string>,
  orders: Orders,
  terms: OrderTerms,
) =>
  mail((words, language) => ({
    subject: words.nowIn(item, to),
    paragraphs: [
      words.moved(from, to),
      listOf(orders, language, terms.currency),
      words.changesUntil(untilWhen(terms, language)),
    ],
  }));

export const notMadeMail = (item: string, orders: Orders, terms: OrderTerms) =>
  mail((words, language) => {
    const until = untilWhen(terms, language);
    return {
      subject: words.notMadeSubject(item),
      paragraphs: [
        `${words.notMade(item)} ${words.dropped}`,
        listOf(orders, language),
        until ? words.changesUntil(until) : "",
      ],
    };
  });

export const madeAfterAllMail = (item: string, orders: Orders, terms: OrderTerms) =>
  mail((words, language) => ({
    subject: words.madeAfterAll(item),
    paragraphs: [
      words.countsAgain,
      listOf(orders, language, terms.currency),
      words.changesUntil(untilWhen(terms, language)),
    ],
  }));

export const readyMail = (orders: Orders, note: string) =>
  mail((words, language) => ({
    subject: words.ready,
    paragraphs: [listOf(orders, language), note],
  }));
