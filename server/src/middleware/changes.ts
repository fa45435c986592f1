import type { MemberContext } from "../controllers/call";
import { noteChange, type Audience } from "../models/changes";
import { classesOf } from "../models/classes";
import type { Route } from "../routes/route";

const BY_ACCESS = {
  public: "nobody",
  user: "writer",
  member: "class",
  organiser: "class",
  operator: "operators",
} as const;

/** Runs a write, and records it for the change feed in the same transaction. */
export async function recorded<Result>(
  { endpoint, tells = BY_ACCESS[endpoint.access] }: Route,
  admitted: object,
  work: () => Promise<Result>,
): Promise<Result> {
  const call = admitted as MemberContext;
  const { db, userId } = call;

  async function note(audience: Audience) {
    if (audience !== "class" || call.classId) return noteChange(db, audience, call);
    for (const { id: classId } of await classesOf(db, userId)) {
      await noteChange(db, audience, { classId, userId });
    }
  }

  if (typeof tells !== "function") {
    // Beforehand, since the write may end the account that the row belongs to.
    for (const audience of [tells].flat()) await note(audience);
    return work();
  }
  const before = await tells(call as never);
  const result = await work();
  for (const audience of new Set([before, await tells(call as never)])) await note(audience);
  return result;
}
