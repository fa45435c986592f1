import { accessSync, constants, mkdirSync } from "node:fs";
import { join } from "node:path";
import { attempt } from "./startError";

/** The names inside DATA_DIR. A backup uses the same ones. */
export const DATA_NAMES = {
  database: "yearbook.sqlite",
  files: "files",
  mail: "mail",
  secret: "secret",
  work: "backup-work",
} as const;

export const dataPath = (dataDir: string, part: keyof typeof DATA_NAMES): string =>
  join(dataDir, DATA_NAMES[part]);

export const inDataFolder = <Result>(dataDir: string, step: () => Result) =>
  attempt(`write to ${dataDir}`, "set DATA_DIR to a writable folder with free space", step);

export const ensureDataFolder = (dataDir: string) =>
  inDataFolder(dataDir, () => {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    accessSync(dataDir, constants.W_OK);
  });
