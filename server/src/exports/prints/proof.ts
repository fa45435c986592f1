import { UNDYED } from "@yearbook/common/rules/prints/clothPaints";
import { dpiOf } from "@yearbook/common/rules/prints/doubts";
import { BOARD, SIDES } from "@yearbook/common/rules/prints/garmentShapes";
import { inkFor } from "@yearbook/common/rules/prints/inks";
import { placeOnGarment, sideOf } from "@yearbook/common/rules/prints/positions";
import type { Grid } from "@yearbook/common/schemas/printer";
import { orderedGrids, type DrawnJob } from "../printer/job";
import { startPaper } from "../printer/letterhead";
import { WORDS } from "../printer/words";
import { drawGarment } from "../writers/pdf/garment";
import { artworkStamp } from "../writers/pdf/outlines";
import { INK, PAGE, type Paper, type TextStyle } from "../writers/pdf/paper";
import { HEADING } from "../writers/pdf/textStyles";
import { designsOf, printsOnGrid, type Design, type PrintOnGrid } from "./designs";
import { drawPrintLines, PRINT_HEIGHT } from "./printLines";
import { PRINT_WORDS } from "./words";

const SMALL: TextStyle = { size: 8.5, colour: INK.grey };
const CAPTION: TextStyle = { size: 9, weight: "bold" };
const GUTTER = 8;
const CAPTION_HEIGHT = 30;
/** Of the cloth around an enlarged design. */
const MARGIN = 18;

/** A design as something to draw from the origin, in units of its own. */
interface Picture {
  width: number;
  height: number;
  draw(pdf: PDFKit.PDFDocument, ink: string): void;
}

interface Proof {
  paper: Paper;
  job: DrawnJob;
  pictures: Map<Design, Picture | undefined>;
}

function pictureOf({ drawn, print }: Design, previews: Map<string, Buffer>): Picture | undefined {
  if (drawn) return { ...drawn.artwork, draw: artworkStamp(drawn.artwork) };
  const preview = print.picture && previews.get(print.picture.id);
  if (!print.picture || !preview) return;
  const { width, height } = print.picture;
  // PDFKit embeds a picture only once if it is named by a string.
  const address = `data:image;base64,${preview.toString("base64")}`;
  return { width, height, draw: (pdf) => pdf.image(address, 0, 0, { width, height }) };
}

/** One colour from the front and the back, side by side. */
function drawColour(
  { paper, job, pictures }: Proof,
  { garment }: Grid,
  row: Grid["rows"][number],
  prints: PrintOnGrid[],
  box: { x: number; width: number },
) {
  const { y } = paper;
  const { name, swatch } = row.colour;
  const side = box.width / 2;
  paper.rectangle({ ...box, y }, side, { fill: INK.tint });
  SIDES.forEach((shown, column) =>
    paper.draw((pdf) => {
      pdf.translate(box.x + column * side, y).scale(side / BOARD);
      drawGarment(pdf, garment, shown, swatch ?? UNDYED);
      for (const { print, design } of prints) {
        const picture = pictures.get(design);
        const place = picture && placeOnGarment(garment, print, picture.width);
        if (!place || sideOf(print.position) !== shown) continue;
        picture.draw(pdf.save().transform(...place), inkFor(print, swatch).swatch);
        pdf.restore();
      }
    }),
  );
  paper.write(
    `${name} · ${WORDS[job.language].pieces(row.total)}`,
    { ...box, y: y + side + 2 },
    CAPTION,
  );
}

async function drawItem(proof: Proof, grid: Grid, prints: PrintOnGrid[]) {
  const { paper, job } = proof;
  await paper.makeRoom(PAGE.width / 2 + 60 + prints.length * PRINT_HEIGHT);
  const { y } = paper;
  const title = [grid.name, grid.articleNumber].filter(Boolean).join(" · ");
  paper.y += paper.write(title, { x: PAGE.left, y, width: PAGE.width - 120 }, HEADING);
  paper.write(
    WORDS[job.language].pieces(grid.pieces),
    { ...PAGE.across, y, align: "right" },
    HEADING,
  );
  await drawPrintLines(paper, prints);
  if (prints.length === 0) await paper.flow(PRINT_WORDS[job.language].noPrint, SMALL);
  paper.y += 8;

  // The colour that most people chose is shown large, and the others in pairs.
  const rows = [...grid.rows].sort((a, b) => b.total - a.total);
  for (let across = 1; rows.length > 0; across = 2) {
    const width = (PAGE.width - GUTTER * (across - 1)) / across;
    if (await paper.makeRoom(width / 2 + CAPTION_HEIGHT)) {
      await paper.flow(WORDS[job.language].continued(grid.name), CAPTION);
    }
    rows
      .splice(0, across)
      .forEach((row, column) =>
        drawColour(proof, grid, row, prints, { x: PAGE.left + column * (width + GUTTER), width }),
      );
    paper.y += width / 2 + 22;
  }
  paper.y += 10;
}

/** Large enough to proofread, on the first cloth that it goes on. */
async function drawDesign({ paper, job, pictures }: Proof, design: Design) {
  const { number, print, uses, size, drawn, nameCount } = design;
  const picture = pictures.get(design);
  if (!picture) return;
  const words = PRINT_WORDS[job.language];
  const grids = job.grids.filter((grid) => uses.some(({ itemId }) => itemId === grid.itemId));
  const cloth = grids[0]!.rows.toSorted((a, b) => b.total - a.total)[0]!.colour.swatch;
  const mostHeight = print.source === "names" ? 600 : 250;
  const scale = Math.min((PAGE.width - 2 * MARGIN) / picture.width, mostHeight / picture.height);
  const height = picture.height * scale + 2 * MARGIN;
  const facts = [
    grids.map(({ name }) => name).join(", "),
    size,
    nameCount > 0 && words.names(nameCount),
    drawn && words.smallestType(Math.floor(drawn.artwork.smallestPt)),
    print.picture && `${dpiOf(print.picture, print.widthMm)} dpi`,
  ];

  await paper.makeRoom(height + 50);
  await paper.flow(
    `${number} · ${words.positions[print.position]} · ${words.sources[print.source]}`,
    HEADING,
  );
  await paper.flow(facts.filter(Boolean).join(" · "), SMALL);
  const y = paper.y + 5;
  paper.rectangle({ ...PAGE.across, y }, height, { fill: cloth ?? UNDYED, outline: INK.line });
  paper.draw((pdf) => {
    pdf.translate(PAGE.left + (PAGE.width - picture.width * scale) / 2, y + MARGIN).scale(scale);
    picture.draw(pdf, inkFor(print, cloth).swatch);
  });
  paper.y = y + height + 20;
}

/** Every item in every ordered colour, and then each design by itself. */
export async function writeProof(job: DrawnJob, previews: Map<string, Buffer>): Promise<Buffer> {
  const words = PRINT_WORDS[job.language];
  const { paper, finish } = startPaper(job, words.proof);
  const designs = designsOf(job);
  const proof = {
    paper,
    job,
    pictures: new Map(designs.map((design) => [design, pictureOf(design, previews)])),
  };
  await paper.flow(job.pieces > 0 ? words.howToRead : WORDS[job.language].noOrders, SMALL);
  paper.y += 12;
  for (const grid of orderedGrids(job))
    await drawItem(proof, grid, printsOnGrid(grid, designs, job));
  for (const design of designs) await drawDesign(proof, design);
  return finish();
}
