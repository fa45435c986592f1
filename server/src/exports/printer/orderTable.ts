import { CURRENCY_SIGNS } from "@yearbook/common/rules/money";
import type { ActiveOrder } from "../../views/activeOrders";
import { surnameCell } from "../names";
import type { Table } from "../table";
import type { PrintJob } from "./job";
import { WORDS, type Words } from "./words";

const remarksOn = ({ owner, size, colour, enteredByName }: ActiveOrder, words: Words) =>
  [
    owner.namesakeNumber > 1 && owner.distinctName,
    owner.kind !== "member" && words[owner.kind],
    (size.unavailable || colour.unavailable) && words.unavailable,
    enteredByName && words.enteredBy(enteredByName),
  ]
    .filter(Boolean)
    .join(" · ");

/** One row per active order, by surname. */
export function orderTable({ parcels, language, schoolClass }: PrintJob): Table {
  const words = WORDS[language];
  const { currency } = schoolClass;
  const sign = CURRENCY_SIGNS[currency];
  return {
    columns: [
      ...[words.surname, words.firstName, words.item, words.size, words.colour, words.quantity],
      ...[words.unitPrice(sign), words.amount(sign), words.articleNumber, words.remarks],
      words.personalText,
    ],
    rows: parcels.flatMap(({ owner, orders }) =>
      orders.map((order) => [
        surnameCell(owner, language),
        owner.firstName,
        order.item.name,
        order.size.name,
        order.colour.name,
        order.quantity,
        { cents: order.unitPriceCents, currency },
        { cents: order.sumCents, currency },
        order.item.articleNumber,
        remarksOn(order, words),
        order.personalText,
      ]),
    ),
  };
}
