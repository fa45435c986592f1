import { createHash } from "node:crypto";
import { readFileSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { buildSync } from "esbuild";

/** The worker lists the release's files, so a browser sees a new worker with each release. */
export function writeServiceWorker(folder: string) {
  const files = readdirSync(join(folder, "assets"))
    .map((name) => `/assets/${name}`)
    .sort();
  const page = readFileSync(join(folder, "index.html"));
  const id = createHash("sha256").update(page).update(files.join()).digest("hex");
  buildSync({
    entryPoints: [join(import.meta.dirname, "../client/serviceWorker/serviceWorker.ts")],
    outdir: folder,
    bundle: true,
    minify: true,
    target: "es2020",
    define: { RELEASE: JSON.stringify({ id, files }) },
  });
}
