import type { Idea } from "@yearbook/common/schemas/ideas";

/** The key of the sentence that says what adding or saving an idea did. */
export function addedText({ isNew, awaitsApproval }: Idea & { isNew: boolean }) {
  if (awaitsApproval) return "save.awaits";
  return isNew ? "save.added" : "save.liked";
}
