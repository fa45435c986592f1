import { setImmediate } from "node:timers/promises";
import { MEDIA_LIMITS } from "@yearbook/common/limits/media";
import { expect, test } from "vitest";
import { inUploadQueue } from "./uploadQueue";

const { uploadsAtOncePerPerson, uploadsAtOncePerProcess } = MEDIA_LIMITS;
const send = (userId: string, work: () => unknown = setImmediate) =>
  inUploadQueue(userId, (inTurn) => inTurn(async () => work()));
const many = (length: number, one) => Array.from({ length }, (_, n) => one(n));

test("one person's uploads are capped, and failed ones give their places back", async () => {
  const failing = many(uploadsAtOncePerPerson, () => send("mia", () => Promise.reject("broke")));
  const settled = Promise.allSettled(failing);
  await expect(send("mia")).rejects.toMatchObject({ status: 429, code: "too_many_uploads" });
  await send("ben");
  await settled;
  await Promise.all(many(uploadsAtOncePerPerson, () => send("mia")));
});

test("everyone's uploads together are capped", async () => {
  const waiting = many(uploadsAtOncePerProcess, (n) => send(`person ${n}`));
  await expect(send("mia")).rejects.toMatchObject({ status: 429, code: "uploads_busy" });
  await Promise.all(waiting);
  await send("mia");
});

test("a single photo does not wait for a classmate's batch", async () => {
  const done: string[] = [];
  const note = (userId) => send(userId, () => setImmediate().then(() => done.push(userId)));
  await Promise.all([...many(50, () => note("mia")), note("ben")]);
  expect(done.indexOf("ben")).toBeLessThan(4);
});
