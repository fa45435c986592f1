import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import { spawnServer, startRealServer } from "./realServer";

/** An empty folder that lasts for one test. */
export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), "yearbook-"));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** `startRealServer`, for one test. */
export async function scratchServer(...args: Parameters<typeof startRealServer>) {
  const server = await startRealServer(...args);
  onTestFinished(server.close);
  return server;
}

/** `spawnServer`, for one test. */
export async function scratchProcess(...args: Parameters<typeof spawnServer>) {
  const server = await spawnServer(...args);
  onTestFinished(async () => void (await server.stop("SIGKILL")));
  return server;
}

/** For `expect.poll`: long enough for a retry or a lease on a busy machine. */
export const PATIENT = { timeout: 60_000, interval: 100 };
