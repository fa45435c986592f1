import type { Photo } from "@yearbook/common/schemas/media";
import type { CallOptions } from "../api/http";
import { newKey } from "../api/newKey";
import type { PickedFile } from "../files/pickFiles";
import { userStore } from "../account/session";
import { createStore } from "../storage/store";

const AT_ONCE = 3;

export interface PhotoUpload {
  /** Also its idempotency key, so that a retry after a lost reply adds no second photo. */
  key: string;
  classId: string;
  /** The album or profile that it is for. */
  place: string;
  file: PickedFile;
  send(file: PickedFile, options: CallOptions): Promise<Photo>;
  status: "waiting" | "uploading" | "ready" | "failed";
  progress: number;
  photoId?: string;
  error?: unknown;
}

/** Outlives its screens, so uploads go on while the app is used. */
export const photoUploadsStore = createStore<PhotoUpload[]>([]);

export const isUnderWay = ({ status }: PhotoUpload) =>
  status === "waiting" || status === "uploading";

function change(key: string, changes: Partial<PhotoUpload>) {
  const uploads = photoUploadsStore.get();
  photoUploadsStore.set(uploads.map((each) => (each.key === key ? { ...each, ...changes } : each)));
}

async function run({ key, file, send }: PhotoUpload) {
  change(key, { status: "uploading" });
  try {
    const onProgress = (progress: number) => change(key, { progress });
    const { id } = await send(file, { idempotencyKey: key, onProgress });
    change(key, { status: "ready", progress: 1, photoId: id });
  } catch (error) {
    change(key, { status: "failed", error });
  }
  startNext();
}

function startNext() {
  const having = (status: PhotoUpload["status"]) =>
    photoUploadsStore.get().filter((upload) => upload.status === status);
  for (const upload of having("waiting").slice(0, AT_ONCE - having("uploading").length)) {
    void run(upload);
  }
}

export function queuePhotos(
  files: readonly PickedFile[],
  batch: Pick<PhotoUpload, "classId" | "place" | "send">,
) {
  const added = files.map((file): PhotoUpload => ({
    ...batch,
    file,
    key: newKey(),
    status: "waiting",
    progress: 0,
  }));
  photoUploadsStore.set([...photoUploadsStore.get(), ...added]);
  startNext();
}

export function retryPhoto(key: string) {
  change(key, { status: "waiting", progress: 0, error: undefined });
  startNext();
}

export const forgetPhotoUploads = (isUnwanted: (upload: PhotoUpload) => boolean) =>
  photoUploadsStore.set(photoUploadsStore.get().filter((upload) => !isUnwanted(upload)));

// Signing out empties the user, so nothing is ever sent in the next person's name.
userStore.subscribe(() =>
  forgetPhotoUploads(({ classId }) => !userStore.get()?.classes.some(({ id }) => id === classId)),
);

if (typeof document !== "undefined") {
  window.addEventListener("beforeunload", (event) => {
    if (photoUploadsStore.get().some(isUnderWay)) event.preventDefault();
  });
}
