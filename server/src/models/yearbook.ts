import { isUnblocked } from "./blocks";
import { prepared } from "./database/prepared";
import type { MemberKey } from "./members";

/** Every count of the Yearbook tab, as the one row of one query. */
export const yearbookCounts = prepared(
  (db, { classId, userId, now }: MemberKey & { now: string }) => {
    const count = db.fn.countAll<number>().as("count");
    const shownBy = (author: string) => isUnblocked({ classId, userId }, author);
    const all = (table: "quotes" | "texts" | "albums", author = "authorId") =>
      db.selectFrom(table).select(count).where("classId", "=", classId).where(shownBy(author));
    const members = db
      .selectFrom("memberships")
      .select(count)
      .where("memberships.classId", "=", classId)
      .where("removed", "=", 0);
    const submitted = members
      .innerJoin("profiles", "profiles.userId", "memberships.userId")
      .where("profiles.classId", "=", classId)
      .where("status", "=", "submitted")
      .where(shownBy("profiles.userId"));
    const template = db
      .selectFrom("profileTemplates")
      .select(count)
      .where("classId", "=", classId)
      .where("fields", "!=", "[]");
    const started = db
      .selectFrom("polls")
      .select(count)
      .where("classId", "=", classId)
      .where("kind", "=", "ranking")
      .where("status", "!=", "draft");
    const open = started
      .where("status", "=", "open")
      .where((poll) => poll("closesAt", "is", null).or("closesAt", ">", now));
    const voted = open.innerJoin("voterReceipts", "pollId", "id").where("userId", "=", userId);
    const albums = all("albums", "createdBy");
    const photos = db
      .selectFrom("photos")
      .select(count)
      .where("albumId", "in", albums.clearSelect().select("id"))
      .where(shownBy("uploaderId"));
    const sponsors = db.selectFrom("sponsors").where("classId", "=", classId);
    const raised = sponsors.select(({ fn, lit }) =>
      fn.coalesce(fn.sum<number>("amountCents"), lit(0)).as("cents"),
    );

    return db.selectNoFrom([
      members.$asScalar().as("members"),
      submitted.$asScalar().as("submitted"),
      submitted.where("profiles.userId", "=", userId).$asScalar().as("ownSubmitted"),
      template.$asScalar().as("templates"),
      started.$asScalar().as("started"),
      open.$asScalar().as("open"),
      voted.$asScalar().as("voted"),
      all("quotes").$asScalar().as("quotes"),
      all("texts").$asScalar().as("texts"),
      albums.$asScalar().as("albums"),
      photos.$asScalar().as("photos"),
      sponsors.select(count).$asScalar().as("sponsors"),
      raised.$asScalar().as("raisedCents"),
    ]);
  },
);
