import { forgetArchive } from "../storage/archiveStorage";
import { removeCached } from "../storage/cacheStorage";
import { forgetCachedPhotos } from "../photos/photoCache";
import { queryClient } from "../storage/queryClient";
import { forgetSavedFiles } from "../files/saveFile";
import { userStore } from "./session";
import { discardWrites } from "../writes/writeStore";

function forgetReplies(ownerId: string) {
  queryClient.removeQueries({ predicate: ({ queryHash }) => queryHash.includes(ownerId) });
  void removeCached((key) => key.includes(ownerId));
  forgetSavedFiles();
  void forgetCachedPhotos();
}

/**
 * Wipes what belongs to a person who signed out or to a class that they left. Unsent writes outlast
 * an expired token and a lost class, since their words are the person's own. They go only if someone else signs in.
 */
export function wipeDataOfLostAccess() {
  let before = userStore.get();
  return userStore.subscribe(() => {
    const user = userStore.get();
    const classIds = new Set(user?.classes.map(({ id }) => id));
    if (before && before.id !== user?.id) {
      forgetReplies(before.id);
      void forgetArchive();
    }
    for (const { id } of before?.classes ?? []) if (!classIds.has(id)) forgetReplies(id);
    if (user) {
      const isOfLostClass = (classId?: string) => !!classId && !classIds.has(classId);
      void discardWrites(
        ({ userId, classId, status }) =>
          userId !== user.id || (status === "saved" && isOfLostClass(classId)),
      );
    }
    before = user;
  });
}
