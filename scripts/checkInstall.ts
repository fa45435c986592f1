// Installs the package outside the checkout and runs the main job on it. Takes the ways to try:
// "tarball" (of the working tree) and "git" (of the last commit). The default is both.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { closeRound } from "@yearbook/common/endpoints/clothing";
import { createExport } from "@yearbook/common/endpoints/exports";
import { strFromU8, unzipSync } from "fflate";
import { startRealServer } from "../server/test/realServer";
import { openRealShop } from "../server/test/realShop";

const CHECKOUT = join(import.meta.dirname, "..");
const SHIPPED =
  /^(dist\/(server|web)\/.+|docs\/[\w-]+\.md|(README|CHANGELOG)\.md|LICENSE|package\.json)$/;

// What `npm run` adds to the environment would tie the install to this checkout.
const FROM_NPM_RUN = /^npm_(?!config_)|^npm_config_(local_)?prefix$/;
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !FROM_NPM_RUN.test(name)),
);

const npm = (cwd: string, ...words: string[]) =>
  execFileSync("npm", words, { cwd, env, encoding: "utf8", stdio: ["ignore", "pipe", "inherit"] });

function pack(folder: string): string {
  const report = npm(CHECKOUT, "pack", "--json", "--pack-destination", folder);
  const [{ filename, files }] = JSON.parse(report) as [
    { filename: string; files: { path: string }[] },
  ];
  assert.deepEqual(
    files.filter(({ path }) => !SHIPPED.test(path)),
    [],
  );
  return join(folder, filename);
}

const SOURCES: Record<string, (folder: string) => string> = {
  tarball: pack,
  git: () => `git+${pathToFileURL(CHECKOUT).href}`,
};

async function checkWebApp(url: string): Promise<void> {
  const page = await (await fetch(`${url}/join/anything`)).text();
  const scripts = [...page.matchAll(/<script[^>]* src="([^"]+)"/g)];
  assert.notEqual(scripts.length, 0, "the page names no script");
  for (const [, path] of scripts) {
    const reply = await fetch(new URL(path!, url));
    assert.match(`${reply.status} ${reply.headers.get("content-type")}`, /^200 .*javascript/);
    await reply.arrayBuffer();
  }
}

async function runMainJob(command: string): Promise<void> {
  const server = await startRealServer({}, [command]);
  try {
    await checkWebApp(server.url);
    const { organiser, students, order } = await openRealShop(server.people);
    assert.equal((await order(students[0]!)).status, 201);
    await organiser.call(closeRound);
    const files = unzipSync(
      await organiser.download(createExport, { body: { kinds: ["orders"] } }),
    );
    assert.match(strFromU8(files["orders.csv"]!), /Number0,Student,Hoodie,M,Navy,1/);
    assert.ok(
      Object.keys(files).some((name) => name.endsWith(".pdf")),
      "the export has no PDF",
    );
  } finally {
    await server.close();
  }
}

for (const way of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SOURCES)) {
  const source = SOURCES[way];
  assert.ok(source, `Choose among: ${Object.keys(SOURCES).join(", ")}`);
  const folder = mkdtempSync(join(tmpdir(), "yearbook-install-"));
  try {
    npm(folder, "init", "--yes");
    npm(folder, "pkg", "set", "--json", "allowScripts.better-sqlite3=true");
    npm(folder, "install", "--prefer-offline", source(folder));
    await runMainJob(join(folder, "node_modules/.bin/yearbook-planner"));
    console.log(`Installed from ${way}: the web app, an order and its export work.`);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
