import { readdir } from "node:fs/promises";
import { join, relative, sep } from "node:path";
import { dataPath } from "../config/dataFolder";
import { unlessGone } from "./workFolder";

/** The uploads in a data folder or an unpacked backup, each with its key in the file store. */
export async function uploadsIn(folder: string) {
  const files = dataPath(folder, "files");
  return ((await unlessGone(readdir(files, { recursive: true, withFileTypes: true }))) ?? [])
    .filter((entry) => entry.isFile() && !entry.name.endsWith(".part"))
    .map((entry) => join(entry.parentPath, entry.name))
    .map((path) => ({ path, key: relative(files, path).replaceAll(sep, "/") }));
}
