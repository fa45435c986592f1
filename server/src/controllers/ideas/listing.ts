import type * as api from "@yearbook/common/endpoints/ideas";
import { groupBy } from "@yearbook/common/rules/arrays";
import { sortLiked } from "@yearbook/common/rules/likes";
import type { Idea } from "@yearbook/common/schemas/ideas";
import type { Likes } from "@yearbook/common/schemas/likes";
import { ideaById, ideaLikes, ideasMergedInto, ideasOf, type IdeaRow } from "../../models/ideas";
import { nameLookup, shownName } from "../../models/members";
import { found, type Controller, type MemberContext } from "../call";

export const isListed = (idea: IdeaRow) =>
  !idea.mergedIntoId && !idea.hidden && !idea.awaitsApproval;

const isUnapprovedOfOther = ({ role, userId }: MemberContext, idea: IdeaRow) =>
  idea.awaitsApproval === 1 && role !== "organiser" && idea.authorId !== userId;

/** Only by adding the same words can a student have liked an idea that awaits approval. */
const visibleTo = (call: MemberContext, idea: IdeaRow, { liked }: Pick<Likes, "liked">) =>
  !idea.mergedIntoId &&
  (call.role === "organiser" || !idea.hidden) &&
  (liked || !isUnapprovedOfOther(call, idea));

export async function visibleIdea(call: MemberContext & { params: { id: string } }) {
  const { db, userId, params } = call;
  const idea = found(await ideaById(db, params.id));
  const likes = idea.awaitsApproval
    ? await ideaLikes.of(db, { subjectId: idea.id, userId })
    : { liked: false };
  return found(visibleTo(call, idea, likes) ? idea : undefined);
}

function present(
  call: MemberContext,
  row: IdeaRow,
  authorName: string | null,
  likes: Likes,
  merged: readonly IdeaRow[] = [],
): Idea {
  const mergedMottos = merged.flatMap(({ mottoId, text, subline, hidden }) =>
    mottoId && !hidden ? { mottoId, text, subline } : [],
  );
  return {
    authorName,
    ...row,
    ...(isUnapprovedOfOther(call, row) && { authorId: null, authorName: null }),
    ...likes,
    hidden: row.hidden === 1,
    awaitsApproval: row.awaitsApproval === 1,
    shortlisted: row.shortlisted === 1,
    mergedMottos,
    mergedMottoIds: mergedMottos.map(({ mottoId }) => mottoId),
  };
}

export async function presentIdea(call: MemberContext, row: IdeaRow) {
  const { db, classId, userId } = call;
  const authorName = await shownName(db, classId, row.authorId);
  const likes = await ideaLikes.of(db, { subjectId: row.id, userId });
  return present(call, row, authorName, likes, await ideasMergedInto(db, row.id));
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
  const merged = groupBy(rows, (row) => row.mergedIntoId);
  const items = rows
    .filter((row) => visibleTo(call, row, likesOf(row.id)))
    .map((row) => present(call, row, nameOf(row.authorId), likesOf(row.id), merged.get(row.id)));
  return { items: sortLiked(items, query.sort) };
};

export const setLike =
  (liked: boolean): Controller<typeof api.likeIdea | typeof api.unlikeIdea> =>
  async (call) => {
    const { id: subjectId } = await visibleIdea(call);
    return ideaLikes.set(call.db, { subjectId, userId: call.userId }, liked);
  };
