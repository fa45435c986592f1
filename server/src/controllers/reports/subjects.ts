import type { ReportKind } from "@yearbook/common/schemas/reports";
import { inOneLine } from "@yearbook/common/rules/ideas";
import { commentsWhere } from "../../models/comments";
import { membersOf, membershipOf } from "../../models/members";
import { postById } from "../../models/posts";
import { templateOf } from "../../models/profileTemplates";
import { quoteById } from "../../models/quotes";
import { textById } from "../../models/texts";
import { threadById } from "../../models/threads";
import { isLastOrganiser, removeMember } from "../accounts/members";
import { found, type MemberContext } from "../call";
import { deletePost } from "../forum/posts";
import { deleteThread } from "../forum/threads";
import { deleteIdea } from "../ideas/changing";
import { visibleIdea } from "../ideas/listing";
import { deletePhoto, visiblePhoto } from "../media/photos";
import { deleteText } from "../media/texts";
import { deleteComment } from "../profiles/comments";
import { deleteProfile, shownProfile } from "../profiles/gallery";
import { visibleProfile } from "../profiles/visibility";
import { deleteQuote } from "../quotes";

/** A request about one subject, in the shape that its feature's controllers take. */
export type SubjectCall = Parameters<typeof deletePost>[0] & Parameters<typeof removeMember>[0];

interface Content {
  classId: string;
  /** The person, or the author. */
  reportedId: string | null;
  isLastOrganiser?: boolean;
  paragraphs?: (string | null | undefined)[];
  photoIds?: string[];
  file?: { id: string; name: string } | null;
}

interface Subject {
  /** Refuses what does not exist, and what the caller's role may not see. */
  read(call: SubjectCall): Promise<Content>;
  remove(call: SubjectCall): Promise<void>;
}

export const subjectCall = (call: MemberContext, id: string) =>
  ({ ...call, params: { id, classId: call.classId, userId: id } }) as SubjectCall;

const written = (
  row: { classId: string; authorId: string | null },
  ...paragraphs: (string | null)[]
): Content => ({ classId: row.classId, reportedId: row.authorId, paragraphs });

/** All that reporting knows of each kind. Removal is the feature's own deletion. */
export const SUBJECTS: Record<ReportKind, Subject> = {
  thread: {
    async read({ db, params }) {
      const thread = found(await threadById(db, params.id));
      return written(thread, thread.title);
    },
    remove: deleteThread,
  },
  post: {
    async read({ db, params }) {
      const stored = await postById(db, params.id);
      const post = found(stored?.deleted ? null : stored);
      return written(post, post.body);
    },
    remove: deletePost,
  },
  comment: {
    async read({ db, params }) {
      const comment = found((await commentsWhere(db, { id: params.id }))[0]);
      return written(comment, comment.text);
    },
    remove: deleteComment,
  },
  quote: {
    async read({ db, params }) {
      const quote = found(await quoteById(db, params.id));
      return written(quote, quote.text, quote.speaker, quote.subject);
    },
    remove: deleteQuote,
  },
  text: {
    async read({ db, params }) {
      const { fileId, fileName, ...text } = found(await textById(db, params.id));
      const file = fileId ? { id: fileId, name: fileName ?? "" } : null;
      return { ...written(text, text.title, text.body), file };
    },
    remove: deleteText,
  },
  photo: {
    async read(call) {
      const { id, classId, uploaderId } = await visiblePhoto(call, call.params.id);
      return { classId, reportedId: uploaderId, photoIds: [id] };
    },
    remove: deletePhoto,
  },
  profile: {
    async read(call) {
      const profile = await visibleProfile(call, call.params.id);
      const { classId, userId, answers, photoIds } = await shownProfile(call, profile);
      const { fields } = await templateOf(call.db, classId);
      const paragraphs = fields.map(
        ({ key, label }) => answers[key] && `${label}: ${answers[key]}`,
      );
      return { classId, reportedId: userId, paragraphs, photoIds };
    },
    remove: deleteProfile,
  },
  idea: {
    async read(call) {
      const idea = await visibleIdea(call);
      return written(idea, inOneLine(idea));
    },
    remove: deleteIdea,
  },
  person: {
    async read({ db, params }) {
      const { classId, userId } = params;
      const { role } = found((await membershipOf(db, params))[0]);
      const isLast = role === "organiser" && isLastOrganiser(await membersOf(db, classId), userId);
      return { classId, reportedId: userId, isLastOrganiser: isLast };
    },
    remove: removeMember,
  },
};
