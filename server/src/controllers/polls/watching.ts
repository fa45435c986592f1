import { pollById } from "../../models/polls";
import { openTurnouts } from "../../models/votes";
import type { MemberContext } from "../call";

/** A vote leaves no mark, since that could tell when it was cast. The turnout stands in for one. */
export const watchTurnouts = ({ db, classId }: MemberContext) => openTurnouts(db, { classId });

type PollWrite = MemberContext & { params: Record<string, string>; body?: { status?: string } };

export async function pollAudience({ db, params, body }: PollWrite) {
  const { status = "draft" } = (params.id ? await pollById(db, params.id) : body) ?? {};
  return status === "draft" ? "organisers" : "class";
}
