import AsyncStorage from "@react-native-async-storage/async-storage";
import type { RefusalReply } from "../api/apiError";
import type { Write } from "./write";

const KEY = "yearbook.writeQueue";

type OldWrite = Pick<
  Write,
  "id" | "method" | "path" | "userId" | "classId" | "args" | "createdAt"
> & { status: "waiting" | "saved" | "refused"; refusal?: RefusalReply };

/** Takes over what releases up to 1.1.0 left unsent. They kept one list, with the id as the key. */
export async function adoptOldQueue(keep: (write: Write) => Promise<void>) {
  const saved = await AsyncStorage.getItem(KEY);
  if (saved === null) return;
  const unsent = (JSON.parse(saved) as OldWrite[]).filter(({ status }) => status !== "saved");
  for (const [index, old] of unsent.entries()) {
    const { id, method, path, userId, classId, args, createdAt, refusal } = old;
    await keep({
      ...{ id, key: id, method, path, userId, classId, args, createdAt },
      turn: index - unsent.length,
      isQueued: true,
      // Nothing says whether it has left the device, so it may have.
      sentAt: 0,
      status: refusal ? "failed" : "waiting",
      failure: refusal && { kind: "refusal", refusal },
    });
  }
  await AsyncStorage.removeItem(KEY);
}
