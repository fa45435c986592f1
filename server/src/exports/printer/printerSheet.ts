import { onOneLine, spellDay } from "@yearbook/common/rules/printer/changeWords";
import { designsOf, printsOnGrid } from "../prints/designs";
import { INK, PAGE, type Paper, type TextStyle } from "../writers/pdf/paper";
import { BOLD, HEADING, PLAIN } from "../writers/pdf/textStyles";
import { drawChanges } from "./changeBox";
import { orderedGrids, type DrawnJob, type PrintJob } from "./job";
import { startPaper } from "./letterhead";
import { personalTextGroups, type TextGroup } from "./personalTexts";
import { drawGrid } from "./sheetGrid";
import { WORDS, type Words } from "./words";

const LABEL: TextStyle = { size: 8.5, colour: INK.grey };

// Line breaks would let a short contact outgrow the page.
const CONTACT_LINES = 6;

function drawKeyFacts(paper: Paper, { pieces, details, language }: PrintJob, words: Words) {
  const { deliveryDate } = details;
  const date = deliveryDate && spellDay(deliveryDate, language);
  const lines = details.contact.split(/\n+/);
  const contact = lines.join(lines.length > CONTACT_LINES ? " · " : "\n");
  const facts = [
    { label: words.total, text: words.pieces(pieces), style: HEADING, x: 0, width: 110 },
    { label: words.delivery, text: date, style: HEADING, x: 122, width: 150 },
    { label: words.contact, text: contact, style: PLAIN, x: 284, width: PAGE.width - 284 },
  ];
  const top = paper.y;
  for (const { label, text, style, x, width } of facts) {
    const box = { x: PAGE.left + x, y: top, width };
    box.y += paper.write(label, box, LABEL);
    // What was left open becomes a line to fill in by hand.
    if (!text)
      paper.rectangle({ ...box, y: box.y + 17, width: width - 12 }, 0.5, { fill: INK.grey });
    paper.y = Math.max(paper.y, box.y + paper.write(text || " ", box, text ? style : HEADING));
  }
}

async function drawRemarks(paper: Paper, job: PrintJob, words: Words) {
  const { motto, details, backPrints } = job;
  const contents = orderedGrids(job).map(({ pieces, name }) => `${pieces}\u00a0×\u00a0${name}`);
  const remarks = [
    [words.items, contents.join(", ")],
    [words.motto, onOneLine(motto)],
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

async function drawPersonalTexts(paper: Paper, groups: TextGroup[], words: Words) {
  const [first] = groups;
  if (!first) return;
  await paper.makeRoom(48);
  await paper.flow(`${first.item}: ${first.label}`, BOLD);
  for (const { colour, size, texts } of groups) {
    await paper.flow(`${colour}, ${size}: ${texts.map(words.quoted).join(", ")}`, PLAIN);
  }
  paper.y += 14;
}

/** What the print shop needs, and no more: it shows no price, nor who ordered what. */
export async function writePrinterSheet(job: DrawnJob): Promise<Buffer> {
  const words = WORDS[job.language];
  const { paper, finish } = startPaper(job, words.printOrder);
  drawKeyFacts(paper, job, words);
  await drawRemarks(paper, job, words);
  await drawChanges(paper, job);
  const groups = personalTextGroups(job);
  const designs = designsOf(job);
  for (const grid of orderedGrids(job)) {
    await drawGrid(paper, grid, printsOnGrid(grid, designs, job), words);
    await drawPersonalTexts(
      paper,
      groups.filter(({ itemId }) => itemId === grid.itemId),
      words,
    );
  }
  if (job.pieces === 0) await paper.flow(words.noOrders, PLAIN);
  return finish();
}
