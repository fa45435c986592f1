import type { ActiveOrder } from "../../views/activeOrders";
import type { Table } from "../table";
import type { PrintJob } from "./job";
import { valueOf } from "./snapshot";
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
export function orderTable({ parcels, language }: PrintJob): Table {
  const words = WORDS[language];
  return {
    columns: [
      ...[words.surname, words.firstName, words.item, words.size, words.colour, words.quantity],
      ...[words.unitPrice, words.amount, words.articleNumber, words.remarks],
    ],
    rows: parcels.flatMap(({ owner, orders }) =>
      orders.map((order) => [
        owner.surname,
        owner.firstName,
        order.item.name,
        order.size.name,
        order.colour.name,
        order.quantity,
        { cents: order.item.priceCents },
        { cents: valueOf(order) },
        order.item.articleNumber,
        remarksOn(order, words),
      ]),
    ),
  };
}
