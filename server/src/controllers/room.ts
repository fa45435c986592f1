import { CLOTHING_LIMITS } from "@yearbook/common/limits/clothing";
import { FORUM_LIMITS } from "@yearbook/common/limits/forum";
import { PROFILE_LIMITS } from "@yearbook/common/limits/profiles";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { sizeInWords } from "@yearbook/common/rules/fileSizes";
import { countRecords } from "../models/classes";
import type { OrderRow } from "../models/clothing/orders";
import type { Db } from "../models/database/database";
import { countOrdersOf, countWritten, uploadedBytes } from "../models/usage";
import type { MemberContext } from "./call";

const WRITTEN = {
  threads: {
    own: { limit: FORUM_LIMITS.threadsPerMember, code: "too_many_own_threads" },
    all: { limit: FORUM_LIMITS.threadsPerClass, code: "too_many_threads" },
  },
  posts: {
    own: { limit: FORUM_LIMITS.postsPerMember, code: "too_many_own_posts" },
    all: { limit: FORUM_LIMITS.postsPerClass, code: "too_many_posts" },
  },
  comments: {
    own: { limit: PROFILE_LIMITS.commentsPerMember, code: "too_many_own_comments" },
    all: { limit: PROFILE_LIMITS.commentsPerClass, code: "too_many_class_comments" },
  },
} as const;

/** A member's own share is smaller than the class's, so that nobody fills the class alone. */
export async function requireRoomToWrite(
  { db, classId, userId: authorId }: MemberContext,
  table: keyof typeof WRITTEN,
): Promise<void> {
  const { own, all } = WRITTEN[table];
  if ((await countWritten(db, table, { classId, authorId })) >= own.limit) {
    throw new Refusal(own.code, { limit: own.limit });
  }
  if ((await countRecords(db, table, classId)) >= all.limit) {
    throw new Refusal(all.code, { limit: all.limit });
  }
}

/** Counting a whole class's orders takes longer than placing one, so most orders skip that. */
export async function requireRoomToOrder(db: Db, { classId, userId, guestId }: OrderRow) {
  const { ordersPerPerson, ordersPerClass, ordersAlwaysAllowed } = CLOTHING_LIMITS;
  const count = async (whose: keyof typeof countOrdersOf, ownerId: string) =>
    (await countOrdersOf[whose](db, { classId, ownerId }))[0]?.count ?? 0;
  const own = await (userId ? count("member", userId) : count("guest", guestId ?? ""));
  if (own >= ordersPerPerson) throw new Refusal("too_many_orders", { limit: ordersPerPerson });
  // A guest goes with their last active order, so their own count proves nothing.
  const isChecked = !userId || (own > 0 && own % ordersAlwaysAllowed === 0);
  if (isChecked && (await count("class", classId)) >= ordersPerClass) {
    throw new Refusal("too_many_class_orders", { limit: ordersPerClass });
  }
}

/** A person gets no more than a class does, or founding classes would multiply their room. */
export async function requireRoomToStore(
  { db, services, classId, userId: uploaderId }: MemberContext,
  bytes = 1,
): Promise<void> {
  const { classStorageBytes } = services.settings;
  const details = { limit: sizeInWords(classStorageBytes) };
  if ((await uploadedBytes(db, { classId })) + bytes > classStorageBytes) {
    throw new Refusal("class_storage_full", details);
  }
  if ((await uploadedBytes(db, { uploaderId })) + bytes > classStorageBytes) {
    throw new Refusal("own_storage_full", details);
  }
}
