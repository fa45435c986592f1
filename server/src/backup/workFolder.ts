import { mkdir, mkdtemp, readdir, rm, stat, utimes } from "node:fs/promises";
import { join } from "node:path";
import { MINUTE } from "@yearbook/common/rules/durations";
import { dataPath } from "../config/dataFolder";
import { errorCode } from "../config/startError";

/** A folder untouched for this long was left by a command that was killed. */
const ABANDONED_AFTER = 15 * MINUTE;

/** For paths that another process may remove at any moment. */
export const unlessGone = <Result>(pending: Promise<Result>): Promise<Result | undefined> =>
  pending.catch((error: unknown) => {
    if (errorCode(error) !== "ENOENT") throw error;
    return undefined;
  });

async function workFolders(dataDir: string) {
  const parent = dataPath(dataDir, "work");
  const names = (await unlessGone(readdir(parent))) ?? [];
  return Promise.all(
    names.map(async (name) => {
      const path = join(parent, name);
      const touched = (await unlessGone(stat(path)))?.mtimeMs ?? 0;
      return { path, inUse: Date.now() - touched < ABANDONED_AFTER };
    }),
  );
}

/** While this is true the server deletes no upload, so a backup finds all that its database names. */
export const isBackupRunning = async (dataDir: string): Promise<boolean> =>
  (await workFolders(dataDir)).some(({ inUse }) => inUse);

const remove = (path: string) => rm(path, { recursive: true, force: true });

async function removeAbandonedWork(dataDir: string): Promise<void> {
  for (const { path, inUse } of await workFolders(dataDir)) if (!inUse) await remove(path);
}

/** Lends `work` an empty folder on the data's own disk. */
export async function withWorkFolder<Result>(
  dataDir: string,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const parent = dataPath(dataDir, "work");
  await mkdir(parent, { recursive: true });
  await removeAbandonedWork(dataDir);
  const folder = await mkdtemp(join(parent, "run-"));
  // If the folder is gone, the work itself fails and says so.
  const touch = () => Promise.allSettled([utimes(folder, new Date(), new Date())]);
  const heartbeat = setInterval(touch, MINUTE);
  try {
    return await work(folder);
  } finally {
    clearInterval(heartbeat);
    await remove(folder);
  }
}
