interface Candidate {
  displayName: string;
  joinedAt: string;
}

/** Someone who signed in and stopped there has none. */
export const hasName = ({ displayName }: Pick<Candidate, "displayName">): boolean =>
  displayName !== "";

/** Who takes over from a last organiser who chose nobody: the longest-standing who has a name. */
export function defaultHeir<Member extends Candidate>(members: readonly Member[]) {
  const byJoining = [...members].sort((a, b) => Date.parse(a.joinedAt) - Date.parse(b.joinedAt));
  return byJoining.find(hasName) ?? byJoining[0];
}
