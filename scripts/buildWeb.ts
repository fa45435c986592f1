import { readdirSync, renameSync, rmSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { build } from "vite";
import { writeServiceWorker } from "./serviceWorker";

const TARGET = "dist/web";
// A running server keeps the old build until the swap.
const STAGING = "dist/nextWeb";
const COMPRESSIBLE = /\.(js|css|html|json|ico|svg|webmanifest)$/;
const ENCODERS = { br: promisify(brotliCompress), gz: promisify(gzip) };

async function precompress(file: string) {
  const content = await readFile(file);
  for (const [extension, encode] of Object.entries(ENCODERS)) {
    await writeFile(`${file}.${extension}`, await encode(content));
  }
}

// Vite would otherwise bundle the libraries' development builds wherever NODE_ENV says so.
process.env.NODE_ENV = "production";
await build({
  root: "client",
  logLevel: "error",
  build: { outDir: join("..", STAGING), emptyOutDir: true },
});
writeServiceWorker(STAGING);

const files = readdirSync(STAGING, { recursive: true, encoding: "utf8" });
await Promise.all(
  files.filter((name) => COMPRESSIBLE.test(name)).map((name) => precompress(join(STAGING, name))),
);

rmSync(TARGET, { recursive: true, force: true });
renameSync(STAGING, TARGET);
