// Runs every test that this machine can run, and says which it cannot. In CI nothing may be skipped.
import { spawnSync } from "node:child_process";
import { WEED } from "../server/test/cluster/tools/seaweed";
import { hasPublicData } from "../server/test/publicData";

const inCi = Boolean(process.env.CI);
const failed: string[] = [];
const skipped: string[] = [];

function run(name: string, command: string): void {
  console.log(`\n=== ${name}`);
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  if (spawnSync(command, { shell: true, stdio: "inherit", env }).status !== 0) failed.push(name);
}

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

run("Build", "npm run build");
run("Rules and API on SQLite", "npx vitest run --project unit --project sqlite");
if (postgres) run("API on PostgreSQL", "npx vitest run --project postgres");
run("The server as a process", "npx vitest run --project process");
if (cluster) run("Three processes, PostgreSQL and S3", "npx vitest run --project cluster");
run("App components, iOS and Android", "npm test --workspace client");
if (chromium) run("The app in Chromium", "npx playwright test --config e2e");

console.log();
for (const what of skipped) console.log(`${inCi ? "MISSING" : "Skipped"}: ${what}`);
for (const name of failed) console.log(`FAILED: ${name}`);
process.exit(failed.length > 0 || (inCi && skipped.length > 0) ? 1 : 0);
