import Bugsnag from "@bugsnag/expo";
import { waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { getItem } from "expo-secure-store";
import { CLASS, ME, renderScreen } from "../../../test/render";
import { ErrorBoundary } from "../../components/feedback/ErrorBoundary";
import { reportCrash, startCrashReports } from "./crashReports";
import { beginSession } from "../account/session";

const URL = "http://127.0.0.1:9/notify";
const KEY = "0123456789abcdef0123456789abcdef";
const TOKEN = "q7Zr0mYtL2x-Vb9NcK4hWs8PjD1fGa6EuT3oRi5_AlM";
const INVITE_CODE = "xKpQmZrTwLbNvHsYdGfJ";
const NOMINEE = "0193f6a2-7b1c-7d4e-9a55-3c2b1f0e8d77";
const INSTALLATION = "5F1C2B7E-93AD-4C61-B0E4-7A8D2C3F9E10";

const fetched = jest.fn();
const crashApp = jest.fn();
const reports = () => fetched.mock.calls.map(([, { body }]) => JSON.parse(body));
const crash = (thrown: unknown) => ErrorUtils.getGlobalHandler()(thrown, true);

beforeAll(() => {
  global.fetch = fetched;
  ErrorUtils.setGlobalHandler(crashApp);
});
beforeEach(() => {
  fetched.mockReset().mockResolvedValue({ ok: true });
  crashApp.mockReset();
});

test("without a key nothing starts", () => {
  startCrashReports("", URL);
  reportCrash(new Error("unheard"));
  expect(Bugsnag.isStarted()).toBe(false);
  expect(fetched).not.toHaveBeenCalled();
});

describe("with a key", () => {
  beforeAll(() => startCrashReports(KEY, URL));

  test("a crash is reported with the class and role, and nothing about the person", async () => {
    await beginSession(TOKEN, { ...ME, classes: [{ ...CLASS, role: "organiser" }] });
    const error = new TypeError(
      `useCollectionColoursOfClass failed for ${ME.email} with ${TOKEN} and 481516 at /join/${INVITE_CODE}, voting for ${NOMINEE}`,
    );
    error.stack = `TypeError\n    at vote (/var/Application/${INSTALLATION}/main.jsbundle:1:2345)`;
    crash(error);
    await waitFor(() => expect(crashApp).toHaveBeenCalledWith(error, true));

    expect(fetched.mock.calls.map(([url]) => url)).toEqual([URL]);
    const [{ apiKey, events }] = reports();
    expect(apiKey).toBe(KEY);
    expect(events[0]).toMatchObject({ unhandled: true, breadcrumbs: [] });
    expect(events[0].metaData).toEqual({ class: { id: CLASS.id, role: "organiser" } });
    expect(events[0].user).toEqual({});
    expect(events[0].exceptions[0]).toMatchObject({
      errorClass: "TypeError",
      message: expect.stringContaining("useCollectionColoursOfClass failed"),
      stacktrace: [{ file: "main.jsbundle", method: "vote", columnNumber: 2345 }],
    });
    const deviceId = getItem("bugsnag-anonymous-id");
    expect(deviceId).toBeTruthy();
    const secrets = [
      ME.email,
      ME.id,
      TOKEN,
      INVITE_CODE,
      NOMINEE,
      INSTALLATION,
      deviceId,
      "481516",
    ];
    for (const secret of secrets) expect(JSON.stringify(fetched.mock.calls)).not.toContain(secret);
  });

  test("a thrown value that is no error is left out", async () => {
    crash({ votes: [{ nomineeUserId: "nominee-7" }] });
    await waitFor(() => expect(reports()).toHaveLength(1));
    expect(JSON.stringify(reports())).not.toContain("nominee");
  });

  test("what the error boundary catches is reported", async () => {
    const quiet = jest.spyOn(console, "error").mockImplementation(() => {});
    function Broken(): never {
      throw new RangeError("no such size");
    }
    await renderScreen(() => (
      <ErrorBoundary>
        <Broken />
      </ErrorBoundary>
    ));
    await waitFor(() => expect(reports()).toHaveLength(1));
    expect(reports()[0].events[0].exceptions[0].message).toBe("no such size");
    quiet.mockRestore();
  });

  test("a report that cannot be delivered is dropped without a word", async () => {
    const written = jest.spyOn(File.prototype, "write");
    const warned = jest.spyOn(console, "warn");
    fetched.mockRejectedValueOnce(new TypeError("Network request failed"));
    crash(new Error("first"));
    await waitFor(() => expect(crashApp).toHaveBeenCalledTimes(1));
    crash(new Error("second"));
    await waitFor(() => expect(crashApp).toHaveBeenCalledTimes(2));

    const messages = reports().map(({ events }) => events[0].exceptions[0].message);
    expect(messages).toEqual(["first", "second"]);
    expect(written).not.toHaveBeenCalled();
    expect(warned).not.toHaveBeenCalled();
  });
});
