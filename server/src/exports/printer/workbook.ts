import type { Currency } from "@yearbook/common/rules/money";
import type { Grid } from "@yearbook/common/schemas/printer";
import type { Table } from "../table";
import { tableSheet, writeXlsx, type SheetRow } from "../writers/xlsx";
import { itemFacts, itemWarnings, starred } from "./itemNotes";
import { classTitle, listTitle, orderedGrids, type PrintJob } from "./job";
import { personalTextTable } from "./personalTexts";
import { WORDS, type Words } from "./words";

const GAP: SheetRow = { cells: [] };
const note = (text: string): SheetRow => ({ cells: [text], look: "note" });

const gridRows = (grid: Grid, currency: Currency, words: Words): SheetRow[] => [
  GAP,
  { cells: [grid.name], look: "title" },
  ...[...itemFacts(grid, words), ...itemWarnings(grid, words)].map(note),
  { cells: [words.colour, ...grid.sizes.map(starred), words.total], look: "gridHeader" },
  ...grid.rows.map(({ colour, quantities, total }) => ({
    cells: [starred(colour), ...quantities, total],
  })),
  { cells: [words.total, ...grid.sizeTotals, grid.pieces], look: "total" },
  { cells: [words.value, { cents: grid.valueCents, currency }] },
];

export function writeWorkbook(job: PrintJob, orders: Table): Promise<Buffer> {
  const words = WORDS[job.language];
  const { currency } = job.schoolClass;
  const totals: SheetRow[] = [
    { cells: [`${words.printOrder} · ${listTitle(job)}`], look: "title" },
    note(`${job.schoolClass.school} · ${classTitle(job.schoolClass)}`),
    { cells: [words.quantity, job.pieces] },
    { cells: [words.value, { cents: job.valueCents, currency }] },
    ...orderedGrids(job).flatMap((grid) => gridRows(grid, currency, words)),
  ];
  const backPrints: Table = {
    columns: [words.printedName, words.surname, words.firstName],
    rows: job.backPrints.map(({ name, surname, firstName }) => [name, surname, firstName]),
  };
  const texts = personalTextTable(job);
  return writeXlsx(
    [
      { name: words.totals, rows: totals },
      tableSheet(words.orders, orders),
      tableSheet(words.backPrint, backPrints),
      ...(texts.rows.length > 0 ? [tableSheet(words.personalTexts, texts)] : []),
    ],
    job.language,
  );
}
