import { readFileSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { deleteMe } from "@yearbook/common/endpoints/accounts";
import { deletePoll } from "@yearbook/common/endpoints/polls";
import { expect, test } from "vitest";
import { keyedDigest } from "../../src/adapters/secrets";
import { openPoll } from "../polls";
import { scratchServer } from "../scratch";

const SERVER_SECRET = "a secret that is long enough for this test";

test("SQLite's files hold no voter hash of a closed or deleted poll, and no deleted account", async () => {
  const { people, dataDir } = await scratchServer({ SERVER_SECRET });
  const onDisk = (text: string) =>
    readdirSync(dataDir, { withFileTypes: true }).some(
      (entry) => entry.isFile() && readFileSync(join(dataDir, entry.name)).includes(text),
    );
  const { organiser, students } = await people.newClass(["Quirin Xavermann"]);
  const [leaver] = students;
  const poll = await openPoll(organiser);
  await poll.vote(leaver, organiser);
  const voterHash = keyedDigest(SERVER_SECRET, poll.id + leaver.userId);
  expect([voterHash, leaver.email, "Xavermann"].map(onDisk)).toEqual([true, true, true]);

  await poll.close();
  expect(onDisk(voterHash)).toBe(false);

  const abandoned = await openPoll(organiser);
  await abandoned.vote(leaver, organiser);
  await organiser.call(deletePoll, { params: abandoned.params });
  expect(onDisk(keyedDigest(SERVER_SECRET, abandoned.id + leaver.userId))).toBe(false);

  await leaver.call(deleteMe);
  expect([leaver.email, "Xavermann"].filter(onDisk)).toEqual([]);
});
