import { formatInstant } from "@yearbook/common/rules/timeZones";
import { INK, PAGE, Paper } from "../writers/pdf/paper";
import { BOLD } from "../writers/pdf/textStyles";
import { classTitle, listTitle, type PrintJob } from "./job";
import { WORDS } from "./words";

const STAMP_WIDTH = 150;

/** Starts a document with its title, the class and the list's number. Every PDF opens this way. */
export function startPaper(job: PrintJob, title: string) {
  const { schoolClass, roundName, list, language } = job;
  const words = WORDS[language];
  const listName = words.list(list.number);
  const reference = `${title} · ${classTitle(schoolClass)} · ${listTitle(job)}`;
  const paper = new Paper(reference, language, list.createdAt);

  const left = { x: PAGE.left, width: PAGE.width - STAMP_WIDTH - 16 };
  let y = PAGE.top;
  y += paper.write(title, { ...left, y }, { size: 24, weight: "bold" });
  y += paper.write(schoolClass.school, { ...left, y }, { size: 12, weight: "bold" });
  const subtitle = [classTitle(schoolClass), roundName].filter(Boolean).join(" · ");
  y += paper.write(subtitle, { ...left, y }, { size: 12 });

  const right = { x: PAGE.right - STAMP_WIDTH, width: STAMP_WIDTH, align: "right" } as const;
  let stamp = PAGE.top;
  stamp += paper.write(listName, { ...right, y: stamp }, { size: 24, weight: "bold" }) + 2;
  const date = formatInstant(list.createdAt, schoolClass.timeZone, language, "date");
  stamp += paper.write(date, { ...right, y: stamp }, { size: 10, colour: INK.grey }) + 2;
  if (list.number > 1) {
    const replaces = words.replaces(list.number - 1);
    paper.write(replaces, { ...right, y: stamp }, BOLD);
  }

  paper.rule(y + 9, 1.5, INK.black);
  paper.y = y + 20;
  return { paper, finish: () => paper.finish(reference, words.page) };
}
