import { compareNames } from "@yearbook/common/rules/names";
import type { MemberRow } from "../models/members";

/** Pairs profiles with their owners, by surname. Those of removed members drop out. */
export function withOwners<Profile extends { userId: string }>(
  profiles: readonly Profile[],
  members: readonly MemberRow[],
) {
  const byOwner = new Map(profiles.map((profile) => [profile.userId, profile]));
  return members
    .flatMap((owner) => {
      const profile = !owner.removed && byOwner.get(owner.userId);
      return profile ? [Object.assign(profile, { owner })] : [];
    })
    .sort((a, b) => compareNames(a.owner, b.owner));
}
