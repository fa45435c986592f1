import { join } from "node:path";
import type { TestProject } from "vitest/node";
import { bundle } from "../../../../scripts/bundle";
import { startSeaweed } from "./seaweed";

/** Runs once for the whole project. The worker is bundled because every test file starts three. */
export default async function setUp({ provide }: TestProject) {
  const [seaweed] = await Promise.all([
    startSeaweed(),
    bundle(join(import.meta.dirname, "worker.ts"), join(import.meta.dirname, "dist")),
  ]);
  provide("bucket", seaweed.bucket);
  return seaweed.stop;
}
