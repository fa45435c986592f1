// Every operation of /openapi.json gets a request that works, and then its variations.
import { closeRound } from "@yearbook/common/endpoints/clothing";
import { createExport } from "@yearbook/common/endpoints/exports";
import { getOpenApi } from "@yearbook/common/endpoints/service";
import { DAY } from "@yearbook/common/rules/durations";
import { EXPORT_KINDS } from "@yearbook/common/schemas/exports";
import { expect, test, vi } from "vitest";
import { ROUTES } from "../../src/routes";
import { Caller } from "../../src/standIn/caller";
import { fillDemoClass } from "../../src/standIn/demoClass";
import { startWorld } from "../world";
import { example, variations, type Known, type Schema } from "./values";

const world = await startWorld();
const spy = vi.spyOn(Caller.prototype, "send");
const demo = await fillDemoClass(world);
const demoCalls = spy.mock.calls.map(([endpoint, args = {}], n) => ({
  endpoint,
  args,
  caller: spy.mock.contexts[n] as Caller,
}));
spy.mockRestore();

const { paths } = (await demo.student.call(getOpenApi)) as any;
const rows = await world.dump();
const sizes = JSON.parse(rows.clothingItems![0].sizeOptions);
const known: Known = (name) => {
  if (/^(deadline|.*At)$/.test(name)) return world.in(3 * DAY);
  if (/userId$/i.test(name)) return demo.classmates[0]!.userId;
  const fixed = {
    classId: demo.classId,
    email: "new@example.org",
    timeZone: "Europe/Berlin",
    code: rows.classes![0].inviteCode,
    intoId: rows.ideas!.at(-1).id,
    optionId: sizes[0].id,
    toOptionId: sizes[1].id,
    orderId: rows.orders![0].id,
  };
  if (name in fixed || !name.endsWith("Id")) return fixed[name];
  return Object.values(rows)
    .flat()
    .find((row) => row[name])?.[name];
};

const operations = ROUTES.map(({ endpoint, record, recordField }) => {
  const { parameters, requestBody } =
    paths[endpoint.path.replace(/:(\w+)/g, "{$1}")][endpoint.method.toLowerCase()];
  const objectOf = (place: string): Schema => {
    const own = parameters.filter((parameter) => parameter.in === place);
    return {
      type: "object",
      properties: Object.fromEntries(own.map(({ name, schema }) => [name, schema])),
      required: own.filter(({ required }) => required).map(({ name }) => name),
    };
  };
  const body = Object.values<any>(requestBody?.content ?? {})[0]?.schema;
  if (endpoint.upload) delete body.properties.file;
  const parts = { params: objectOf("path"), query: objectOf("query"), ...(body && { body }) };
  return { endpoint, record, recordField, parts, name: `${endpoint.method} ${endpoint.path}` };
});
type Operation = (typeof operations)[number];

/** The demo's own calls of this route first, then requests made up for each record and role. */
async function* candidates({ endpoint, record, recordField, parts }: Operation) {
  if (
    endpoint.access === "user" &&
    /DELETE \/me$|sign-?out/.test(`${endpoint.method} ${endpoint.path}`)
  ) {
    yield { caller: await world.people.signIn(), args: {} };
    return;
  }
  yield* demoCalls
    .filter((call) => call.endpoint === endpoint)
    .reverse()
    .slice(0, 8);
  const table =
    record ?? (endpoint.access === "operator" ? operatorTable(endpoint.path) : undefined);
  const records: any[] = table
    ? await world.db
        .selectFrom(table as any)
        .selectAll()
        .limit(12)
        .execute()
    : [{}];
  const file = endpoint.upload && { name: "page.txt", bytes: Buffer.from("text") };
  for (const row of records.length ? records : [{}]) {
    const owner = row.authorId ?? row.uploaderId ?? row.userId;
    const author = [demo.student, ...demo.classmates].find(({ userId }) => userId === owner);
    const own: Known = (name) => (name === "id" || name === recordField ? row.id : known(name));
    for (const caller of endpoint.access === "operator"
      ? [demo.operator]
      : [demo.organiser, author ?? demo.student]) {
      for (const whole of [false, true]) {
        const made = Object.entries<Schema>(parts).map(([part, schema]) => [
          part,
          example(schema, own, whole),
        ]);
        yield { caller, args: { ...Object.fromEntries(made), file } };
      }
    }
  }
}

const operatorTable = (path: string) => (path.includes("motto") ? "mottos" : "sampleRequests");

const worked = new Set<string>();

async function tryAll(operation: Operation) {
  const { endpoint, parts, name } = operation;
  const faults: string[] = [];
  async function send(caller: Caller, args: any): Promise<boolean> {
    const response = await caller.send(endpoint, args);
    await response.arrayBuffer();
    if (response.status >= 500)
      faults.push(JSON.stringify({ ...args, file: undefined }).slice(0, 400));
    if (response.ok) worked.add(name);
    return response.ok;
  }

  let base: any;
  for await (base of candidates(operation)) if (await send(base.caller, base.args)) break;
  for (const [part, schema] of Object.entries<Schema>(parts)) {
    for (const value of variations(schema, base.args[part], known)) {
      if (part !== "body" && value?.constructor !== Object) continue;
      // No URL can hold half a surrogate pair.
      if (part === "params" && JSON.stringify(value).includes("\\ud800")) continue;
      await send(base.caller, { ...base.args, [part]: value });
    }
  }
  expect(faults).toEqual([]);
}

const withMethod = (methods: RegExp) =>
  operations.filter(({ endpoint }) => methods.test(endpoint.method));
const endsSomething = ({ name }: Operation) => /close|reopen|DELETE/.test(name);
const reads = withMethod(/GET/);
const writes = withMethod(/POST|PUT|PATCH|DELETE/);

const runAll = (list: Operation[]) => test.each(list)("$name never gives a 500", tryAll);

// Reads come after the writes, so that they meet the odd values that were accepted.
runAll([...writes.filter((write) => !endsSomething(write)), ...reads]);

test("nor does what is only allowed after the deadlines, the export of it all included", async () => {
  await world.advance(30 * DAY);
  await demo.organiser.send(closeRound);
  await demo.organiser.download(createExport, {
    body: { classId: demo.classId, kinds: [...EXPORT_KINDS] },
  });
  const refused = operations.filter(
    (operation) => !worked.has(operation.name) && !endsSomething(operation),
  );
  for (const operation of refused) await tryAll(operation);
});

runAll(writes.filter(endsSomething).reverse());

test("the jobs get through what those requests left", async () => {
  const logged = vi.spyOn(world.services.log, "error");
  await world.advance(30 * DAY);
  await world.runJobs();
  expect(logged.mock.calls).toEqual([]);
});

test("most operations got past their checks, so the variations reached their controllers", () => {
  const refused = operations.map(({ name }) => name).filter((name) => !worked.has(name));
  expect(refused.length, refused.join("\n")).toBeLessThan(operations.length / 5);
});
