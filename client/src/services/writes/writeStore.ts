import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import { createStore } from "../storage/store";
import { forgetFile } from "./keptFiles";
import { adoptOldQueue } from "./oldQueue";
import type { Write } from "./write";

// Each write has an entry of its own, so that one tab never saves its list over another's.
const PREFIX = "yearbook.write.";

/** Oldest first. Change it only through the functions below. */
export const writesStore = createStore<Write[]>([]);

export const findWrite = (id: string) => writesStore.get().find((write) => write.id === id);

function show(id: string, write?: Write) {
  const others = writesStore.get().filter((other) => other.id !== id);
  writesStore.set(write ? [...others, write].sort((a, b) => a.turn - b.turn) : others);
}

const keep = (write: Write) => AsyncStorage.setItem(PREFIX + write.id, JSON.stringify(write));

/** Shows at once, and resolves when it is on the device. A full device must not stop the sending. */
export async function putWrite(write: Write) {
  show(write.id, write);
  if (!write.secret) await keep(write).catch(() => undefined);
}

/** Leaves a discarded write discarded. */
export async function changeWrite(id: string, change: Partial<Write>) {
  const write = findWrite(id);
  if (write) await putWrite({ ...write, ...change });
}

export async function discardWrites(isUnwanted: (write: Write) => boolean) {
  const unwanted = writesStore.get().filter(isUnwanted);
  if (unwanted.length === 0) return;
  writesStore.set(writesStore.get().filter((write) => !unwanted.includes(write)));
  await AsyncStorage.multiRemove(unwanted.map(({ id }) => PREFIX + id));
  await Promise.all(unwanted.filter(({ file }) => file).map(({ id }) => forgetFile(id)));
}

export const discardWrite = (id: string) => discardWrites((write) => write.id === id);

export async function loadWrites() {
  await adoptOldQueue(keep);
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  for (const [, saved] of await AsyncStorage.multiGet(keys)) {
    if (saved === null) continue;
    const write = JSON.parse(saved) as Write;
    // Whatever was sending it has ended, so there is no reply to wait for.
    show(write.id, write.status === "sending" ? { ...write, sentAt: 0 } : write);
  }
  await discardWrites(({ status, isQueued, form }) => status === "saved" && !isQueued && !form);
}

if (Platform.OS === "web") {
  window.addEventListener("storage", ({ key }) => {
    if (!key?.startsWith(PREFIX)) return;
    // The event's own value may be older than what this tab has stored since.
    const saved = localStorage.getItem(key);
    show(key.slice(PREFIX.length), saved === null ? undefined : (JSON.parse(saved) as Write));
  });
}
