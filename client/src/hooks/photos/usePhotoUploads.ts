import { deletePhoto } from "@yearbook/common/endpoints/media";
import { useEffect, useEffectEvent, useState } from "react";
import type { AnyArgs, CallArgs } from "../../services/api/callArgs";
import type { UploadEndpoint } from "../../services/files/upload";
import { pickPhotos } from "../../services/photos/pickPhotos";
import { queueUpload } from "../../services/writes/writes";
import { discardWrite } from "../../services/writes/writeStore";
import { useAlbumsText } from "../../translations/albums";
import { useApiMutation } from "../api/useApiMutation";
import { isListed, useWrites, type List, type Upload } from "../api/useWrites";
import { confirm } from "../prompts/confirm";
import { showToast } from "../prompts/toast";

/** The album or profile that the photos are for, as it was last fetched. */
interface Place extends List {
  id?: string;
  photoIds: string[];
}

/** Picks photos, and follows each one's upload. `unlisted` are those that the place lacks so far. */
export function usePhotoUploads<E extends UploadEndpoint>(
  endpoint: E,
  args: CallArgs<E>,
  place: Place,
) {
  const t = useAlbumsText();
  const uploads = useWrites(endpoint, place.id, place) as Upload[];
  const [isDenied, setDenied] = useState(false);
  const [leftOut, setLeftOut] = useState<{ count: number; limit: number }>();
  const unlisted = uploads.filter(
    (upload) => !isListed(upload, place) && !place.photoIds.includes(upload.savedId ?? ""),
  );

  const forgetSaved = useEffectEvent(() => {
    for (const { id, status } of uploads) if (status === "saved") void discardWrite(id);
  });
  useEffect(() => () => forgetSaved(), []);

  async function pick(limit: number) {
    const picked = await pickPhotos(limit).catch(() => {
      showToast(t("upload.unreadable"), "warn");
      return [];
    });
    setDenied(picked === "denied");
    if (picked === "denied") return;
    setLeftOut(picked.length > limit ? { count: picked.length - limit, limit } : undefined);
    for (const file of picked.slice(0, limit)) void queueUpload(endpoint, file, args as AnyArgs);
  }

  return { uploads, unlisted, pick, isDenied, leftOut };
}

export type PhotoUploads = ReturnType<typeof usePhotoUploads>;

/** Asks first. Resolves to whether the photo is gone. */
export function useDeletePhoto() {
  const t = useAlbumsText();
  const { run } = useApiMutation(deletePhoto);
  return async (id: string) => {
    const question = t("deletePhoto", { returnObjects: true });
    return (await confirm({ ...question, destructive: true })) && run({ params: { id } });
  };
}
