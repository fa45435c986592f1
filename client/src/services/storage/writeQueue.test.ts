import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { CLASS, ME, NO_CONNECTION, goOffline, goOnline, serve } from "../../../test/render";
import { wipeDataOfLostAccess } from "../account/deviceData";
import { beginSession, endSession, userStore } from "../account/session";
import { queueWrite, sendQueuedWrites, writeQueueStore } from "./writeQueue";

const NOTE = { method: "POST", path: "/notes", summary: "", access: "member" } as const;

const queue = (body: object, key?: string, merge?: any) =>
  queueWrite({ ...NOTE, userId: ME.id, classId: CLASS.id, args: { body }, key }, merge);

async function reconnect() {
  goOnline();
  // A round that began offline may still be ending.
  await new Promise((resolve) => setTimeout(resolve));
  await sendQueuedWrites();
}

beforeEach(async () => {
  await beginSession("token-1", ME);
  goOffline();
});

test("writes survive a restart, go in order, and repeat their key after a lost reply", async () => {
  await queue({ text: "first" });
  await queue({ text: "second" });
  const saved = await AsyncStorage.getItem("yearbook.writeQueue");
  await writeQueueStore.save([]);
  await AsyncStorage.setItem("yearbook.writeQueue", saved);
  await writeQueueStore.load();

  const lost = serve(NOTE, NO_CONNECTION);
  await reconnect();
  const sent = serve(NOTE, {});
  await reconnect();

  expect(lost).toHaveLength(1);
  expect(sent.map(({ body }) => body.text)).toEqual(["first", "second"]);
  expect(sent[0].headers["Idempotency-Key"]).toBe(lost[0].headers["Idempotency-Key"]);
  expect(sent[1].headers["Idempotency-Key"]).not.toBe(lost[0].headers["Idempotency-Key"]);
  expect(writeQueueStore.get()).toEqual([]);
});

test("a refused write stays with its text, and does not hold up the next", async () => {
  await queue({ text: "refused" });
  await queue({ text: "fine" });
  const sent = serve(NOTE, ({ body }: any) =>
    body.text === "fine" ? {} : new Refusal("not_found"),
  );
  await reconnect();
  await reconnect();

  expect(sent).toHaveLength(2);
  expect(writeQueueStore.get()).toMatchObject([
    { status: "refused", args: { body: { text: "refused" } }, refusal: { code: "not_found" } },
  ]);
});

test("a write refused for its rate waits, and is sent later", async () => {
  await queue({ text: "one too many" });
  serve(NOTE, new Refusal("too_often", { minutes: 5 }));
  await reconnect();
  expect(writeQueueStore.get()).toMatchObject([{ status: "waiting" }]);

  const sent = serve(NOTE, {});
  await reconnect();
  expect(sent.map(({ body }) => body.text)).toEqual(["one too many"]);
  expect(writeQueueStore.get()).toEqual([]);
});

test("writes with one key are merged into one", async () => {
  const merge = (older: any, newer: any) => ({ body: { ...older.body, ...newer.body } });
  await queue({ a: 1, b: 1 }, "draft", merge);
  await queue({ b: 2 }, "draft", merge);
  const sent = serve(NOTE, {});
  await reconnect();
  expect(sent.map(({ body }) => body)).toEqual([{ a: 1, b: 2 }]);
});

test("writes outlast an expired token, but not a lost membership or another person", async () => {
  const stop = wipeDataOfLostAccess();
  await queue({ text: "kept" });
  serve(NOTE, new Refusal("not_signed_in"));
  await reconnect();
  await waitFor(() => expect(userStore.get()).toBeNull());
  await beginSession("token-2", ME);
  expect(writeQueueStore.get()).toMatchObject([{ status: "waiting" }]);

  goOffline();
  await userStore.save({ ...ME, classes: [] });
  expect(writeQueueStore.get()).toEqual([]);

  await userStore.save(ME);
  await queue({ text: "private" });
  await endSession();
  await beginSession("token-3", { ...ME, id: "user-2" });
  expect(writeQueueStore.get()).toEqual([]);
  stop();
});
