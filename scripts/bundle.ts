import { rmSync } from "node:fs";
import { parse } from "node:path";
import { build } from "esbuild";
import manifest from "../package.json";

/** Compiles a server program with our own sources in it. Its libraries stay in node_modules. */
export async function bundle(entry: string, outdir: string): Promise<void> {
  rmSync(outdir, { recursive: true, force: true });
  await build({
    entryPoints: {
      [parse(entry).name]: entry,
      poolThread: "server/src/workers/runTask.ts",
      photoProcess: "server/src/adapters/images/encodeOnce.ts",
    },
    outdir,
    bundle: true,
    splitting: true,
    platform: "node",
    format: "esm",
    target: "node20",
    external: Object.keys(manifest.dependencies),
  });
}
