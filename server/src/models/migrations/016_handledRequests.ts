import { hash } from "node:crypto";
import { sql } from "kysely";
import { eraseTraces, type Db } from "../database/database";
import { addIndex, ownedBy, required } from "./columns";

const ROWS_AT_ONCE = 500;

/** The fields of a stored reply that hold none of a person's words, and that a repeat needs. */
const KEPT = ["id", "isNew", "likeCount", "liked", "moved", "reminded"];
const KEPT_OF_ORDER = [
  ...["id", "itemId", "size", "colour", "sizeId", "colourId", "quantity", "status"],
  ...["orderedPriceCents", "version", "updatedAt"],
];

const digest = (text: string) => hash("sha256", text, "base64url");

function outcomeOf(reply: string | null): string | null {
  if (!reply) return null;
  const fields = JSON.parse(reply) as object;
  return JSON.stringify(fields, "orderedPriceCents" in fields ? KEPT_OF_ORDER : KEPT);
}

type Answer = Record<"userId" | "key" | "requestHash" | "createdAt", string> & {
  reply: string | null;
};

async function copyAnswers(db: Db): Promise<void> {
  for (let last = { userId: "", key: "" }; ;) {
    const { rows } = await sql<Answer>`
      select * from answers where ("userId", key) > (${last.userId}, ${last.key})
      order by "userId", key limit ${ROWS_AT_ONCE}`.execute(db);
    if (rows.length === 0) return;
    const copies = rows.map(({ userId, key, requestHash, reply, createdAt }) => {
      last = { userId, key };
      return { userId, keyHash: digest(key), requestHash, outcome: outcomeOf(reply), createdAt };
    });
    await db.insertInto("handledRequests").values(copies).execute();
  }
}

type Upload = Record<"id" | "classId" | "uploaderId" | "uploadKey", string> & {
  albumId: string | null;
};

/** An id begins with the time at which it was made. */
const madeAt = (id: string) =>
  new Date(parseInt(id.slice(0, 13).replace("-", ""), 16)).toISOString();

async function copyUploadKeys(db: Db): Promise<void> {
  for (let lastId = ""; ;) {
    const { rows } = await sql<Upload>`
      select * from photos where id > ${lastId} and "uploadKey" is not null
      order by id limit ${ROWS_AT_ONCE}`.execute(db);
    if (rows.length === 0) break;
    const copies = rows.map(({ id, classId, albumId, uploaderId, uploadKey }) => {
      lastId = id;
      const asked = albumId
        ? ["/photos", classId, { albumId }]
        : ["/classes/:classId/profile/photos", classId, null];
      const requestHash = digest(JSON.stringify(asked));
      const outcome = JSON.stringify({ id });
      return {
        userId: uploaderId,
        keyHash: uploadKey,
        requestHash,
        outcome,
        createdAt: madeAt(id),
      };
    });
    await db
      .insertInto("handledRequests")
      .values(copies)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  // The column stays, empty, because SQLite cannot drop one that a constraint names.
  await sql`update photos set "uploadKey" = null`.execute(db);
}

export async function createHandledRequests(db: Db): Promise<void> {
  await db.schema
    .createTable("handledRequests")
    .addColumn("userId", "text", ownedBy("users"))
    .addColumn("keyHash", "text", required)
    .addColumn("requestHash", "text")
    .addColumn("outcome", "text")
    .addColumn("createdAt", "text", required)
    .addPrimaryKeyConstraint("handledRequests_key", ["userId", "keyHash"])
    .execute();
  await copyAnswers(db);
  await copyUploadKeys(db);
  await addIndex(db, "handledRequests", "createdAt");
  await db.schema.dropTable("answers").execute();
  eraseTraces(db);
}
