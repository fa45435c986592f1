import type * as api from "@yearbook/common/endpoints/ideas";
import { sortLiked } from "@yearbook/common/rules/likes";
import type { Idea } from "@yearbook/common/schemas/ideas";
import type { Likes } from "@yearbook/common/schemas/likes";
import { ideaById, ideaLikes, ideasMergedInto, ideasOf, type IdeaRow } from "../../models/ideas";
import { nameLookup, shownName } from "../../models/members";
import { found, type Controller, type MemberContext } from "../call";

export const isListed = (idea: IdeaRow) => !idea.mergedIntoId && !idea.hidden;

const visibleTo = ({ role }: MemberContext, idea: IdeaRow) =>
  role === "organiser" ? !idea.mergedIntoId : isListed(idea);

export async function visibleIdea(call: MemberContext & { params: { id: string } }) {
  const idea = await ideaById(call.db, call.params.id);
  return found(idea && visibleTo(call, idea) ? idea : undefined);
}

const present = (
  row: IdeaRow,
  authorName: string | null,
  likes: Likes,
  merged: readonly IdeaRow[] = [],
): Idea => ({
  authorName,
  ...row,
  ...likes,
  hidden: row.hidden === 1,
  shortlisted: row.shortlisted === 1,
  mergedMottoIds: merged.flatMap(({ mottoId }) => mottoId ?? []),
});

export async function presentIdea({ db, classId, userId }: MemberContext, row: IdeaRow) {
  const authorName = await shownName(db, classId, row.authorId);
  const likes = await ideaLikes.of(db, { subjectId: row.id, userId });
  return present(row, authorName, likes, await ideasMergedInto(db, row.id));
}

export const getIdea: Controller<typeof api.getIdea> = async (call) =>
  presentIdea(call, await visibleIdea(call));

export const rereadIdea = async (call: MemberContext, id = "") =>
  presentIdea(call, await visibleIdea({ ...call, params: { id } }));

export const listIdeas: Controller<typeof api.listIdeas> = async (call) => {
  const { db, classId, query } = call;
  const rows = await ideasOf(db, call);
  const nameOf = await nameLookup(db, classId);
  const likesOf = await ideaLikes.lookup(db, call);
  const merged = new Map<string, IdeaRow[]>();
  for (const row of rows) {
    if (row.mergedIntoId)
      merged.set(row.mergedIntoId, [...(merged.get(row.mergedIntoId) ?? []), row]);
  }
  const items = rows
    .filter((row) => visibleTo(call, row))
    .map((row) => present(row, nameOf(row.authorId), likesOf(row.id), merged.get(row.id)));
  return { items: sortLiked(items, query.sort) };
};

export const setLike =
  (liked: boolean): Controller<typeof api.likeIdea | typeof api.unlikeIdea> =>
  async (call) => {
    const { id: subjectId } = await visibleIdea(call);
    return ideaLikes.set(call.db, { subjectId, userId: call.userId }, liked);
  };
