import { getMe } from "@yearbook/common/endpoints/accounts";
import { acceptInvitation, removeMember } from "@yearbook/common/endpoints/classes";
import { closeRound, reopenRound, setDeadline } from "@yearbook/common/endpoints/clothing";
import { DAY, MINUTE } from "@yearbook/common/rules/durations";
import { expect, test, vi } from "vitest";
import { openShop } from "../shop";
import { startWorld } from "../world";

vi.mock("@yearbook/common/limits/accounts", async (load) => ({
  ACCOUNT_LIMITS: { ...(await load()).ACCOUNT_LIMITS, everJoinedPerClass: 4, sessionsPerPerson: 2 },
}));
vi.mock("@yearbook/common/limits/clothing", async (load) => ({
  CLOTHING_LIMITS: { ...(await load()).CLOTHING_LIMITS, deadlineChangesPerRound: 2 },
}));

const world = await startWorld();

test("one sign-in too many ends the oldest session", async () => {
  const devices = [];
  while (devices.length < 3) {
    devices.push(await world.people.signIn({ email: "many-devices@example.org" }));
    world.advance(MINUTE);
  }
  const replies = await Promise.all(devices.map((device) => device.send(getMe)));
  expect(replies.map(({ status }) => status)).toEqual([401, 200, 200]);
});

test("those who have left count towards a class's limit, and can still come back", async () => {
  const { students, inviteCode } = await openShop(world);
  const invitation = { params: { code: inviteCode } };
  await students[0].call(removeMember, { params: { userId: students[0].userId } });
  const newcomer = await world.people.signIn();
  expect((await newcomer.refusal(acceptInvitation, invitation)).code).toBe("too_many_ever_joined");
  expect((await students[0].call(acceptInvitation, invitation)).role).toBe("member");
});

test("a deadline changes only so often, but ordering can always be closed", async () => {
  const { organiser } = await openShop(world);
  const inDays = (days) => ({ body: { deadline: world.in(days * DAY) } });
  await organiser.call(setDeadline, inDays(4));
  expect((await organiser.refusal(setDeadline, inDays(5))).code).toBe("too_many_deadline_changes");
  expect((await organiser.call(closeRound)).state).toBe("closed");
  expect((await organiser.refusal(reopenRound)).code).toBe("too_many_deadline_changes");
});
