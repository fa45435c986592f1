import fc from "fast-check";
import { afterAll, describe, expect, onTestFinished, test } from "vitest";
import { gatewayPusher } from "../../src/adapters/push/gateways";
import type { Push } from "../../src/adapters/push/pusher";
import { shortened } from "../../src/adapters/push/shorten";
import { FCM_FAILURES } from "../push/fcmMock";
import { ANDROID_TOKEN, IPHONE_TOKEN, startPushMocks } from "../push/pushMocks";

const { apns, fcm, settings, close } = await startPushMocks();
afterAll(close);

function newPusher(changes = {}) {
  const pusher = gatewayPusher({ ...settings, ...changes });
  onTestFinished(() => pusher.close());
  return pusher;
}

const words = { title: "Fotos", body: "Morgen um 8 📸", path: "/app/broadcasts?class=1" };
const toIphone: Push = { platform: "ios", token: IPHONE_TOKEN, ...words };
const toAndroid: Push = { platform: "android", token: ANDROID_TOKEN, ...words };

describe("settings", () => {
  test("each gateway is off until it has credentials", async () => {
    expect(gatewayPusher({}).platforms).toEqual([]);
    expect(await gatewayPusher({}).send(toIphone)).toBe("undeliverable");
    expect(gatewayPusher(fcm.settings).platforms).toEqual(["android"]);
  });

  test.each([
    [{ APNS_TEAM_ID: "" }, /APNS_TEAM_ID .* must be set/],
    [{ APNS_KEY_FILE: `${settings.APNS_KEY_FILE}.gone` }, /APNS_KEY_FILE .*ENOENT/],
    [{ APNS_KEY_FILE: settings.FCM_CREDENTIALS_FILE }, /APNS_KEY_FILE .* \.p8 key/],
    [{ FCM_CREDENTIALS_FILE: settings.APNS_KEY_FILE }, /FCM_CREDENTIALS_FILE .*other content\)\.$/],
  ])("a wrong one stops the start and is named: %#", (change, message) => {
    expect(() => gatewayPusher({ ...settings, ...change })).toThrow(message);
  });
});

describe("APNs", () => {
  test("gets a signed alert with the page to open", async () => {
    expect(await newPusher().send(toIphone)).toBe("sent");
    expect(apns.accepted.pop()).toMatchObject({
      token: IPHONE_TOKEN,
      headers: { "apns-push-type": "alert" },
      payload: { aps: { alert: { title: "Fotos", body: words.body } }, body: { path: words.path } },
    });
  });

  test("a dead token is reported", async () => {
    const pusher = newPusher();
    apns.failures.push([410, "Unregistered"]);
    expect(await pusher.send(toIphone)).toBe("dead");
    expect(await pusher.send({ ...toIphone, token: "nonsense" })).toBe("dead");
  });

  test.each([
    [429, "TooManyRequests"],
    [500, "InternalServerError"],
    [503, "ServiceUnavailable"],
    [403, "ExpiredProviderToken"],
  ] as [number, string][])("%i %s is worth another try", async (...failure) => {
    const pusher = newPusher();
    apns.failures.push(failure);
    await expect(pusher.send(toIphone)).rejects.toThrow(`APNs: ${failure[0]}`);
    expect(await pusher.send(toIphone)).toBe("sent");
  });

  test("a cut connection is made anew", async () => {
    const pusher = newPusher();
    apns.failures.push("drop");
    await expect(pusher.send(toIphone)).rejects.toThrow("APNs");
    expect(await pusher.send(toIphone)).toBe("sent");
  });

  test("the operator's mistake costs no token, and an unknown certificate is not trusted", async () => {
    await expect(newPusher({ APNS_TOPIC: "org.other" }).send(toIphone)).rejects.toThrow(/Topic/);
    await expect(newPusher({ APNS_CA_FILE: "" }).send(toIphone)).rejects.toThrow(/certificate/);
  });
});

describe("FCM", () => {
  test("gets the message, and many sends share one access token", async () => {
    const pusher = newPusher();
    fcm.accessTokens.clear();
    await Promise.all([1, 2, 3].map(() => pusher.send(toAndroid)));
    expect(await pusher.send(toAndroid)).toBe("sent");
    expect(fcm.accessTokens.size).toBe(1);
    expect(fcm.accepted.pop()).toEqual({
      token: ANDROID_TOKEN,
      notification: { title: "Fotos", body: words.body },
      data: { path: words.path },
    });
  });

  test("an access token that was revoked is renewed", async () => {
    const pusher = newPusher();
    await pusher.send(toAndroid);
    fcm.accessTokens.clear();
    await expect(pusher.send(toAndroid)).rejects.toThrow("FCM: 401");
    expect(await pusher.send(toAndroid)).toBe("sent");
  });

  test.each([
    ["unregistered", "dead"],
    ["badToken", "dead"],
    ["badMessage", "undeliverable"],
  ] as const)("%s is final: %s", async (name, outcome) => {
    fcm.failures.push(FCM_FAILURES[name]);
    expect(await newPusher().send(toAndroid)).toBe(outcome);
  });

  test.each(["unavailable", "badGateway", "noSuchProject"] as const)(
    "%s is worth another try",
    async (name) => {
      const pusher = newPusher();
      fcm.failures.push(FCM_FAILURES[name]);
      await expect(pusher.send(toAndroid)).rejects.toThrow(`FCM: ${FCM_FAILURES[name].status}`);
      expect(await pusher.send(toAndroid)).toBe("sent");
    },
  );

  test("Retry-After holds back the next sends", async () => {
    const pusher = newPusher();
    fcm.failures.push(FCM_FAILURES.quota);
    await expect(pusher.send(toAndroid)).rejects.toThrow("QUOTA_EXCEEDED");
    await expect(pusher.send(toAndroid)).rejects.toThrow("pause");
  });
});

describe("long texts", () => {
  test.each(["👩‍👩‍👧", '"\n', "王"])("of %j fit both gateways", async (letter) => {
    const pusher = newPusher();
    const long = { title: letter.repeat(120), body: letter.repeat(2500) };
    expect(await pusher.send({ ...toIphone, ...long })).toBe("sent");
    expect(await pusher.send({ ...toAndroid, ...long })).toBe("sent");
  });

  test("are cut to a well-formed start of themselves", () => {
    const texts = fc.string({ unit: "grapheme", maxLength: 1500, size: "max" });
    fc.assert(
      fc.property(texts, (text) => {
        const { title, body } = shortened({ ...toIphone, title: text, body: text });
        expect(Buffer.byteLength(JSON.stringify([title, body]))).toBeLessThan(3600);
        expect(text.startsWith(body.replace(/…$/, ""))).toBe(true);
        expect(Buffer.from(body).toString()).toBe(body);
      }),
      { numRuns: 30 },
    );
  });
});
