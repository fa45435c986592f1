import { spawnSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import { readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { requestCode } from "@yearbook/common/endpoints/accounts";
import { closeRound } from "@yearbook/common/endpoints/clothing";
import { uploadDocument } from "@yearbook/common/endpoints/media";
import { getHealth } from "@yearbook/common/endpoints/service";
import { expect, onTestFinished, test } from "vitest";
import { orderLoad } from "../orderLoad";
import { startOwnPostgres } from "../ownPostgres";
import { BUILT_SERVER } from "../realServer";
import { PATIENT, scratchFolder, scratchProcess, scratchServer } from "../scratch";
import { exactly, openRealShop } from "../realShop";
import { startSmtpSink } from "../smtpSink";

test("mail queued while SMTP is down arrives afterwards, also across a restart", async () => {
  const server = await scratchServer();
  const { organiser, students } = await openRealShop(server.people);
  await server.smtp.close();
  await organiser.call(closeRound);
  await organiser.call(requestCode, { body: { email: "late@example.org" } });
  await expect.poll(server.output, PATIENT).toContain("will be tried again");
  await server.stop();

  const restarted = await scratchProcess(server.settings);
  await expect.poll(restarted.output, PATIENT).toContain("will be tried again");
  const smtp = await startSmtpSink(server.smtp.port);
  onTestFinished(smtp.close);
  expect(await smtp.codeFor("late@example.org")).toMatch(/^\d{6}$/);
  expect((await smtp.take(students[0]!.email, /closed/i)).to).toEqual([students[0]!.email]);
});

/** Runs a command with a small disk at `folder` that only it has, and that goes when it ends. */
const onSmallDisk = (folder: string, ...command: string[]) => [
  ...["unshare", "--map-root-user", "--mount", "sh", "-c"],
  ...['mount -t tmpfs -o size=24m tmpfs "$0" && exec "$@"', folder, ...command],
];
const [probe, ...probeWords] = onSmallDisk(tmpdir(), "true");
const canMount = spawnSync(probe!, probeWords).status === 0;

test("a full disk gives a clear refusal, and service resumes when there is room", async ({
  skip,
}) => {
  skip(!canMount, "needs Linux with unprivileged mount namespaces");
  const DATA_DIR = scratchFolder();
  const command = onSmallDisk(DATA_DIR, process.execPath, BUILT_SERVER);
  const server = await scratchServer({ DATA_DIR }, command);
  const shop = await openRealShop(server.people, 24);
  const load = orderLoad(shop);
  const disk = `/proc/${server.pid}/root${DATA_DIR}`;

  await load.burst(5, async () => {
    expect(() => writeFileSync(`${disk}/ballast`, Buffer.alloc(24 * 2 ** 20))).toThrow("ENOSPC");
  });
  expect(new Set(load.failures.map(({ code }) => code))).toEqual(new Set(["storage_full"]));
  expect(await shop.stored()).toEqual(exactly(load.confirmed));
  const file = { name: "report.txt", bytes: Buffer.from(randomBytes(2 ** 19).toString("hex")) };
  expect((await shop.organiser.refusal(uploadDocument, { file })).code).toBe("storage_full");

  rmSync(`${disk}/ballast`);
  expect(await load.retry()).toBe(0);
  expect(await shop.stored()).toEqual(exactly(load.confirmed));
  await shop.organiser.call(uploadDocument, { file });
  expect(String(readdirSync(disk, { recursive: true }))).not.toContain(".part");
});

test("a start on a full disk says so", async ({ skip }) => {
  skip(!canMount, "needs Linux with unprivileged mount namespaces");
  const DATA_DIR = scratchFolder();
  const fillThenRun = ["sh", "-c", 'cat /dev/zero >"$DATA_DIR/ballast" 2>&-; exec "$@"', "sh"];
  const command = onSmallDisk(DATA_DIR, ...fillThenRun, process.execPath, BUILT_SERVER);
  for (const secret of [{}, { SERVER_SECRET: "s".repeat(40) }]) {
    const start = scratchProcess({ DATA_DIR, ...secret }, command);
    await expect(start).rejects.toThrow(/disk is full(?!.*backup)/);
  }
});

test("while PostgreSQL restarts the reply is 503, and service resumes", async ({ skip }) => {
  skip(!process.env.TEST_DATABASE_URL, "runs with the other PostgreSQL tests");
  const postgres = await startOwnPostgres();
  onTestFinished(postgres.close);
  const server = await scratchServer({ DATABASE_URL: await postgres.newDatabase("yearbook") });
  const shop = await openRealShop(server.people, 24);
  const load = orderLoad(shop);

  for (const mode of ["fast", "immediate"] as const) {
    await load.burst(20, () => postgres.stop(mode));
    expect((await shop.organiser.refusal(getHealth)).code).toBe("storage_unavailable");
    await postgres.start();
    await expect.poll(load.retry, PATIENT).toBe(0);
  }
  expect(new Set(load.failures.map(({ code }) => code))).toEqual(new Set(["storage_unavailable"]));
  expect(await shop.stored()).toEqual(exactly(load.confirmed));
  expect((await server.people.signIn()).token).not.toBe("");
});
