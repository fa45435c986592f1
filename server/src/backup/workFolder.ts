import { existsSync, readFileSync, rmSync } from "node:fs";
import { mkdir, mkdtemp, readdir, stat, utimes, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { MINUTE } from "@yearbook/common/rules/durations";
import { dataPath } from "../config/dataFolder";
import { errorCode } from "../config/startError";

/** A folder untouched for this long was left by a command that was killed. */
const ABANDONED_AFTER = 15 * MINUTE;
/** Within a work folder: holds the path of an unfinished file elsewhere, which goes with it. */
const DRAFT_NOTE = "draft-path";
const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"] as const;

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

function remove(folder: string): void {
  const note = join(folder, DRAFT_NOTE);
  const draft = existsSync(note) && readFileSync(note, "utf8");
  if (draft && draft.endsWith(".part")) rmSync(draft, { force: true });
  rmSync(folder, { recursive: true, force: true, maxRetries: 3 });
}

/** A killed command leaves a copy of the database, which would outlast people's deleted accounts. */
export async function removeAbandonedWork(dataDir: string): Promise<void> {
  for (const { path, inUse } of await workFolders(dataDir)) if (!inUse) remove(path);
}

/**
 * Lends `work` an empty folder on the data's own disk. The folder and the file `draft` are removed
 * afterwards, also when a signal stops the process.
 */
export async function withWorkFolder<Result>(
  dataDir: string,
  work: (folder: string) => Promise<Result>,
  draft?: string,
): Promise<Result> {
  const parent = dataPath(dataDir, "work");
  await mkdir(parent, { recursive: true });
  await removeAbandonedWork(dataDir);
  const folder = await mkdtemp(join(parent, "run-"));
  // If the folder is gone, the work itself fails and says so.
  const touch = () => Promise.allSettled([utimes(folder, new Date(), new Date())]);
  const heartbeat = setInterval(touch, MINUTE);
  function clear() {
    clearInterval(heartbeat);
    remove(folder);
    for (const signal of STOP_SIGNALS) process.off(signal, stop);
  }
  function stop(signal: NodeJS.Signals) {
    clear();
    process.kill(process.pid, signal);
  }
  for (const signal of STOP_SIGNALS) process.on(signal, stop);
  try {
    if (draft) await writeFile(join(folder, DRAFT_NOTE), draft);
    return await work(folder);
  } finally {
    clear();
  }
}
