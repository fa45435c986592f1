import { removeMember } from "@yearbook/common/endpoints/classes";
import { getOpenApi } from "@yearbook/common/endpoints/service";
import { expect, test } from "vitest";
import { ROUTES } from "../../src/routes";
import { fillDemoClass } from "../../src/standIn/demoClass";
import { startWorld } from "../world";

const world = await startWorld();
const demo = await fillDemoClass(world);
const { inviteCode } = await world.db.selectFrom("classes").selectAll().executeTakeFirstOrThrow();
const removed = await world.people.signIn("Rita Removed", inviteCode);
await demo.organiser.call(removeMember, { params: { userId: removed.userId } });

const CALLERS = {
  stranger: world.people.stranger(),
  otherOrganiser: (await world.people.newClass([])).organiser,
  removed,
  operator: demo.operator,
  member: demo.student,
};

const OUTSIDERS = { stranger: 401, otherOrganiser: 403, removed: 403 };
const REFUSED = {
  user: { stranger: 401 },
  member: { ...OUTSIDERS, operator: 403 },
  organiser: { ...OUTSIDERS, operator: 403, member: 403 },
  operator: { ...OUTSIDERS, member: 403 },
};

// Who may call each route, written out from the specification and never read from the routes.
const TABLE = Object.values<any>(import.meta.glob("./accessTable/*.ts", { eager: true }))
  .flatMap((file) => Object.entries<string[]>(file.default))
  .flatMap(([access, routes]) => routes.map((route) => ({ route, access })));
const nameOf = ({ method, path }) => `${method} ${path}`;

const { paths } = await CALLERS.stranger.call(getOpenApi);
const operations = Object.entries(paths as any).flatMap(([path, methods]: any) =>
  Object.entries(methods).map(([method, operation]: any) => ({
    method: method.toUpperCase(),
    path: path.replace(/\{(\w+)\}/g, ":$1"),
    access: operation["x-access"],
  })),
);

/** A request about real records of the demo class, so that only the access rule can refuse it. */
async function argumentsFor({ endpoint, record, recordField }) {
  const { classId } = demo;
  const row =
    record &&
    (await world.db
      .selectFrom(record)
      .select("id")
      .where("classId", "=", classId)
      .executeTakeFirst());
  if (record && !row) throw new Error(`The demo class needs a row in ${record}`);
  const names = [...endpoint.path.matchAll(/:(\w+)/g)].map(([, name]) => name);
  const known = { classId, id: row?.id, userId: demo.student.userId };
  return {
    params: Object.fromEntries(names.map((name) => [name, known[name] ?? "any"])),
    query: { classId },
    body: endpoint.method === "GET" ? undefined : { classId, [recordField ?? "id"]: row?.id },
    file: endpoint.upload && { name: "a.txt", bytes: Buffer.from("a") },
  };
}

test("the table holds every route once, and the API's description says the same", () => {
  const inTable = TABLE.map(({ route, access }) => `${route}: ${access}`).sort();
  expect(operations.map((each) => `${nameOf(each)}: ${each.access}`).sort()).toEqual(inTable);
  expect(operations).toHaveLength(ROUTES.length);
});

const guarded = TABLE.filter(({ access }) => access !== "public");

test.each(guarded)("$route is for: $access", async ({ route: name, access }) => {
  const route: any = ROUTES.find(({ endpoint }) => nameOf(endpoint) === name);
  const args: any = await argumentsFor(route);
  const statuses = {};
  for (const caller of Object.keys(REFUSED[access])) {
    statuses[caller] = (await CALLERS[caller].send(route.endpoint, args)).status;
  }
  expect(statuses).toEqual(REFUSED[access]);
});
