import { classPagePath, type AppPage } from "@yearbook/common/rules/links";
import { framed, type Wordings } from "../data/mail/frame";
import { classById } from "../models/classes";
import { deleteEntriesOnTopic, enqueue, type OutboxEntry } from "../models/outbox";
import { recipientRows } from "../models/recipients";
import type { Context } from "./call";

export interface Notice {
  classId: string;
  /** Removed members are never told, even if listed. */
  to: "everyone" | "organisers" | readonly string[];
  /** The page that the mail's link and a tap on the push open. */
  page: AppPage;
  /** A function gives each person their own words. */
  wordings: Wordings | ((userId: string) => Wordings);
  mailOnly?: boolean;
  /** Takes the place of the class's notices on this topic that still wait for these recipients. */
  topic?: string;
  /** The broadcast whose card counts these mails. */
  broadcastId?: string;
}

/** Queues the same mail, about this class, for each of these operators. */
export const mailOperators = (
  { db, now }: Context,
  classId: string,
  addresses: readonly string[],
  mail: { subject: string; text: string },
) =>
  enqueue(
    db,
    now,
    addresses.map((target) => ({ kind: "mail", classId, target, payload: JSON.stringify(mail) })),
  );

/** Queues a mail for each recipient and a push for each of their devices. Returns how many people. */
export async function notify({ services, db, now }: Context, notice: Notice): Promise<number> {
  const { classId, to, wordings, topic = null, broadcastId = null } = notice;
  if (to.length === 0) return 0;
  const rows = await recipientRows(db, classId, typeof to === "string" ? undefined : to);
  const schoolClass = await classById(db, classId);
  const path = classPagePath(notice.page, classId);
  const link = services.settings.publicUrl + path;
  const pushPlatforms = notice.mailOnly ? [] : services.pusher.platforms;

  const mails = new Map<string, OutboxEntry>();
  const pushes: OutboxEntry[] = [];
  for (const { userId, email, language, role, pushToken, pushPlatform: platform } of rows) {
    if (to === "organisers" && role !== "organiser") continue;
    const own = typeof wordings === "function" ? wordings(userId) : wordings;
    const { subject, body } = own[language];
    const mail = { subject, text: framed(body, language, link, schoolClass) };
    const about = { userId, classId, topic, broadcastId };
    mails.set(userId, { kind: "mail", ...about, target: email, payload: JSON.stringify(mail) });
    if (pushToken && platform && pushPlatforms.includes(platform)) {
      const payload = JSON.stringify({ platform, title: subject, body, path });
      pushes.push({ kind: "push", ...about, target: pushToken, payload });
    }
  }
  if (topic) await deleteEntriesOnTopic(db, classId, topic, [...mails.keys()]);
  await enqueue(db, now, [...mails.values(), ...pushes]);
  return mails.size;
}
