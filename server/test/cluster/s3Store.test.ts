import { randomBytes } from "node:crypto";
import { buffer } from "node:stream/consumers";
import { describe, expect, test } from "vitest";
import { diskStore } from "../../src/adapters/files/diskStore";
import { s3Store } from "../../src/adapters/files/s3Store";
import { runCommand } from "../realServer";
import { scratchFolder } from "../scratch";
import { bucketSettings, scratchBucket } from "./tools/bucket";

describe.each([
  ["the disk", () => diskStore(scratchFolder())],
  ["an S3 bucket", () => s3Store(scratchBucket())],
])("%s as the file store", (_name, newStore) => {
  test.each([0, 1, 15 * 2 ** 20])("gives back %i bytes as they came", async (size) => {
    const store = newStore();
    const bytes = randomBytes(size);
    await store.put("class/a b+ü.jpg", bytes);
    expect((await buffer(await store.open("class/a b+ü.jpg"))).equals(bytes)).toBe(true);
  });

  test("removes a file, also twice", async () => {
    const store = newStore();
    await store.put("class/file", Buffer.from("text"));
    await store.remove("class/file");
    await store.remove("class/file");
    await expect(store.open("class/file")).rejects.toThrow(/ENOENT|NoSuchKey/);
  });
});

test("a wrong key stops the start with the store's reason", async () => {
  const settings = {
    ...bucketSettings(),
    S3_SECRET_ACCESS_KEY: "wrong",
    DATA_DIR: scratchFolder(),
  };
  expect((await runCommand([], settings)).stderr).toMatch(/^Cannot .* 403 SignatureDoesNotMatch;/);
});
