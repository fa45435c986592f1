import { expect, onTestFinished, test } from "vitest";
import { lock } from "./database";
import { openSqlite } from "./sqlite";

test("a hold keeps out the writes that lock its key, and no others, also if it fails", async () => {
  const database = openSqlite();
  onTestFinished(database.close);
  const done: string[] = [];
  const writeTo = (key: string) =>
    database.write(async (db) => {
      await lock(db, key);
      done.push(key);
    });

  let waiting: Promise<unknown>[] = [];
  const first = database.hold("a", async ({ write }) => {
    waiting = [writeTo("a"), database.hold("a", async () => done.push("second hold"))];
    await writeTo("b");
    await write(async () => done.push("own write"));
    throw new Error("failed");
  });

  await expect(first).rejects.toThrow("failed");
  await Promise.all(waiting);
  expect(done).toEqual(["b", "own write", "a", "second hold"]);
});
