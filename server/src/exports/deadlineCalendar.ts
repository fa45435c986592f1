import { CLOTHING_LIMITS } from "@yearbook/common/limits/clothing";
import type { Language } from "@yearbook/common/schemas/basics";
import type { ClassRow } from "../models/classes";
import { downloadName } from "./downloadName";
import { classTitle } from "./printer/job";

const WORDS = {
  en: { title: "Order deadline", body: "Order, change or cancel your class clothing until then:" },
  de: { title: "Bestellfrist", body: "Bis dahin kannst du bestellen, ändern oder stornieren:" },
};

interface DeadlineEvent {
  /** By its id and revision, a calendar moves the entry that it has instead of adding another. */
  round: { id: string; revision: number; name: string; deadline: string };
  schoolClass: ClassRow;
  url: string;
  language: Language;
  now: string;
}

export async function writeDeadlineCalendar({
  round,
  schoolClass,
  url,
  language,
  now,
}: DeadlineEvent) {
  const { default: ical, ICalAlarmType } = await import("ical-generator");
  const { title, body } = WORDS[language];
  const calendar = ical({ prodId: { company: "Yearbook Planner", product: "Clothing" } });
  calendar.createEvent({
    id: round.id,
    sequence: round.revision,
    stamp: new Date(now),
    start: new Date(round.deadline),
    summary: `${title}: ${round.name || classTitle(schoolClass)}`,
    description: `${body} ${url}`,
    url,
    alarms: [{ type: ICalAlarmType.display, trigger: CLOTHING_LIMITS.reminderLeadHours * 3600 }],
  });
  return {
    fileName: downloadName(title, schoolClass, ".ics"),
    body: Buffer.from(`${calendar}\r\n`),
  };
}
