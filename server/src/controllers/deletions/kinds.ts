import { deleteAlbumRow } from "../../models/albums";
import { deleteClass } from "../../models/classes";
import { eraseTraces } from "../../models/database/database";
import type { Deletion } from "../../models/deletions";
import { classIdsEverJoined } from "../../models/members";
import { pollById } from "../../models/polls";
import { deleteProfileRow } from "../../models/profiles";
import { deleteSome, disownSome, rowsUnder, rowsWith, type Rows } from "../../models/steps";
import { deleteThreadRow } from "../../models/threads";
import { deleteUser } from "../../models/users";
import type { Context } from "../call";
import { eraseSomeUploads } from "../media/storage";
import { discardPoll } from "../polls/lifeCycle";

interface Part {
  rows: Rows;
  /** Says how many rows it took. */
  take(context: Context, limit: number): Promise<number>;
}

interface Kind {
  /** What can be many. Each comes before whatever it would go with by cascade. */
  parts(id: string): Part[];
  /** Deletes the thing itself, in the transaction that found its parts gone. */
  finish(context: Context, id: string): Promise<unknown>;
}

const deleted = (rows: Rows): Part => ({
  rows,
  take: ({ db }, limit) => deleteSome(db, rows, limit),
});

const disowned = (rows: Rows): Part => ({
  rows,
  take: ({ db }, limit) => disownSome(db, rows, limit),
});

const erased = (table: "photos" | "files", column: string, id: string): Part => {
  const rows = rowsWith(table, column, id);
  return { rows, take: (context, limit) => eraseSomeUploads(context, rows, limit) };
};

const wholeClass: Kind = {
  parts(id) {
    const ofClass = (table: Rows["table"]) => rowsWith(table, "classId", id);
    const content = [
      ...(["reports", "comments", "posts", "threads", "texts", "quotes", "ideas"] as const),
      ...(["profiles", "printerLists", "backPrintNames", "orders", "guests"] as const),
      ...(["outbox", "broadcasts", "blocks", "timers", "changes", "memberships"] as const),
    ];
    return [
      deleted(rowsUnder("quoteLikes", "subjectId", ofClass("quotes"))),
      deleted(rowsUnder("ideaLikes", "subjectId", ofClass("ideas"))),
      deleted(rowsUnder("listTexts", "listId", ofClass("printerLists"))),
      deleted(rowsUnder("votes", "pollId", ofClass("polls"))),
      deleted(rowsUnder("voterReceipts", "pollId", ofClass("polls"))),
      deleted(rowsUnder("participations", "roundId", ofClass("rounds"))),
      deleted(rowsUnder("sentNames", "roundId", ofClass("rounds"))),
      erased("photos", "classId", id),
      erased("files", "classId", id),
      ...content.map((table) => deleted(ofClass(table))),
    ];
  },
  async finish(context, id) {
    for (const hooks of context.services.hooks) await hooks.onClassDeleted?.(context, id);
    await deleteClass(context.db, id);
    eraseTraces(context.db);
  },
};

const account: Kind = {
  parts: (id) => [
    deleted(rowsWith("comments", "authorId", id)),
    deleted(rowsUnder("comments", "profileId", rowsWith("profiles", "userId", id))),
    ...(["quoteLikes", "ideaLikes", "blocks", "handledRequests"] as const).map((table) =>
      deleted(rowsWith(table, "userId", id)),
    ),
    ...(["posts", "threads", "texts", "quotes"] as const).map((table) =>
      disowned(rowsWith(table, "authorId", id)),
    ),
    erased("photos", "uploaderId", id),
    erased("files", "uploaderId", id),
  ],
  async finish(context, userId) {
    const { db, services } = context;
    for (const classId of await classIdsEverJoined(db, userId)) {
      for (const hooks of services.hooks) {
        await hooks.onAccountDeleted?.(context, { classId, userId });
      }
    }
    await deleteUser(db, userId);
    eraseTraces(db);
  },
};

/** All that can take thousands of rows with it. */
export const KINDS: Record<Deletion["kind"], Kind> = {
  class: wholeClass,
  account,
  thread: {
    parts: (id) => [deleted(rowsWith("posts", "threadId", id))],
    finish: ({ db }, id) => deleteThreadRow(db, id),
  },
  album: {
    parts: (id) => [erased("photos", "albumId", id)],
    finish: ({ db }, id) => deleteAlbumRow(db, id),
  },
  profile: {
    parts: (id) => [
      deleted(rowsWith("comments", "profileId", id)),
      erased("photos", "profileId", id),
    ],
    finish: ({ db }, id) => deleteProfileRow(db, id),
  },
  poll: {
    parts: (id) => [
      deleted(rowsWith("votes", "pollId", id)),
      deleted(rowsWith("voterReceipts", "pollId", id)),
    ],
    async finish(context, id) {
      const poll = await pollById(context.db, id);
      if (poll) await discardPoll(context, poll);
    },
  },
};
