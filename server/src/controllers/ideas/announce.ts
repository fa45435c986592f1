import { IDEA_LIMITS } from "@yearbook/common/limits/ideas";
import { DAY } from "@yearbook/common/rules/durations";
import type { MemberContext } from "../call";
import { notify, type Notice } from "../notify";
import { spend } from "../rates";

export async function announce(call: MemberContext, notice: Pick<Notice, "page" | "wordings">) {
  const { classId } = call;
  const limit = IDEA_LIMITS.announcementsPerDay;
  await spend(call, { key: `motto news ${classId}`, limit, windowMs: DAY });
  await notify(call, { classId, to: "everyone", ...notice });
}
