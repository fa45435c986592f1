import { spellFact, spellText } from "@yearbook/common/rules/printer/changeWords";
import { hasChanges, signed, variantName } from "@yearbook/common/rules/printer/lists";
import { INK, PAGE, type Paper, type TextStyle } from "../writers/pdf/paper";
import { BOLD, PLAIN } from "../writers/pdf/textStyles";
import type { PrintJob } from "./job";
import { WORDS } from "./words";

/**
 * This list's changes, then those of earlier lists that changed anything to print, since the
 * printer may not have been sent every list.
 */
const changeSteps = ({ list, earlierLists }: PrintJob) =>
  [list, ...earlierLists].flatMap(({ number, changes }) =>
    changes && (number === list.number || hasChanges(changes)) ? [{ number, ...changes }] : [],
  );

export async function drawChanges(paper: Paper, job: PrintJob): Promise<void> {
  const words = WORDS[job.language];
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
  for (const { number, quantities, renamed, texts, facts } of steps) {
    await gap();
    if (number === job.list.number)
      await line(words.changesSince(number - 1), { ...BOLD, size: 12 });
    else await line(words.earlierChanges(number), BOLD);
    if (quantities.length === 0) await line(words.sameQuantities, PLAIN);
    for (const change of quantities)
      await line(variantName(change), PLAIN, signed(change.difference));
    for (const { from, to } of renamed) await line(words.renamed(from, to), PLAIN);
    for (const fact of facts) await line(spellFact(fact, job.language), PLAIN);
    if (texts.length > 0) await line(`${words.personalTexts}:`, PLAIN);
    for (const change of texts) {
      await line(spellText(change, job.language), PLAIN, signed(change.difference));
    }
  }
  await gap();
  await line(words.changesIncluded, { size: 9 });
  await gap();
  paper.y += 16;
}
