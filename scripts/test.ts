// Runs every test that this machine can run, and says which it cannot. In CI nothing may be skipped.
import { execSync, spawnSync } from "node:child_process";
import { availableParallelism } from "node:os";
import concurrently, { type CloseEvent } from "concurrently";
import { WEED } from "../server/test/cluster/tools/seaweed";
import { hasPublicData } from "../server/test/publicData";

const inCi = Boolean(process.env.CI);
const skipped: string[] = [];

function has(present: unknown, whatIsSkipped: string): boolean {
  if (!present) skipped.push(whatIsSkipped);
  return Boolean(present);
}

const runs = (program: string, word = "--version") => spawnSync(program, [word]).status === 0;

const postgres = has(process.env.TEST_DATABASE_URL, "PostgreSQL tests: set TEST_DATABASE_URL");
const chromium = has(
  runs(process.env.CHROMIUM_PATH ?? "chromium"),
  "browser tests: install Chromium, or set CHROMIUM_PATH",
);
const cluster = has(
  postgres && runs(WEED, "version"),
  "tests on three processes and S3: set TEST_DATABASE_URL, and install SeaweedFS or set WEED_PATH",
);
if (!hasPublicData)
  console.log("Skipping the tests on public sample files: ../shared/data is absent.");

Object.assign(process.env, { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" });
execSync("npm run build", { stdio: "inherit" });

// The longest first. Much of each is waiting, so they run side by side.
const stages = [
  { name: "Chromium", command: chromium && "npx playwright test --config e2e" },
  { name: "App, iOS and Android", command: "npm test --workspace client -- --maxWorkers 2" },
  { name: "Three processes and S3", command: cluster && "npx vitest run --project cluster" },
  { name: "The server as a process", command: "npx vitest run --project process" },
  { name: "API on PostgreSQL", command: postgres && 'npx vitest run --project "postgres*"' },
  { name: "Rules, API on SQLite", command: 'npx vitest run --project unit --project "sqlite*"' },
].flatMap(({ name, command }) => (command ? [{ name, command }] : []));
const maxProcesses = Math.ceil(availableParallelism() / 2);
const { result, commands } = concurrently(stages, {
  maxProcesses,
  group: true,
  timings: true,
  prefix: "none",
});
const printed = new Map<string, string>();
for (const { name, stdout, stderr } of commands)
  for (const stream of [stdout, stderr])
    stream.subscribe((text) => printed.set(name, `${printed.get(name) ?? ""}${text}`.slice(-6000)));
const ended = await result.catch((events: CloseEvent[]) => events);
const failed = ended.filter(({ exitCode }) => exitCode !== 0).map(({ command }) => command.name);

console.log();
for (const what of skipped) console.log(`${inCi ? "MISSING" : "Skipped"}: ${what}`);
for (const name of failed) console.log(`${printed.get(name)}\nFAILED: ${name}`);
process.exit(failed.length > 0 || (inCi && skipped.length > 0) ? 1 : 0);
