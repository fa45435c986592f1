import { sumOf } from "@yearbook/common/rules/arrays";
import { inBands } from "@yearbook/common/rules/printer/grids";
import type { Grid } from "@yearbook/common/schemas/printer";
import type { PrintOnGrid } from "../prints/designs";
import { drawPrintLines, PRINT_HEIGHT } from "../prints/printLines";
import { INK, PAGE, type Paper, type TextStyle } from "../writers/pdf/paper";
import { BOLD, HEADING, PLAIN } from "../writers/pdf/textStyles";
import { itemFacts, itemWarnings, starred } from "./itemNotes";
import type { Words } from "./words";

const NONE: TextStyle = { size: 10, colour: INK.line };

const COLUMN = { colour: 118, total: 52, leastSize: 32, mostSize: 110 };
const SIZES_WIDTH = PAGE.width - COLUMN.colour - COLUMN.total;
const PADDING = 3.5;
const SWATCH = 10;
const ROW_HEIGHT = 21;
/** In larger grids the dashes would take most of the sheet's time and memory. */
const MOST_CELLS_WITH_DASHES = 200;

interface Row {
  label: string;
  swatch?: string | null;
  cells: (string | number)[];
  total: string | number;
  look: "header" | "plain" | "total";
  /** Leaves its empty cells blank. */
  isSparse?: boolean;
}

function layOut(paper: Paper, row: Row, widths: number[]) {
  const style = row.look === "plain" ? PLAIN : BOLD;
  const indent = row.look === "plain" ? SWATCH + 12 : 6;
  let x = PAGE.left + COLUMN.colour;
  const cells = [...row.cells, row.total].map((cell, column) => {
    const width = widths[column] ?? COLUMN.total;
    const box = { x: x + 2, width: width - 4, align: "center" as const };
    x += width;
    if (cell === 0) return { text: row.isSparse ? "" : "–", box, style: NONE };
    return { text: String(cell), box, style: column === widths.length ? BOLD : style };
  });
  const label = { x: PAGE.left + indent, width: COLUMN.colour - indent - 2 };
  const texts = [{ text: row.label, box: label, style }, ...cells];
  const tallest = Math.max(
    ...texts.map((one) => paper.heightOf(one.text, one.box.width, one.style)),
  );
  return { ...row, texts, height: tallest + 2 * PADDING };
}

function drawRow(paper: Paper, { look, swatch, texts, height }: ReturnType<typeof layOut>) {
  const { y } = paper;
  if (look === "header") {
    paper.rectangle({ x: PAGE.left, y, width: PAGE.width }, height, { fill: INK.tint });
  }
  if (swatch) {
    const box = { x: PAGE.left + 6, y: y + PADDING + 2, width: SWATCH };
    paper.rectangle(box, SWATCH, { fill: swatch, outline: INK.grey });
  }
  for (const { text, box, style } of texts) paper.write(text, { ...box, y: y + PADDING }, style);
  paper.y += height;
  if (look === "total") paper.rule(y, 1, INK.black);
  if (look === "plain") paper.rule(paper.y);
}

/** Where the sizes need several tables, each table's last column sums only its own sizes. */
function rowsOf(grid: Grid, band: number[], words: Words): Row[] {
  const counted = (quantities: number[]) => {
    const cells = band.map((column) => quantities[column] ?? 0);
    return { cells, total: sumOf(cells, (cell) => cell) };
  };
  const isSparse = grid.rows.length * grid.sizes.length > MOST_CELLS_WITH_DASHES;
  const sizes = band.map((column) => starred(grid.sizes[column]!));
  const total = band.length === grid.sizes.length ? words.total : words.sum;
  return [
    { label: words.colour, cells: sizes, total, look: "header" },
    ...grid.rows.map(({ colour, quantities }): Row => {
      const label = starred(colour);
      return { label, swatch: colour.swatch, ...counted(quantities), look: "plain", isSparse };
    }),
    { label: total, ...counted(grid.sizeTotals), look: "total" },
  ];
}

function tablesOf(paper: Paper, grid: Grid, words: Words) {
  const needed = grid.sizes.map((size) => {
    const width = paper.widthOf(starred(size), BOLD) + 8;
    return Math.min(COLUMN.mostSize, Math.max(COLUMN.leastSize, width));
  });
  return inBands(needed, SIZES_WIDTH).map((band) => {
    const spare = (SIZES_WIDTH - sumOf(band, (column) => needed[column]!)) / band.length;
    const widths = band.map((column) => needed[column]! + spare);
    return rowsOf(grid, band, words).map((row) => layOut(paper, row, widths));
  });
}

/** One item: its name, what the printer must know, and its pieces by colour and size. */
export async function drawGrid(
  paper: Paper,
  grid: Grid,
  prints: readonly PrintOnGrid[],
  words: Words,
): Promise<void> {
  const tables = tablesOf(paper, grid, words);
  const facts = itemFacts(grid, words);
  const warnings = itemWarnings(grid, words);
  const name = { x: PAGE.left, width: PAGE.width - 120 };
  const height =
    paper.heightOf(grid.name, name.width, HEADING) +
    sumOf([...facts, ...warnings], (text) => paper.heightOf(text, PAGE.width, BOLD)) +
    prints.length * PRINT_HEIGHT +
    sumOf(tables.flat(), (row) => row.height + 1);
  await paper.makeRoom(Math.min(height, PAGE.bottom / 2));

  const { y } = paper;
  paper.y += paper.write(grid.name, { ...name, y }, HEADING);
  paper.write(words.pieces(grid.pieces), { ...PAGE.across, y, align: "right" }, HEADING);
  for (const fact of facts) await paper.flow(fact, PLAIN);
  for (const warning of warnings) await paper.flow(warning, { ...BOLD, colour: INK.warning });
  await drawPrintLines(paper, prints);

  for (const [header, ...rows] of tables) {
    paper.y += 5;
    const top = [header!, ...rows.slice(0, 1)];
    const rest = rows.slice(1);
    const turn = async (needed: number) => {
      if (!(await paper.makeRoom(needed))) return false;
      await paper.flow(words.continued(grid.name), BOLD);
      return true;
    };
    await turn(sumOf(top, (row) => row.height) + ROW_HEIGHT);
    for (const row of top) drawRow(paper, row);
    for (const row of rest) {
      if (await turn(row.height)) drawRow(paper, header!);
      drawRow(paper, row);
    }
  }
  paper.y += 14;
}
