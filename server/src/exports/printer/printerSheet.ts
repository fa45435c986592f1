import { signed, variantName } from "@yearbook/common/rules/printer/lists";
import { formatInstant } from "@yearbook/common/rules/timeZones";
import { INK, PAGE, type Paper, type TextStyle } from "../writers/pdf/paper";
import { changeSteps, orderedGrids, type PrintJob } from "./job";
import { startPaper } from "./letterhead";
import { drawGrid } from "./sheetGrid";
import { WORDS, type Words } from "./words";

const LABEL: TextStyle = { size: 8.5, colour: INK.grey };
const PLAIN: TextStyle = { size: 10 };
const BOLD: TextStyle = { size: 10, weight: "bold" };
const LARGE: TextStyle = { size: 14, weight: "bold" };

// Line breaks would let a short contact outgrow the page.
const CONTACT_LINES = 6;

function drawKeyFacts(paper: Paper, { pieces, details, language }: PrintJob, words: Words) {
  const { deliveryDate } = details;
  const date = deliveryDate && formatInstant(`${deliveryDate}T00:00Z`, "UTC", language, "date");
  const lines = details.contact.split(/\n+/);
  const contact = lines.join(lines.length > CONTACT_LINES ? " · " : "\n");
  const facts = [
    { label: words.total, text: words.pieces(pieces), style: LARGE, x: 0, width: 110 },
    { label: words.delivery, text: date, style: LARGE, x: 122, width: 150 },
    { label: words.contact, text: contact, style: PLAIN, x: 284, width: PAGE.width - 284 },
  ];
  const top = paper.y;
  for (const { label, text, style, x, width } of facts) {
    const box = { x: PAGE.left + x, y: top, width };
    box.y += paper.write(label, box, LABEL);
    // What was left open becomes a line to fill in by hand.
    if (!text)
      paper.rectangle({ ...box, y: box.y + 17, width: width - 12 }, 0.5, { fill: INK.grey });
    paper.y = Math.max(paper.y, box.y + paper.write(text || " ", box, text ? style : LARGE));
  }
}

async function drawRemarks(paper: Paper, job: PrintJob, words: Words) {
  const { motto, details, backPrints } = job;
  const contents = orderedGrids(job).map(({ pieces, name }) => `${pieces}\u00a0×\u00a0${name}`);
  const remarks = [
    [words.items, contents.join(", ")],
    [words.motto, motto.replace("\n", " – ")],
    [words.backPrint, backPrints.length > 0 ? words.backPrintNote(backPrints.length) : ""],
    [words.note, details.note],
  ] as const;
  for (const [label, text] of remarks.filter(([, text]) => text)) {
    paper.y += 6;
    await paper.flow(label, LABEL);
    await paper.flow(text, PLAIN);
  }
  paper.rule(paper.y + 10);
  paper.y += 22;
}

async function drawChanges(paper: Paper, job: PrintJob, words: Words) {
  const steps = changeSteps(job);
  if (steps.length === 0) return;

  async function line(text: string, style: TextStyle, figure?: string) {
    const box = { x: PAGE.left + (figure ? 52 : 14), width: PAGE.width - 66 };
    const height = paper.heightOf(text, box.width, style) + 3;
    await paper.makeRoom(height);
    const { y } = paper;
    // Strips overlap a little, or viewers show hairlines between them.
    paper.rectangle({ ...PAGE.across, y }, height + 1, { fill: INK.notice });
    paper.rectangle({ x: PAGE.left, y, width: 3 }, height + 1, { fill: INK.black });
    if (figure) paper.write(figure, { x: PAGE.left + 6, y, width: 38, align: "right" }, BOLD);
    paper.write(text, { ...box, y }, style);
    paper.y += height;
  }

  const gap = () => line("", { size: 3 });
  for (const { number, quantities, renamed } of steps) {
    await gap();
    if (number === job.list.number)
      await line(words.changesSince(number - 1), { ...BOLD, size: 12 });
    else await line(words.earlierChanges(number), BOLD);
    if (quantities.length === 0) await line(words.sameQuantities, PLAIN);
    for (const change of quantities)
      await line(variantName(change), PLAIN, signed(change.difference));
    for (const { from, to } of renamed) await line(words.renamed(from, to), PLAIN);
  }
  await gap();
  await line(words.changesIncluded, { size: 9 });
  await gap();
  paper.y += 16;
}

/** What the print shop needs, and no more: it names no student and shows no price. */
export async function writePrinterSheet(job: PrintJob): Promise<Buffer> {
  const words = WORDS[job.language];
  const { paper, finish } = startPaper(job, words.printOrder);
  drawKeyFacts(paper, job, words);
  await drawRemarks(paper, job, words);
  await drawChanges(paper, job, words);
  for (const grid of orderedGrids(job)) await drawGrid(paper, grid, words);
  if (job.pieces === 0) await paper.flow(words.noOrders, PLAIN);
  return finish();
}
