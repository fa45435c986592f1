import { compareText } from "@yearbook/common/rules/names";
import { variantOf } from "@yearbook/common/rules/printer/grids";
import type { Table } from "../table";
import { orderedGrids, type PrintJob } from "./job";
import { WORDS } from "./words";

/** By item, colour and size, without saying whose they are. A text stands once for each piece. */
export function personalTextGroups(job: PrintJob) {
  const byVariant = new Map<string, string[]>();
  for (const order of job.parcels.flatMap(({ orders }) => orders)) {
    if (!order.personalText) continue;
    const texts = byVariant.get(variantOf(order)) ?? [];
    texts.push(...Array<string>(order.quantity).fill(order.personalText));
    byVariant.set(variantOf(order), texts);
  }
  return orderedGrids(job).flatMap(({ itemId, name: item, personalText, rows, sizes }) =>
    rows.flatMap(({ colour }) =>
      sizes.flatMap((size) => {
        const texts = byVariant.get(variantOf({ itemId, sizeId: size.id, colourId: colour.id }));
        if (!texts || !personalText) return [];
        const names = { item, colour: colour.name, size: size.name, label: personalText.label };
        return [{ itemId, ...names, texts: texts.sort(compareText) }];
      }),
    ),
  );
}

export type TextGroup = ReturnType<typeof personalTextGroups>[number];

export function personalTextTable(job: PrintJob): Table {
  const words = WORDS[job.language];
  return {
    columns: [words.item, words.colour, words.size, words.print, words.personalText],
    rows: personalTextGroups(job).flatMap(({ item, colour, size, label, texts }) =>
      texts.map((text) => [item, colour, size, label, text]),
    ),
  };
}

/** Each group under its heading, then an empty line. Unlike a CSV, it keeps "-Lena-" as typed. */
export const personalTextLines = (job: PrintJob): string[] =>
  personalTextGroups(job).flatMap(({ item, colour, size, label, texts }) => [
    `${item}, ${colour}, ${size} · ${label} · ${WORDS[job.language].pieces(texts.length)}`,
    ...texts,
    "",
  ]);
