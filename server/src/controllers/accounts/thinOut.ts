import type * as api from "@yearbook/common/endpoints/accounts";
import { lockClass } from "../../models/classes";
import { classIdsEverJoined, countMembers } from "../../models/members";
import {
  deleteSurplus,
  disownSurplus,
  profilesWithoutPhotos,
  rowsUnder,
  rowsWith,
} from "../../models/steps";
import type { Call, Context } from "../call";
import { eraseSurplusUploads } from "../media/storage";
import { chosenHeirId } from "./deleteAccount";

async function firstWithSurplus<Item>(items: Item[], thinOut: (item: Item) => Promise<boolean>) {
  for (const item of items) if (await thinOut(item)) return true;
  return false;
}

async function thinOutClass(context: Context, classId: string): Promise<boolean> {
  const ofClass = (table: Parameters<typeof rowsWith>[0]) => rowsWith(table, "classId", classId);
  // Each comes before whatever it would go with by cascade.
  const content = [
    rowsUnder("quoteLikes", "subjectId", ofClass("quotes")),
    rowsUnder("ideaLikes", "subjectId", ofClass("ideas")),
    rowsUnder("listTexts", "listId", ofClass("printerLists")),
    ofClass("printerLists"),
    rowsUnder("votes", "pollId", ofClass("polls")),
    rowsUnder("voterReceipts", "pollId", ofClass("polls")),
    ...(["comments", "posts", "threads", "texts", "quotes", "orders", "outbox"] as const).map(
      ofClass,
    ),
    ofClass("backPrintNames"),
    profilesWithoutPhotos(classId),
  ];
  return (
    (await firstWithSurplus(content, (rows) => deleteSurplus(context.db, rows))) ||
    (await eraseSurplusUploads(context, "classId", classId))
  );
}

async function thinOutPerson(context: Context, userId: string): Promise<boolean> {
  const { db } = context;
  const owned = [
    rowsWith("comments", "authorId", userId),
    rowsUnder("comments", "profileId", rowsWith("profiles", "userId", userId)),
    ...(["quoteLikes", "ideaLikes", "handledRequests"] as const).map((table) =>
      rowsWith(table, "userId", userId),
    ),
  ];
  const written = (["posts", "threads", "texts", "quotes"] as const).map((table) =>
    rowsWith(table, "authorId", userId),
  );
  return (
    (await firstWithSurplus(owned, (rows) => deleteSurplus(db, rows))) ||
    (await firstWithSurplus(written, (rows) => disownSurplus(db, rows))) ||
    (await eraseSurplusUploads(context, "uploaderId", userId))
  );
}

/** One step of deleting a large account, and the classes that go with it. */
export async function thinOutAccount(call: Call<typeof api.deleteMe>): Promise<boolean> {
  const { db, userId } = call;
  const deserted: string[] = [];
  for (const classId of await classIdsEverJoined(db, userId)) {
    await lockClass(db, classId);
    const heirId = chosenHeirId(call, classId);
    // The deletion may be refused over this heir, and then nothing must be missing.
    if (heirId && (heirId === userId || !(await countMembers(db, classId, [heirId])))) return false;
    const own = await countMembers(db, classId, [userId]);
    if ((await countMembers(db, classId)) === own) deserted.push(classId);
  }
  return (
    (await firstWithSurplus(deserted, (classId) => thinOutClass(call, classId))) ||
    thinOutPerson(call, userId)
  );
}
