import { sumOf } from "@yearbook/common/rules/arrays";
import { formatMoney } from "@yearbook/common/rules/money";
import { withNamesakeNumber } from "@yearbook/common/rules/names";
import { variantName } from "@yearbook/common/rules/printer/lists";
import type { Language } from "@yearbook/common/schemas/basics";
import { surnameCell } from "../names";
import { INK, PAGE, type Paper, type TextStyle } from "../writers/pdf/paper";
import type { PrintJob } from "./job";
import { startPaper } from "./letterhead";
import type { Parcel } from "./snapshot";
import { WORDS, type Words } from "./words";

const PLAIN: TextStyle = { size: 9.5 };
const BOLD: TextStyle = { size: 9.5, weight: "bold" };
const SMALL: TextStyle = { size: 8, colour: INK.grey };

const COLUMNS = {
  surname: { x: PAGE.left + 24, width: 106 },
  firstName: { x: PAGE.left + 136, width: 100 },
  orders: { x: PAGE.left + 242, width: 200 },
  sum: { x: PAGE.right - 68, width: 64, align: "right" },
} as const;
const PADDING = 4;
const TICK_BOX = 10;

function drawHeader(paper: Paper, words: Words) {
  paper.rectangle({ ...PAGE.across, y: paper.y }, 20, { fill: INK.tint });
  for (const column of ["surname", "firstName", "orders", "sum"] as const) {
    paper.write(words[column], { ...COLUMNS[column], y: paper.y + 3.5 }, BOLD);
  }
  paper.y += 20;
}

async function drawParcel(
  paper: Paper,
  { owner, orders }: Parcel,
  sum: string,
  language: Language,
) {
  const words = WORDS[language];
  const surname = surnameCell(owner, language);
  const firstName = withNamesakeNumber(owner.firstName, owner.namesakeNumber);
  const remark = owner.kind === "member" ? "" : words[owner.kind];
  const lines = orders.map(({ quantity, item, size, colour, personalText }) => {
    const variant = variantName({ item: item.name, size: size.name, colour: colour.name });
    // A second piece is easily overlooked at the table.
    const style = quantity > 1 ? BOLD : PLAIN;
    const text = `${quantity} × ${variant}${personalText ? `, ${words.quoted(personalText)}` : ""}`;
    return { text, style, height: paper.heightOf(text, COLUMNS.orders.width, style) };
  });
  const surnameHeight = paper.heightOf(surname, COLUMNS.surname.width, BOLD);
  const nameHeight = Math.max(
    surnameHeight + (remark ? paper.heightOf(remark, COLUMNS.surname.width, SMALL) : 0),
    paper.heightOf(firstName, COLUMNS.firstName.width, PLAIN),
  );
  const height = Math.max(
    nameHeight,
    sumOf(lines, (line) => line.height),
  );
  if (await paper.makeRoom(Math.min(height, PAGE.bottom / 2) + 2 * PADDING))
    drawHeader(paper, words);

  const y = (paper.y += PADDING);
  paper.rectangle({ x: PAGE.left + 5, y: y + 1.5, width: TICK_BOX }, TICK_BOX, {
    outline: INK.black,
  });
  paper.write(surname, { ...COLUMNS.surname, y }, BOLD);
  if (remark) paper.write(remark, { ...COLUMNS.surname, y: y + surnameHeight }, SMALL);
  paper.write(firstName, { ...COLUMNS.firstName, y }, PLAIN);
  paper.write(sum, { ...COLUMNS.sum, y }, PLAIN);

  let nameEnd = y + nameHeight;
  for (const line of lines) {
    if (await paper.makeRoom(line.height)) {
      drawHeader(paper, words);
      const box = { ...COLUMNS.surname, y: (paper.y += PADDING) };
      nameEnd = box.y + paper.write(words.continued(surname), box, PLAIN);
    }
    paper.y += paper.write(line.text, { ...COLUMNS.orders, y: paper.y }, line.style);
  }
  paper.y = Math.max(paper.y, nameEnd) + PADDING;
  paper.rule(paper.y);
}

/** Who gets what, by surname, with a box to tick and each person's sum. */
export async function writeHandOutList(job: PrintJob): Promise<Buffer> {
  const { parcels, language } = job;
  const words = WORDS[language];
  const money = (cents: number) => formatMoney(cents, job.schoolClass.currency, language);
  const { paper, finish } = startPaper(job, words.handOutList);
  drawHeader(paper, words);
  for (const parcel of parcels) {
    await drawParcel(paper, parcel, money(parcel.sumCents), language);
  }

  await paper.makeRoom(24);
  paper.rule(paper.y, 1, INK.black);
  const y = paper.y + PADDING;
  paper.write(words.total, { ...COLUMNS.surname, y }, BOLD);
  paper.write(words.people(parcels.length), { ...COLUMNS.firstName, y }, BOLD);
  paper.write(words.pieces(job.pieces), { ...COLUMNS.orders, y }, BOLD);
  const value = money(job.valueCents);
  paper.write(
    value,
    { ...COLUMNS.sum, x: COLUMNS.sum.x - 60, width: COLUMNS.sum.width + 60, y },
    BOLD,
  );
  return finish();
}
