import { IDEA_LIMITS } from "@yearbook/common/limits/ideas";
import { DAY } from "@yearbook/common/rules/durations";
import type { Wordings } from "../../data/mail/frame";
import { deleteTopic } from "../../models/outbox";
import type { MemberContext } from "../call";
import { notify } from "../notify";
import { spend } from "../rates";

const PAGES = { motto: "ideas", mottoVote: "mottoVote" } as const;
type Topic = keyof typeof PAGES;

/** Replaces the news on this topic that still waits, so only current words are ever sent. */
export async function announce(call: MemberContext, topic: Topic, wordings: Wordings) {
  const { classId } = call;
  const limit = IDEA_LIMITS.announcementsPerDay;
  await spend(call, { key: `motto news ${classId}`, limit, windowMs: DAY });
  await notify(call, { classId, to: "everyone", page: PAGES[topic], topic, wordings });
}

/** Takes back the mail and push that still wait. */
export const unannounce = ({ db, classId }: MemberContext, topic: Topic) =>
  deleteTopic(db, classId, topic);
