import { deletePhoto } from "@yearbook/common/endpoints/media";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { useEffect, useState } from "react";
import { confirm } from "../prompts/confirm";
import { showToast } from "../prompts/toast";
import { isRefusal } from "../../services/api/apiError";
import {
  forgetPhotoUploads,
  isUnderWay,
  photoUploadsStore,
  queuePhotos,
  retryPhoto,
  type PhotoUpload,
} from "../../services/photos/photoUploads";
import { pickPhotos } from "../../services/photos/pickPhotos";
import { useAlbumsText } from "../../translations/albums";
import { useApiMutation } from "../api/useApiMutation";
import { useCurrentClass } from "../account/useSession";
import { useStore } from "../device/useStore";

export { isUnderWay, type PhotoUpload };

/** False where the file itself was refused, which would only happen again. */
export const canRetry = ({ error }: PhotoUpload) =>
  !(error instanceof Refusal) &&
  !isRefusal(
    error,
    "too_large",
    "too_many_pixels",
    "not_a_photo",
    "photo_is_heic",
    "photo_damaged",
    "empty_file",
  );

const dismiss = (unwanted: PhotoUpload[]) => forgetPhotoUploads((each) => unwanted.includes(each));

/** Picks photos for an album or a profile, and follows each one's upload. */
export function usePhotoUploads(place: string, send: PhotoUpload["send"]) {
  const t = useAlbumsText();
  const classId = useCurrentClass().id;
  const uploads = useStore(photoUploadsStore).filter((upload) => upload.place === place);
  const [isDenied, setDenied] = useState(false);
  const [leftOut, setLeftOut] = useState<{ count: number; limit: number }>();

  useEffect(
    () => () => forgetPhotoUploads((each) => each.place === place && each.status === "ready"),
    [place],
  );

  async function pick(limit: number) {
    const picked = await pickPhotos(limit).catch(() => {
      showToast(t("upload.unreadable"), "warn");
      return [];
    });
    setDenied(picked === "denied");
    if (picked === "denied") return;
    setLeftOut(picked.length > limit ? { count: picked.length - limit, limit } : undefined);
    queuePhotos(picked.slice(0, limit), { classId, place, send });
  }

  return { uploads, pick, retry: retryPhoto, dismiss, isDenied, leftOut };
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
