import { rmSync } from "node:fs";
import { build } from "esbuild";
import manifest from "../package.json";

rmSync("dist/server", { recursive: true, force: true });
await build({
  entryPoints: ["server/src/main.ts"],
  outdir: "dist/server",
  bundle: true,
  splitting: true,
  platform: "node",
  format: "esm",
  target: "node20",
  external: Object.keys(manifest.dependencies),
});
