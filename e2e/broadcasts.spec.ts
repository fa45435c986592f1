import { registerPushToken, sendBroadcast } from "@yearbook/common/endpoints/broadcasts";
import { ANDROID_TOKEN, IPHONE_TOKEN, startPushMocks } from "../server/test/push/pushMocks";
import { startRealServer } from "../server/test/realServer";
import { expect, expectAccessible, fill, shot, shown, tap, test as base } from "./support/fixtures";

const test = base.extend<{ pushing: any }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern
  async pushing({}, use) {
    const mocks = await startPushMocks();
    const server = await startRealServer(mocks.settings);
    await use({ ...server, ...mocks });
    await server.close();
    mocks.close();
  },
});

test("acceptance 10: everyone gets the mail, and those with a token a push", async ({
  pushing,
  open,
}) => {
  const { people, smtp, apns, fcm } = pushing;
  const { organiser, students } = await people.newClass(["Ida Phone", "Max Mail"]);
  await students[0].call(registerPushToken, { body: { token: IPHONE_TOKEN } });

  const page = await open(organiser, "/app/broadcasts");
  await tap(page, "Write the first");
  await fill(page, "Subject", "Class photo");
  await fill(page, "Message", "Friday at eight.\nWear white!");
  await shot(page, "broadcast-form");
  await tap(page, "Preview");
  await expect(shown(page, "3 recipients by e-mail")).toBeVisible();
  await expect(shown(page, "1 also gets a push notification.")).toBeVisible();
  await expectAccessible(page);
  await shot(page, "broadcast-preview");
  await tap(page, "Send now");
  await expect(shown(page, "Sent to 3 people")).toBeVisible();

  for (const { email } of [organiser, ...students]) {
    expect(await smtp.take(email, /^Class photo$/)).toMatchObject({
      to: [email],
      text: expect.stringContaining("Friday at eight.\nWear white!"),
    });
  }
  await expect.poll(() => apns.accepted).toMatchObject([{ token: IPHONE_TOKEN }]);
  expect(fcm.accepted).toEqual([]);
  const tapped = await open(students[0], apns.accepted[0].payload.body.path);
  await expect(shown(tapped, "Wear white!")).toBeVisible();
  await expectAccessible(tapped);

  await students[1].call(registerPushToken, { body: { token: ANDROID_TOKEN } });
  for (const subject of ["Two", "Three", "Four", "Five"]) {
    await organiser.call(sendBroadcast, { body: { subject, body: "More news" } });
  }
  await expect.poll(() => fcm.accepted.length).toBe(4);
  await tap(page, "Write a broadcast");
  await fill(page, "Subject", "Six");
  await fill(page, "Message", "One too many");
  await tap(page, "Preview");
  await tap(page, "Send now");
  await expect(shown(page, /5 broadcasts a day\. Try again after midnight/)).toBeVisible();
  await tap(page, "Close");
  await expect(page.getByRole("textbox", { name: "Message" })).toHaveValue("One too many");
});
