import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { expect, test } from "vitest";
import { version } from "../../../package.json";
import { freePorts } from "../freePorts";
import { runCommand } from "../realServer";
import { scratchFolder, scratchProcess, scratchServer } from "../scratch";

async function expectOneSentence(settings: Record<string, string>, sentence: RegExp) {
  const { status, stderr } = await runCommand([], { DATA_DIR: scratchFolder(), ...settings });
  expect(stderr).toMatch(sentence);
  expect(stderr).toMatch(/^[^\n]+\.\n$/);
  expect(stderr).not.toContain("hunter2");
  expect(status).toBe(1);
}

test("help, version and wrong words need no settings", async () => {
  expect((await runCommand(["--help"], { PORT: "x" })).stdout).toContain("backup FILE");
  expect((await runCommand(["version"])).stdout).toBe(`${version}\n`);
  expect(await runCommand(["backup"])).toMatchObject({
    status: 1,
    stderr: "Usage: yearbook-planner backup FILE\n",
  });
  expect((await runCommand(["constructor"])).stderr).toContain('no command "constructor"');
});

test("a wrong setting stops the start", async () => {
  await expectOneSentence({ PORT: "http" }, /PORT is wrong/);
  await expectOneSentence({ HOST: "0.0.0.0" }, /Set SMTP_URL/);
});

test("a busy port stops the start", async () => {
  const { port } = new URL((await scratchServer()).url);
  await expectOneSentence({ PORT: port }, /the port is in use/);
});

test("a folder that cannot be written stops the start", async () => {
  const file = join(scratchFolder(), "file");
  writeFileSync(file, "");
  await expectOneSentence({ DATA_DIR: join(file, "data") }, /Cannot write to .*DATA_DIR/);
});

test("a database from a newer version stops the start", async () => {
  const server = await scratchServer();
  await server.stop();
  const file = new Sqlite(join(server.dataDir, "yearbook.sqlite"));
  file.exec("insert into migrations values ('999_future')").close();
  await expectOneSentence({ DATA_DIR: server.dataDir }, /newer Yearbook Planner/);
});

test.each([
  ["yearbook.sqlite", /Cannot open .*not a database/],
  ["secret", /secret is damaged/],
])("a damaged %s stops the start, and is left as it is", async (name, sentence) => {
  const DATA_DIR = scratchFolder();
  writeFileSync(join(DATA_DIR, name), "scribble");
  await expectOneSentence({ DATA_DIR }, sentence);
  expect(readFileSync(join(DATA_DIR, name), "utf8")).toBe("scribble");
});

test("a database or object store that is away stops the start", async () => {
  const [port] = await freePorts(1);
  const DATABASE_URL = `postgres://me:hunter2@127.0.0.1:${port}/yearbook`;
  await expectOneSentence({ DATABASE_URL }, /PostgreSQL: the connection was refused/);
  const keys = { S3_ACCESS_KEY_ID: "me", S3_SECRET_ACCESS_KEY: "hunter2" };
  await expectOneSentence({ S3_URL: `http://127.0.0.1:${port}/b`, ...keys }, /object store/);
});

test("the association files come from the settings", async () => {
  const fingerprint = Array(32).fill("0a").join(":");
  const { url } = await scratchProcess({
    DATA_DIR: scratchFolder(),
    IOS_APP_ID: "ABCDE12345.org.example.yearbook",
    ANDROID_PACKAGE: "org.example.yearbook",
    ANDROID_CERT_SHA256: fingerprint,
  });
  const get = async (name: string) => (await fetch(`${url}/.well-known/${name}`)).json();
  expect((await get("apple-app-site-association")).applinks.details).toEqual([
    {
      appIDs: ["ABCDE12345.org.example.yearbook"],
      components: [{ "/": "/join/*" }, { "/": "/app/*" }],
    },
  ]);
  expect((await get("assetlinks.json"))[0].target).toEqual({
    namespace: "android_app",
    package_name: "org.example.yearbook",
    sha256_cert_fingerprints: [fingerprint.toUpperCase()],
  });
});
