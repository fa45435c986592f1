import * as api from "@yearbook/common/endpoints/profiles";
import type { Answers } from "@yearbook/common/schemas/profiles";
import { useMemo } from "react";
import { errorOf, isOnlyHere } from "../../services/writes/write";
import { discardWrite, discardWrites, findWrite } from "../../services/writes/writeStore";
import { useApiQuery } from "../api/useApiQuery";
import { useEnqueue, usePending } from "../api/useWrites";
import { usePhotoUploads } from "../photos/usePhotoUploads";

type Draft = { args: { body?: { answers?: Answers } } };

const withDrafts = (answers: Answers | undefined, drafts: Draft[]): Answers =>
  Object.assign({}, answers, ...drafts.map(({ args }) => args.body?.answers));

/** One's own profile, with the changes that the server does not have yet laid over it. */
export function useMyProfile() {
  const query = useApiQuery(api.getMyProfile, {});
  const pending = usePending(api.saveMyProfile, query);
  const enqueue = useEnqueue(api.saveMyProfile);

  const saved = query.data?.answers;
  const answers = useMemo(() => withDrafts(saved, pending), [saved, pending]);
  const submission = pending.find(({ args, failure }) => args.body?.status && !failure);
  const refused = pending.find(({ failure }) => failure);

  /** Takes along what has not left the device. Resolves once the changes are safe on it. */
  async function save(changes: Answers, status?: "submitted") {
    const replaced = pending.filter(({ id }) => {
      const now = findWrite(id);
      return now && isOnlyHere(now);
    });
    // An answer of a refused draft may have been changed again by one that has left since.
    const again = Object.keys(withDrafts({}, replaced)).map((key) => [key, answers[key] ?? ""]);
    const body = { answers: { ...(Object.fromEntries(again) as Answers), ...changes }, status };
    await Promise.all([
      discardWrites((write) => replaced.some(({ id }) => id === write.id)),
      enqueue({ body }),
    ]);
  }

  return {
    query,
    answers,
    /** Also while the submission waits for a connection. */
    isHandedIn: query.data?.status === "submitted" || !!submission,
    isWaiting: pending.some(({ status }) => status === "waiting" || status === "sending"),
    refusal: refused && errorOf(refused),
    discardRefused: () => refused && discardWrite(refused.id),
    save,
  };
}

export type OwnProfile = ReturnType<typeof useMyProfile>;

export const useProfileUploads = (profile: { photoIds: string[]; dataUpdatedAt: number }) =>
  usePhotoUploads(api.uploadProfilePhoto, {}, profile);
