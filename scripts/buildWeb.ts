import { execSync } from "node:child_process";
import { mkdirSync, readdirSync, renameSync, rmSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { compileWhileLoading, deferSharedCode, writeServiceWorker } from "./webRelease";

const TARGET = "dist/web";
// Expo exports only into its own project. A running server keeps the old build until the swap.
const STAGING = "client/dist/web";
const COMPRESSIBLE = /\.(js|css|html|json|ico|svg|webmanifest)$/;
const ENCODERS = { br: promisify(brotliCompress), gz: promisify(gzip) };

async function precompress(file: string) {
  const content = await readFile(file);
  for (const [extension, encode] of Object.entries(ENCODERS)) {
    await writeFile(`${file}.${extension}`, await encode(content));
  }
}

execSync("npx expo export --platform web --output-dir dist/web", {
  cwd: "client",
  stdio: ["ignore", "ignore", "inherit"],
  env: { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
});
rmSync(join(STAGING, "metadata.json"), { force: true });
deferSharedCode(STAGING);
compileWhileLoading(STAGING);
writeServiceWorker(STAGING);

const files = readdirSync(STAGING, { recursive: true, encoding: "utf8" });
await Promise.all(
  files.filter((name) => COMPRESSIBLE.test(name)).map((name) => precompress(join(STAGING, name))),
);

rmSync(TARGET, { recursive: true, force: true });
mkdirSync("dist", { recursive: true });
renameSync(STAGING, TARGET);
