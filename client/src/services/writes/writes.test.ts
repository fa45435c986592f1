import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";
import { deleteMe } from "@yearbook/common/endpoints/accounts";
import { chooseMotto } from "@yearbook/common/endpoints/classMotto";
import { castBallot } from "@yearbook/common/endpoints/polls";
import { settleRequest } from "@yearbook/common/endpoints/requests";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { z } from "zod";
import { CLASS, ME, NO_CONNECTION, goOffline, goOnline, serve } from "../../../test/render";
import { noticeDeletedAccount, wasDeletedStore } from "../account/deletedAccount";
import { wipeDataOfLostAccess } from "../account/deviceData";
import { beginSession, endSession, userStore, wasSignedOutStore } from "../account/session";
import { sendWrites } from "./sendWrites";
import { queueWrite, recallWrite, retryWrite, sendNow } from "./writes";
import { loadWrites, writesStore } from "./writeStore";

const NOTE = {
  ...{ method: "POST", path: "/notes", summary: "", access: "member" },
  output: z.object({ id: z.string() }),
} as const;

const queue = (text: string) => queueWrite(NOTE, { body: { text } });
const sendNote = (isWatching = true) => sendNow(NOTE, { body: { text: "now" } }, () => isWatching);
const texts = (requests) => requests.map(({ body }) => body.text);
const keys = (requests) => requests.map(({ headers }) => headers["Idempotency-Key"]);
const statuses = () => writesStore.get().map(({ status }) => status);
const reaches = (...expected: string[]) => waitFor(() => expect(statuses()).toEqual(expected));
const stored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function reconnect() {
  goOnline();
  await sendWrites();
}

async function restart() {
  writesStore.set([]);
  await loadWrites();
}

beforeEach(() => beginSession("token-1", ME));

describe("a queued write", () => {
  beforeEach(goOffline);

  test("survives a restart, goes in order, and repeats its key after a lost reply", async () => {
    await queue("first");
    await queue("second");
    await restart();

    const lost = serve(NOTE, NO_CONNECTION);
    await reconnect();
    const sent = serve(NOTE, {});
    await reconnect();

    expect(texts(lost)).toEqual(["first"]);
    expect(texts(sent)).toEqual(["first", "second"]);
    expect(keys(sent)[0]).toBe(keys(lost)[0]);
    expect(keys(sent)[1]).not.toBe(keys(lost)[0]);
    expect(statuses()).toEqual(["saved", "saved"]);
  });

  test("that 1.1.0 left is sent under its key, and a refused one stays", async () => {
    const old = (id: string, status: string, refusal?: object) => ({
      ...{ method: "POST", path: "/notes", userId: ME.id, classId: CLASS.id },
      ...{ args: { body: { text: id } }, invalidates: ["/notes"], key: undefined },
      ...{ id, createdAt: "2027-01-01T12:00:00.000Z", status, refusal },
    });
    const refusal = { status: 404, code: "not_found", message: "Not found." };
    const list = [
      old("z", "waiting"),
      old("s", "saved"),
      old("r", "refused", refusal),
      old("a", "waiting"),
    ];
    await AsyncStorage.setItem("yearbook.writeQueue", JSON.stringify(list));
    await restart();
    await queue("new");
    await restart();
    const sent = serve(NOTE, {});
    await reconnect();

    expect(texts(sent)).toEqual(["z", "a", "new"]);
    expect(keys(sent).slice(0, 2)).toEqual(["z", "a"]);
    expect(writesStore.get()[1]).toMatchObject({ id: "r", status: "failed", failure: { refusal } });
    expect(await AsyncStorage.getItem("yearbook.writeQueue")).toBeNull();
  });

  test("that is refused stays with its text, and does not hold up the next", async () => {
    await queue("refused");
    await queue("fine");
    const sent = serve(NOTE, ({ body }) => (body.text === "fine" ? {} : new Refusal("not_found")));
    await reconnect();
    await reconnect();

    expect(sent).toHaveLength(2);
    expect(writesStore.get()).toMatchObject([
      { status: "failed", args: { body: { text: "refused" } } },
      { status: "saved" },
    ]);
  });

  test("that is refused for its rate waits, and is sent later", async () => {
    await queue("one too many");
    serve(NOTE, new Refusal("too_often", { minutes: 5 }));
    await reconnect();
    expect(statuses()).toEqual(["waiting"]);
    serve(NOTE, {});
    await reconnect();
    expect(statuses()).toEqual(["saved"]);
  });

  test.each([
    { arrived: false, sends: ["edited"], status: "saved" },
    { arrived: true, sends: [], status: "failed" },
  ])("edited after it left is never posted twice (arrived: $arrived)", async (expected) => {
    await queue("first");
    serve(NOTE, NO_CONNECTION);
    await reconnect();
    await recallWrite(writesStore.get()[0].id, { body: { text: "edited" } });
    serve(settleRequest, { arrived: expected.arrived });
    const sent = serve(NOTE, {});
    await reconnect();

    expect(texts(sent)).toEqual(expected.sends);
    expect(writesStore.get()).toMatchObject([
      { status: expected.status, args: { body: { text: "edited" } } },
    ]);
  });

  test("outlasts an expired token and a lost class, but not another person", async () => {
    const stop = wipeDataOfLostAccess();
    await queue("kept");
    serve(NOTE, new Refusal("not_signed_in"));
    await reconnect();
    await waitFor(() => expect(userStore.get()).toBeNull());
    await beginSession("token-2", { ...ME, classes: [] });
    expect(statuses()).toEqual(["waiting"]);

    await endSession();
    await beginSession("token-3", { ...ME, id: "user-2" });
    expect(statuses()).toEqual([]);
    await waitFor(async () => expect(await stored()).not.toContain("kept"));
    stop();
  });
});

describe("a write that is sent now", () => {
  test("fails at once when offline, and is not sent later", async () => {
    const sent = serve(NOTE, {});
    goOffline();
    await expect(sendNote()).rejects.toMatchObject({ kind: "offline" });
    await reconnect();
    expect(sent).toEqual([]);
    expect(statuses()).toEqual([]);
  });

  test("waits out a lost reply, and shares its outcome with the same request", async () => {
    const lost = serve(NOTE, NO_CONNECTION);
    serve(settleRequest, NO_CONNECTION);
    const first = sendNote();
    await reaches("unconfirmed");
    const second = sendNote();
    const repeated = serve(NOTE, { id: "note-1" });
    serve(settleRequest, { arrived: true });
    await reconnect();

    expect(await Promise.all([first, second])).toEqual([{ id: "note-1" }, { id: "note-1" }]);
    expect(keys(repeated)).toEqual(keys(lost));
    expect(statuses()).toEqual([]);
  });

  test("that did not arrive before a restart is sent again only when asked", async () => {
    const hung = serve(NOTE, () => new Promise(() => {}));
    void sendNote();
    await waitFor(() => expect(hung).toHaveLength(1));
    // The next start knows the write only from the device.
    const [[name, entry]] = (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).filter(
      ([key]) => key.startsWith("yearbook.write."),
    );
    await AsyncStorage.removeItem(name);
    const found = JSON.stringify({ ...JSON.parse(entry), id: "found" });
    await AsyncStorage.setItem("yearbook.write.found", found);
    await restart();

    const sent = serve(NOTE, {});
    const asked = serve(settleRequest, { arrived: false });
    await reconnect();
    expect(asked.map(({ body }) => body.key)).toEqual(keys(hung));
    expect(writesStore.get()).toMatchObject([{ status: "failed", failure: { kind: "lost" } }]);
    expect(sent).toEqual([]);

    await retryWrite("found");
    expect(texts(sent)).toEqual(["now"]);
    expect(keys(sent)).not.toEqual(keys(hung));
  });

  test.each([castBallot, chooseMotto])("leaves no trace of a vote: $path", async (endpoint) => {
    let onDevice: string;
    const sent = serve(endpoint, async () => {
      onDevice = await stored();
      return NO_CONNECTION;
    });
    const args = { params: { id: "poll-1" }, body: { choice: "secret-choice" } };
    await expect(sendNow(endpoint, args, () => false)).rejects.toBeTruthy();
    expect(statuses()).toEqual(["failed"]);
    expect(keys(sent)).toEqual([undefined]);
    expect(onDevice + (await stored())).not.toContain("secret-choice");
  });

  test("to delete the account is known to have worked when the token is gone", async () => {
    noticeDeletedAccount();
    serve(deleteMe, NO_CONNECTION);
    serve(settleRequest, new Refusal("not_signed_in"));
    void sendNow(deleteMe, { body: {} }, () => true);
    await waitFor(() => expect(wasDeletedStore.get()).toBe(true));
    expect(wasSignedOutStore.get()).toBe(false);
    expect(statuses()).toEqual([]);
  });
});
