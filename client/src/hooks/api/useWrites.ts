import { useFocusEffect } from "@react-navigation/native";
import type { Endpoint } from "@yearbook/common/endpoints/endpoint";
import { useCallback, useEffect, useMemo, useSyncExternalStore } from "react";
import { isRefusal } from "../../services/api/apiError";
import type { CallArgs } from "../../services/api/callArgs";
import { createStore } from "../../services/storage/store";
import { progressStore } from "../../services/writes/deliver";
import { isTo, type Write } from "../../services/writes/write";
import { queueWrite, type Label } from "../../services/writes/writes";
import { discardWrites, writesStore } from "../../services/writes/writeStore";
import { useCurrentClass, useSession } from "../account/useSession";
import { useStore } from "../device/useStore";

export {
  canRetry,
  errorOf,
  isUnderWay,
  type Upload,
  type Write,
} from "../../services/writes/write";
export { recallWrite, retryWrite } from "../../services/writes/writes";
export { discardWrite } from "../../services/writes/writeStore";

export type WriteTo<E extends Endpoint> = Omit<Write, "args"> & { args: CallArgs<E> };

/** The query that shows the writes once they are saved. */
export interface List {
  dataUpdatedAt: number;
  error?: unknown;
}

type Filter = (write: Write) => boolean;

const NONE: Write[] = [];
const shownOnScreen = createStore<Filter[]>([]);

/**
 * This class's writes to an endpoint, oldest first; with `naming`, those that name that id or form.
 * The caller has to show the unconfirmed and the failed ones, as the header then leaves them out.
 */
export function useWrites<E extends Endpoint>(endpoint: E, naming?: string, list?: List) {
  const classId = useCurrentClass().id;
  // A screen whose list is gone shows only that.
  const isShown = !isRefusal(list?.error);
  const isMeant = useCallback<Filter>(
    (write) =>
      isTo(endpoint)(write) &&
      write.classId === classId &&
      (!naming || write.form === naming || JSON.stringify(write.args).includes(`"${naming}"`)),
    [endpoint, classId, naming],
  );
  // Most writes are another screen's, and need not draw this one again.
  const writes = useSyncExternalStore(writesStore.subscribe, () =>
    writesStore.get().some(isMeant) ? writesStore.get() : NONE,
  );
  useFocusEffect(
    useCallback(() => {
      if (!isShown) return;
      shownOnScreen.set([...shownOnScreen.get(), isMeant]);
      return () => shownOnScreen.set(shownOnScreen.get().filter((other) => other !== isMeant));
    }, [isMeant, isShown]),
  );
  return useMemo(() => writes.filter(isMeant) as WriteTo<E>[], [writes, isMeant]);
}

export const useUploadProgress = (id: string) => useStore(progressStore)[id] ?? 0;

export const isListed = ({ savedAt }: Pick<Write, "savedAt">, { dataUpdatedAt }: List) =>
  savedAt !== undefined && savedAt < dataUpdatedAt;

/**
 * The queued writes that `list` does not have yet, to be laid over it.
 * A saved one stays until the list is fetched again, even if that is days later.
 */
export function usePending<E extends Endpoint>(endpoint: E, list: List, naming?: string) {
  const writes = useWrites(endpoint, naming, list);
  const { dataUpdatedAt } = list;
  const pending = useMemo(
    () => writes.filter((write) => !isListed(write, { dataUpdatedAt })),
    [writes, dataUpdatedAt],
  );
  useEffect(() => {
    const listed = new Set(writes.filter((write) => !pending.includes(write)).map(({ id }) => id));
    void discardWrites(({ id }) => listed.has(id));
  }, [writes, pending]);

  return pending;
}

/** Gives the function that queues a write, which then also works offline. */
export function useEnqueue<E extends Endpoint>(endpoint: E) {
  const classId = useCurrentClass().id;
  return useCallback(
    (args: CallArgs<E> & Label) => queueWrite(endpoint, args as Label, classId),
    [endpoint, classId],
  );
}

/** The failed and the unconfirmed writes that the screen in view does not show itself. */
export function useWritesElsewhere() {
  const userId = useSession().user?.id;
  const filters = useStore(shownOnScreen);
  const writes = useStore(writesStore).filter(
    (write) => write.userId === userId && !filters.some((isMeant) => isMeant(write)),
  );
  return {
    failed: writes.filter(({ status }) => status === "failed"),
    unconfirmed: writes.filter(({ status }) => status === "unconfirmed"),
  };
}
