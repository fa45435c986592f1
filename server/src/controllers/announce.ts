import { IDEA_LIMITS } from "@yearbook/common/limits/ideas";
import { DAY } from "@yearbook/common/rules/durations";
import type { Wordings } from "../data/mail/frame";
import { deleteTopic } from "../models/outbox";
import type { MemberContext } from "./call";
import { notify } from "./notify";
import { spend } from "./rates";

const PAGES = { motto: "ideas", mottoVote: "mottoVote", designVote: "designVotes" } as const;
type Kind = keyof typeof PAGES;
/** With an id where a class can have several of a kind at once. */
type Topic = Kind | `${Kind} ${string}`;

/** Replaces the news on this topic that still waits, so only current words are ever sent. */
export async function announce(call: MemberContext, topic: Topic, wordings: Wordings) {
  const { classId } = call;
  const limit = IDEA_LIMITS.announcementsPerDay;
  await spend(call, { key: `motto news ${classId}`, limit, windowMs: DAY });
  const page = PAGES[topic.split(" ")[0] as Kind];
  await notify(call, { classId, to: "everyone", page, topic, wordings });
}

/** Takes back the mail and push that still wait. */
export const unannounce = ({ db, classId }: MemberContext, topic: Topic) =>
  deleteTopic(db, classId, topic);
