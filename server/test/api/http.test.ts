import { renewInvitation, updateClass } from "@yearbook/common/endpoints/classes";
import { getHealth } from "@yearbook/common/endpoints/service";
import { expect, test } from "vitest";
import { startWorld } from "../world";

const world = await startWorld();
const { organiser } = await world.people.newClass([]);

const post = async (body: string, type = "application/json") => {
  const headers = { "content-type": type };
  const response = await fetch(`${world.url}/auth/request`, { method: "POST", headers, body });
  return [response.status, (await response.json()).code];
};

test("unreadable requests get a refusal that names the cause", async () => {
  expect(await post("{")).toEqual([400, "invalid_input"]);
  expect(await post("")).toEqual([400, "invalid_input"]);
  expect(await post("[".repeat(100_000) + "]".repeat(100_000))).toEqual([400, "invalid_input"]);
  expect(await post(JSON.stringify({ email: "x".repeat(300_000) }))).toEqual([413, "too_large"]);
  expect(await post("email=a", "text/plain")).toEqual([415, "wrong_content_type"]);
  expect(await (await fetch(`${world.url}/nowhere`)).json()).toMatchObject({ code: "not_found" });
});

test("replies carry the security headers and the server's time", async () => {
  const { headers } = await organiser.send(getHealth);
  expect(headers.get("content-security-policy")).toContain("default-src 'self'");
  expect(headers.get("x-content-type-options")).toBe("nosniff");
  expect(headers.get("cache-control")).toBe("no-store");
  expect(Date.parse(headers.get("server-time")!)).toBeLessThanOrEqual(Date.parse(world.now()));
});

test("one Idempotency-Key acts once, also when the first reply was lost", async () => {
  const headers = { "idempotency-key": "first" };
  world.faults.force("lostReply", { endpoint: renewInvitation });
  await expect(organiser.call(renewInvitation, { headers })).rejects.toThrow("fetch failed");
  const { inviteCode } = await world.db.selectFrom("classes").selectAll().executeTakeFirstOrThrow();
  const repeats = await Promise.all([1, 2].map(() => organiser.call(renewInvitation, { headers })));
  expect(repeats.map((reply) => reply.inviteCode)).toEqual([inviteCode, inviteCode]);
  const other = await organiser.refusal(updateClass, { headers, body: { label: "Q1" } });
  expect(other.code).toBe("idempotency_key_reused");
});

test("a write that fails leaves nothing, and takes no neighbour with it", async () => {
  const { database } = world.services;
  const count = (id: string, fails = false) =>
    database.write(async (db) => {
      await db.insertInto("rateCounts").values({ id, count: 77, resetsAt: "9999" }).execute();
      if (fails) throw new Error("no");
    });
  await Promise.allSettled([count("a"), count("b", true), count("c")]);
  const rows = await world.db
    .selectFrom("rateCounts")
    .select("id")
    .where("count", "=", 77)
    .execute();
  expect(rows.map(({ id }) => id).sort()).toEqual(["a", "c"]);
});
