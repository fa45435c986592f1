import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import {
  existsSync,
  mkdirSync,
  readFileSync,
  readdirSync,
  truncateSync,
  utimesSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import * as media from "@yearbook/common/endpoints/media";
import {
  castBallot,
  createPoll,
  getBallot,
  getPollResults,
} from "@yearbook/common/endpoints/polls";
import { expect, test } from "vitest";
import { writeArchive } from "../../src/backup/archive";
import { withWorkFolder } from "../../src/backup/workFolder";
import type { Caller } from "../../src/standIn/caller";
import { BUILT_SERVER, runCommand, type RealServer } from "../realServer";
import { PATIENT, scratchFolder, scratchProcess, scratchServer } from "../scratch";
import { openRealShop } from "../realShop";

/** Hands in a text whose document begins with its title. */
async function handIn(author: Caller) {
  const title = randomBytes(8).toString("hex");
  const file = { name: "page.txt", bytes: Buffer.from(title.repeat(20_000)) };
  const { id: fileId } = await author.call(media.uploadDocument, { file });
  return author.call(media.createText, { body: { title, kind: "ownPage", fileId } });
}

async function backUp({ settings }: RealServer) {
  const file = join(scratchFolder(), "backup.tar.gz");
  expect(await runCommand(["backup", file], settings)).toMatchObject({ status: 0, stderr: "" });
  return file;
}

async function restore(file: string) {
  const DATA_DIR = join(scratchFolder(), "new");
  const restored = await runCommand(["restore", file], { DATA_DIR });
  expect(restored).toMatchObject({ status: 0, stderr: "" });
  return { DATA_DIR };
}

test("a backup taken amid orders, uploads and deletions restores to a whole server", async () => {
  const server = await scratchServer();
  const shop = await openRealShop(server.people, 12);
  const { organiser, students } = shop;
  const before = await Promise.all(students.map((student) => shop.order(student)));
  const texts = await Promise.all(students.map(() => handIn(organiser)));

  let file = "";
  const backingUp = backUp(server).then((path) => (file = path));
  for (let n = 0; n < 300 && !file; n++) {
    await shop.order(students[n % students.length]!);
    texts.push(await handIn(organiser));
    await organiser.call(media.deleteText, { params: { id: texts.shift()!.id } });
  }
  const archive = gunzipSync(readFileSync(await backingUp));
  expect(archive.includes(readFileSync(join(server.dataDir, "secret")))).toBe(false);

  shop.moveTo((await scratchProcess(await restore(file))).url);
  const { ids, pieces } = await shop.stored();
  expect(ids).toEqual(expect.arrayContaining(before.map(({ id }) => id)));
  expect(pieces).toBe(ids.length);
  const { items } = await organiser.call(media.listTexts);
  expect(items.length).toBeGreaterThanOrEqual(students.length);
  for (const { title, fileId } of items) {
    const bytes = await organiser.download(media.getDocumentFile, { params: { id: fileId! } });
    expect(String(bytes) === title.repeat(20_000)).toBe(true);
  }
});

test("a deleted upload stays on disk for as long as a backup runs", async () => {
  const server = await scratchServer();
  const { organiser } = await server.people.newClass([]);
  const { id } = await handIn(organiser);
  const uploads = () =>
    readdirSync(join(server.dataDir, "files"), { recursive: true, withFileTypes: true }).filter(
      (entry) => entry.isFile(),
    );
  await withWorkFolder(server.dataDir, async () => {
    await organiser.call(media.deleteText, { params: { id } });
    // A server that starts looks for due work at once, and finishes that before it stops.
    await server.stop();
    await (await scratchProcess(server.settings)).stop();
    expect(uploads()).toHaveLength(1);
  });
  await scratchProcess(server.settings);
  await expect.poll(uploads, PATIENT).toEqual([]);
});

test.each(["SIGINT", "SIGTERM", "SIGKILL"] as const)(
  "a backup stopped by %s leaves no copy of the data",
  async (signal) => {
    const server = await scratchServer();
    // Takes no room, and far longer to read than the test takes to stop the backup.
    const huge = join(server.dataDir, "files", "huge");
    mkdirSync(join(server.dataDir, "files"), { recursive: true });
    writeFileSync(huge, "");
    truncateSync(huge, 4 * 2 ** 30);
    const [target, work] = [scratchFolder(), join(server.dataDir, "backup-work")];
    const words = [BUILT_SERVER, "backup", join(target, "backup.tar.gz")];
    const backup = spawn(process.execPath, words, { env: server.settings });
    await expect.poll(() => readdirSync(target), { ...PATIENT, interval: 5 }).toHaveLength(1);
    backup.kill(signal);
    expect((await once(backup, "close"))[1]).toBe(signal);

    if (signal === "SIGKILL") {
      const [left] = readdirSync(work);
      utimesSync(join(work, left!), new Date(0), new Date(0));
      await server.stop();
      await scratchProcess(server.settings);
    }
    expect([...readdirSync(target), ...readdirSync(work)]).toEqual([]);
  },
);

test("with a poll open, a restored server needs the old secret or the poll closed", async () => {
  const server = await scratchServer();
  const shop = await openRealShop(server.people);
  const [voter] = shop.students as [Caller];
  const body = {
    title: "Most likely",
    questions: [{ text: "To be late" }],
    status: "open" as const,
  };
  const { id, questions } = await shop.organiser.call(createPoll, { body });
  const votes = [{ questionId: questions[0]!.id, nomineeUserId: shop.organiser.userId }];
  await voter.call(castBallot, { params: { id }, body: { votes } });
  const restored = await restore(await backUp(server));
  await expect(scratchProcess(restored)).rejects.toThrow(/SERVER_SECRET.*close-votes/);

  const SERVER_SECRET = readFileSync(join(server.dataDir, "secret"), "utf8");
  const withSecret = await scratchProcess({ ...restored, SERVER_SECRET });
  shop.moveTo(withSecret.url);
  expect((await voter.call(getBallot, { params: { id } })).votes).toEqual(votes);
  await withSecret.stop();
  const untouched = await runCommand(["close-votes"], { ...restored, SERVER_SECRET });
  expect(untouched.stdout).toContain("Closed 0");

  expect((await runCommand(["close-votes"], restored)).stdout).toContain("Closed 1");
  shop.moveTo((await scratchProcess(restored)).url);
  const results = await shop.organiser.call(getPollResults, { params: { id } });
  expect(results.questions[0]!.ranking).toMatchObject([
    { userId: shop.organiser.userId, count: 1 },
  ]);
});

test("neither command overwrites anything, and a bad file restores nothing", async () => {
  const server = await scratchServer();
  const file = await backUp(server);
  const refusal = async (words: string[], DATA_DIR: string) => {
    const { status, stderr } = await runCommand(words, { DATA_DIR });
    expect(status).toBe(1);
    return stderr;
  };
  expect(await refusal(["restore", file], server.dataDir)).toContain("holds data already");
  expect(await refusal(["backup", file], server.dataDir)).toContain("exists already");
  expect(await refusal(["backup", `${file}.d/x`], server.dataDir)).toContain("no such file");

  const folder = scratchFolder();
  const empty = join(folder, "empty");
  mkdirSync(empty);
  expect(await refusal(["backup", `${file}.2`], empty)).toContain("holds no database");
  expect(await refusal(["restore", `${file}.2`], empty)).toContain("no such file");

  const whole = readFileSync(file);
  const flipped = Buffer.from(whole);
  flipped[whole.length >> 1]! ^= 1;
  const bad = join(folder, "bad");
  for (const bytes of [whole.subarray(0, -5000), whole.subarray(0, -4), flipped, "text", ""]) {
    writeFileSync(bad, bytes);
    expect(await refusal(["restore", bad], empty)).toContain("is damaged or is no");
  }
  await writeArchive(bad, [{ name: "files/../../../../outside", path: file }]);
  expect(await refusal(["restore", bad], empty)).toContain("is damaged or is no");
  expect(existsSync(join(folder, "outside"))).toBe(false);
  expect(readdirSync(empty, { recursive: true })).toEqual(["backup-work"]);
});
