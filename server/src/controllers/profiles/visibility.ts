import { Refusal } from "@yearbook/common/refusals/refusal";
import { membershipOf } from "../../models/members";
import { profileWhere, type ProfileRow } from "../../models/profiles";
import { found, type Context, type MemberContext } from "../call";

/** A draft is its owner's alone, even from organisers. A removed member's profile is nobody's. */
export async function visibleProfile(context: MemberContext, id: string): Promise<ProfileRow> {
  const profile = found(await profileWhere(context.db, { id }));
  if (profile.userId === context.userId) return profile;
  const [owner] = await membershipOf(context.db, profile);
  if (profile.status !== "submitted" || owner?.removed !== 0) throw new Refusal("not_found");
  return profile;
}

export async function profileAudience({ db }: Context, which: Parameters<typeof profileWhere>[1]) {
  return (await profileWhere(db, which))?.status === "submitted" ? "class" : "writer";
}
