import * as api from "@yearbook/common/endpoints/profiles";
import type { Answers } from "@yearbook/common/schemas/profiles";
import { useMemo } from "react";
import { refreshAfterWrite } from "../../services/storage/queryClient";
import { ReplyCache } from "../../services/storage/replyCache";
import { upload } from "../../services/files/upload";
import { useApiQuery } from "../api/useApiQuery";
import { usePhotoUploads } from "../photos/usePhotoUploads";
import { useCurrentClass } from "../account/useSession";
import { useWriteQueue } from "../api/useWriteQueue";

/** One's own profile, with the changes that the server does not have yet laid over it. */
export function useMyProfile() {
  const query = useApiQuery(api.getMyProfile, {});
  const { pending, enqueue, discard } = useWriteQueue(api.saveMyProfile, {
    key: () => "profile",
    merge: (older, newer) => ({
      ...newer,
      body: { ...newer.body, answers: { ...older.body?.answers, ...newer.body?.answers } },
    }),
  });

  const saved = query.data?.answers;
  const answers = useMemo(
    (): Answers => Object.assign({}, saved, ...pending.map(({ args }) => args.body?.answers)),
    [saved, pending],
  );
  const submission = pending.find(({ args, error }) => args.body?.status && !error);
  const refused = pending.find(({ error }) => error);

  return {
    query,
    answers,
    /** Also while the submission waits for a connection. */
    isHandedIn: query.data?.status === "submitted" || !!submission,
    isWaiting: pending.some(({ status }) => status === "waiting"),
    refusal: refused?.error,
    discardRefused: () => refused && discard(refused.id),
    /** Resolves once the changes are safe on the device. */
    save: (changes: Answers, status?: "submitted") =>
      enqueue({ body: { answers: changes, status } }),
  };
}

export type OwnProfile = ReturnType<typeof useMyProfile>;

export function useProfileUploads() {
  const classId = useCurrentClass().id;
  return usePhotoUploads(`profile ${classId}`, async (file, options) => {
    const photo = await upload(api.uploadProfilePhoto, file, { ...options, params: { classId } });
    new ReplyCache().update(
      api.getMyProfile,
      (profile) => ({ ...profile, photoIds: [...new Set([...profile.photoIds, photo.id])].sort() }),
      { params: { classId } },
    );
    void refreshAfterWrite();
    return photo;
  });
}
