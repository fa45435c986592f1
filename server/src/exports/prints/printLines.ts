import { INK, PAGE, type Paper } from "../writers/pdf/paper";
import { PLAIN } from "../writers/pdf/textStyles";
import type { PrintOnGrid } from "./designs";

/** Of a print whose lines do not wrap. */
export const PRINT_HEIGHT = 29;
const PLACE_WIDTH = 76;
const FILES = { size: 8.5, colour: INK.grey };

/** Each print's position, width, ink and files. The sheet and the proof say the same. */
export async function drawPrintLines(paper: Paper, prints: readonly PrintOnGrid[]): Promise<void> {
  const box = { x: PAGE.left + PLACE_WIDTH, width: PAGE.width - PLACE_WIDTH };
  for (const { place, facts, files } of prints) {
    paper.y += 3;
    await paper.makeRoom(
      paper.heightOf(facts, box.width, PLAIN) + paper.heightOf(files, box.width, FILES),
    );
    paper.write(
      place,
      { x: PAGE.left, y: paper.y, width: PLACE_WIDTH },
      { ...PLAIN, weight: "bold" },
    );
    paper.y += paper.write(facts, { ...box, y: paper.y }, PLAIN);
    paper.y += paper.write(files, { ...box, y: paper.y }, FILES);
  }
}
