import { diskStore } from "../adapters/files/diskStore";
import type { FileStore } from "../adapters/files/fileStore";
import { s3Store } from "../adapters/files/s3Store";
import { newId } from "../adapters/ids";
import { dataPath } from "../config/dataFolder";
import type { StorageSettings } from "../config/settings";
import { attempt } from "../config/startError";

/** Wrong keys or a missing bucket should stop the start, not the first upload. */
export async function openStore({ bucket, dataDir }: StorageSettings): Promise<FileStore> {
  if (!bucket) return diskStore(dataPath(dataDir, "files"));
  const store = s3Store(bucket);
  await attempt("write to the object store", "check S3_URL, its bucket and its keys", async () => {
    const key = `start-check-${newId()}`;
    await store.put(key, Buffer.from("ok"));
    await store.remove(key);
  });
  return store;
}
