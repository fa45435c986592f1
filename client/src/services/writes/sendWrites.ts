import { userStore } from "../account/session";
import { ApiError } from "../api/apiError";
import { connectionStore } from "../api/connection";
import { newKey } from "../api/newKey";
import { refreshAfterWrite } from "../storage/queryClient";
import { askAgain, deliverOnce, hasArrived, isPassing, request, settle } from "./deliver";
import { failureOf, isUnderWay, type Write } from "./write";
import { changeWrite, discardWrite, findWrite, putWrite, writesStore } from "./writeStore";

const FILES_AT_ONCE = 3;

/** Longer than a request may take, so the tab that sent it was closed. */
const ABANDONED_AFTER_MS = 20_000;

/** The writes that this tab is busy with. */
const inHand = new Set<string>();

export async function handle<Result>({ id }: Write, work: () => Promise<Result>) {
  inHand.add(id);
  try {
    return await work();
  } finally {
    inHand.delete(id);
  }
}

async function noteSaved({ id, isQueued, file }: Write, reply?: unknown) {
  const savedId = (reply as { id?: string } | undefined)?.id;
  await changeWrite(id, { status: "saved", savedAt: Date.now(), savedId });
  // A queued write or a file is dropped by the screen that shows it, which may be closed by now.
  void refreshAfterWrite().then(() => (isQueued || file ? undefined : discardWrite(id)));
}

function noteFailed({ id }: Write, error: unknown) {
  // A refusal often means that the screen is behind.
  void refreshAfterWrite();
  return changeWrite(id, { status: "failed", failure: failureOf(error) });
}

/** What makes a write that never took effect a new one. */
export const afresh = (): Partial<Write> => ({
  key: newKey(),
  status: "waiting",
  sentAt: undefined,
  failure: undefined,
  replacement: undefined,
});

async function finishRecall(write: Write) {
  const isTooLate = await hasArrived(write);
  const { replacement } = findWrite(write.id) ?? {};
  if (!isTooLate && !replacement) return discardWrite(write.id);
  await changeWrite(write.id, { ...(!isTooLate && afresh()), args: replacement ?? write.args });
  if (isTooLate) await noteFailed(write, new ApiError("tooLate", false));
}

/** Takes a write as far as it can go. False if it has to wait. */
async function step(write: Write): Promise<boolean> {
  const { id, status, isQueued } = write;
  const needsReply = write.form !== undefined;
  const isRecalled = () => findWrite(id)?.status === "recalled";
  try {
    if (status === "recalled") await finishRecall(write);
    else if (!isQueued && status !== "waiting")
      await noteSaved(write, await settle(write, needsReply));
    else {
      await putWrite({ ...write, status: "sending", sentAt: Date.now() });
      const reply = await (isQueued ? request(write) : deliverOnce(write, needsReply));
      if (!isRecalled()) await noteSaved(write, reply);
    }
  } catch (error) {
    if (isRecalled() && status !== "recalled") return true;
    if (isQueued && isPassing(error))
      return changeWrite(id, { status: "waiting" }).then(() => false);
    await noteFailed(write, error);
  }
  return true;
}

export const advance = (write: Write) => handle(write, () => step(write));

const isAnotherTabs = ({ status, sentAt = 0 }: Write) =>
  status === "sending" && Date.now() - sentAt < ABANDONED_AFTER_MS;

/** Queued writes to one endpoint go in order, and files a few at a time. */
function isItsTurn(write: Write, open: Write[]) {
  const ahead = open.filter(({ path, turn }) => path === write.path && turn < write.turn);
  if (write.isQueued) return ahead.length === 0;
  return !write.file || ahead.length < FILES_AT_ONCE;
}

async function advanceAll(): Promise<unknown> {
  if (connectionStore.get() !== "online") return;
  const open = writesStore
    .get()
    .filter(({ userId }) => userId === userStore.get()?.id)
    .filter(isUnderWay);
  const due = open.filter(
    (write) => !inHand.has(write.id) && !isAnotherTabs(write) && isItsTurn(write, open),
  );
  return Promise.all(due.map(async (write) => (await advance(write)) && advanceAll()));
}

/** Sends what waits, and asks about what is unconfirmed. Call it whenever either may now work. */
export async function sendWrites() {
  askAgain();
  await advanceAll();
}
