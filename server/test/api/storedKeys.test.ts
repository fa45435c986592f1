import { createHash } from "node:crypto";
import * as media from "@yearbook/common/endpoints/media";
import { placeOrder } from "@yearbook/common/endpoints/orders";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { createHandledRequests } from "../../src/models/migrations/016_handledRequests";
import { somePhoto } from "../pictures";
import { openShop } from "../shop";
import { startWorld } from "../world";

const world = await startWorld();
const sha = (text: string) => createHash("sha256").update(text).digest("base64url");
const keyed = (key: string, args: any) => ({ ...args, headers: { "idempotency-key": key } });

test("the keys that 1.1.0 stored still prevent doubles, and its replies' words are gone", async () => {
  const { students, classId, choice, order, totals } = await openShop(world);
  const [lena] = students;
  const placed = await order(lena);
  const album = await lena.call(media.createAlbum, { body: { name: "Trip" } });
  const upload = { body: { albumId: album.id }, file: await somePhoto() };
  const photo = await lena.call(media.uploadPhoto, upload);

  const stored = (key: string, path: string, body: object, reply: object | null) => ({
    userId: lena.userId,
    key,
    requestHash: sha(JSON.stringify(["POST", `/classes/${classId}/${path}`, body])),
    reply: reply && JSON.stringify(reply),
    createdAt: world.now(),
  });
  const answers = [
    stored("order", "orders", choice, placed),
    stored("album", "albums", { name: "Regretted" }, { ...album, name: "Regretted" }),
    stored("erased", "albums", { name: "Gone" }, null),
    ...Array.from({ length: 600 }, (_, at) => stored(`other${at}`, "albums", {}, album)),
  ];
  await world.services.database.write(async (db: any) => {
    await sql`drop table "handledRequests"`.execute(db);
    await sql`create table answers
      ("userId" text, key text, "requestHash" text, reply text, "createdAt" text)`.execute(db);
    await db.insertInto("answers").values(answers).execute();
    await sql`update photos set "uploadKey" = ${sha("photo")}`.execute(db);
    await createHandledRequests(db);
  });

  expect(await lena.call(placeOrder, keyed("order", { body: choice }))).toEqual(placed);
  expect(await totals()).toEqual(["1 M Navy"]);
  expect(await lena.call(media.uploadPhoto, keyed("photo", upload))).toEqual(photo);
  const again = keyed("album", { body: { name: "Regretted" } });
  expect(await lena.call(media.createAlbum, again)).toMatchObject({ id: album.id, name: "Trip" });
  const erased = keyed("erased", { body: { name: "Gone" } });
  expect((await lena.refusal(media.createAlbum, erased)).status).toBe(404);
  const dump = await world.dump();
  expect(dump.handledRequests).toHaveLength(answers.length + 1);
  expect(JSON.stringify(dump)).not.toContain("Regretted");
});
