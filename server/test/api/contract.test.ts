// The API as an outside program sees it: literal paths and field names, none of our definitions.
import { expect, test } from "vitest";
import { openZip } from "../exportFiles";
import { plainPicture } from "../pictures";
import { startWorld } from "../world";

const world = await startWorld();

function client(token?: string) {
  const send = (method: string, path: string, body?: unknown, headers = {}) =>
    fetch(world.url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(!(body instanceof FormData) && { "content-type": "application/json" }),
        ...headers,
      },
      body: body instanceof FormData ? body : JSON.stringify(body),
    });
  return {
    send,
    async ok(...request: Parameters<typeof send>): Promise<any> {
      const response = await send(...request);
      const text = await response.text();
      expect(response.ok, `${request[0]} ${request[1]}: ${text}`).toBe(true);
      return text && JSON.parse(text);
    },
    async refused(status: number, ...request: Parameters<typeof send>): Promise<any> {
      const response = await send(...request);
      const refusal = await response.json();
      expect(response.status, `${request[0]} ${request[1]}`).toBe(status);
      expect(refusal).toMatchObject({ code: expect.any(String), message: expect.any(String) });
      return refusal;
    },
  };
}

const stranger = client();

async function signIn(email: string, surname: string, inviteCode?: string) {
  await stranger.ok("POST", "/auth/request", { email, inviteCode });
  await world.runJobs();
  const code = /\d{6}/.exec(world.mails.findLast(({ to }) => to === email)!.subject)![0];
  const { token, user } = await stranger.ok("POST", "/auth/verify", { email, code });
  const person = { ...client(token), id: user.id };
  await person.ok("PATCH", "/me", { firstName: "Kim", surname });
  return person;
}

const hasFields = (record: object, fields: string) =>
  expect(Object.keys(record)).toEqual(expect.arrayContaining(fields.split(" ")));

const organiser = await signIn("organiser@example.org", "Zimmer");
const made = await organiser.ok("POST", "/classes", { school: "Park", year: 2027, label: "Q2" });
const student = await signIn("student@example.org", "Kühn", made.inviteCode);
const operator = await signIn("operator@example.org", "Operator");
const CLASS = `/classes/${made.id}`;

/** Creates a record, which must have these fields, be at `/NAME/:id` and be in its list. */
async function create(name: string, body: object, fields: string, parent = CLASS) {
  const record = await organiser.ok("POST", `${parent}/${name}`, body);
  const stored = await organiser.ok("GET", `/${name}/${record.id}`);
  for (const each of [record, stored]) {
    hasFields(each, fields);
    expect(each).toMatchObject(body);
  }
  const { items } = await organiser.ok("GET", `${parent}/${name}`);
  expect(items.map(({ id }) => id)).toContain(record.id);
  return record;
}

function upload(albumId: string, bytes: Buffer) {
  const form = new FormData();
  form.append("albumId", albumId);
  form.append("file", new Blob([bytes]), "photo.jpg");
  return form;
}

test("service, accounts and members", async () => {
  await stranger.ok("GET", "/health");
  expect((await stranger.ok("GET", "/openapi.json")).paths).toHaveProperty(["/orders/{id}"]);
  await stranger.refused(401, "GET", "/me");
  await stranger.refused(400, "POST", "/auth/request", { email: "nobody" });
  await stranger.refused(401, "POST", "/auth/verify", { email: "a@example.org", code: "123456" });
  await stranger.ok("POST", "/auth/request", { email: "\u202aA@example.org ", inviteCode: null });
  await stranger.ok("POST", "/auth/verify", { email: "a@example.org", code: "\u200e000 000" });
  hasFields(made, "id school year label inviteCode createdAt");
  hasFields(await student.ok("GET", "/me"), "id email displayName createdAt");
  expect((await student.ok("PATCH", "/me", { firstName: "Kai" })).displayName).toBe("Kai Kühn");

  const leaver = await signIn("leaver@example.org", "Arnim", made.inviteCode);
  const [first] = (await student.ok("GET", `${CLASS}/members`)).items;
  expect(first).toMatchObject({ userId: leaver.id, displayName: "Kim Arnim", role: "member" });
  hasFields(first, "classId joinedAt removed");
  await student.refused(403, "DELETE", `${CLASS}/members/${leaver.id}`);
  await organiser.ok("DELETE", `${CLASS}/members/${leaver.id}`);
  await leaver.refused(403, "GET", `${CLASS}/members`);
  await leaver.ok("DELETE", "/me");
  await leaver.refused(401, "GET", "/me");
});

test.each(["23:59:00+02:00", "23:59+02:00", "23:59:00+0200", "23:59:00.000000+02", "21:59Z"])(
  "a deadline may be written as %s",
  async (time) => {
    const round = await organiser.ok("PUT", `${CLASS}/round`, { deadline: `2099-07-01T${time}` });
    expect(round).toMatchObject({ deadline: "2099-07-01T21:59:00.000Z", state: "open" });
  },
);

test("clothing, from the item to the export", async () => {
  const hoodie = { name: "Hoodie", sizes: ["S", "M"], colours: ["Navy"], priceCents: 2990 };
  const { id: itemId } = await create("clothing", hoodie, "id classId");
  const price = { priceCents: 3490 };
  expect(await organiser.ok("PATCH", `/clothing/${itemId}`, price)).toMatchObject({
    ...hoodie,
    ...price,
  });
  await organiser.refused(400, "PUT", `${CLASS}/round`, { deadline: "2099-07-01T23:59:00" });
  const deadline = world.in(3_600_000);
  await organiser.ok("PUT", `${CLASS}/round`, { deadline });
  hasFields(await student.ok("GET", `${CLASS}/round`), "classId deadline state serverTime");

  const choice = { itemId, size: "M", colour: "Navy", quantity: 1 };
  const other = await create("orders", choice, "id classId userId status updatedAt");
  await student.refused(403, "GET", `/orders/${other.id}`);
  await organiser.ok("DELETE", `/orders/${other.id}`);
  expect((await organiser.ok("GET", `/orders/${other.id}`)).status).toBe("cancelled");
  const third = await student.ok("POST", `${CLASS}/orders`, choice);
  const cancelled = { status: "cancelled" };
  expect(await student.ok("PATCH", `/orders/${third.id}`, cancelled)).toMatchObject(cancelled);
  const once = ["POST", `${CLASS}/orders`, choice, { "idempotency-key": "tap" }] as const;
  const order = await student.ok(...once);
  await student.refused(400, "PATCH", `/orders/${order.id}`, { quantity: 11 });
  await student.ok("PATCH", `/orders/${order.id}`, { quantity: 2 });
  const totals = await organiser.ok("GET", `${CLASS}/orders/totals`);
  expect(totals.items).toMatchObject([{ ...choice, quantity: 2 }]);
  await organiser.refused(409, "DELETE", `/clothing/${itemId}`);
  await organiser.refused(409, "POST", "/exports", { kinds: ["orders"] });

  await world.setClock(deadline);
  const { message } = await student.refused(409, "DELETE", `/orders/${order.id}`);
  expect(message).toBe("Ordering has closed");
  expect(await student.ok(...once)).toEqual(order);
  const csv = async (headers = {}) => {
    const zip = await organiser.send("POST", "/exports", { kinds: ["orders"] }, headers);
    return openZip(new Uint8Array(await zip.arrayBuffer())).text("orders.csv");
  };
  expect(await csv()).toMatch(
    /^\ufeffSurname,First name,Item,Size,Colour,Quantity.*\r\nKühn,K..,Hoodie,M,Navy,2,.*\r\n$/,
  );
  expect(await csv({ "accept-language": "de-DE,de;q=0.9" })).toMatch(/^\ufeffNachname;Vorname;/);
});

test("mottos and ideas", async () => {
  const entry = { title: "Quokkabi", description: "Always smiling", tags: ["quokkas"] };
  await organiser.refused(403, "POST", "/mottos", entry);
  const { id: mottoId } = await operator.ok("POST", "/mottos", entry);
  const hits = await student.ok("GET", "/mottos?q=quokabi&tag=quokkas");
  expect(hits).toMatchObject({ total: 1, items: [{ id: mottoId, ...entry }] });
  expect((await student.ok("GET", "/mottos?q=&tag=")).total).toBeGreaterThan(100);

  await create("ideas", { text: "Our own" }, "id classId authorId mottoId likeCount");
  const { id } = await create("ideas", { mottoId, text: "Quokkabi" }, "likeCount");
  const likes = async () => (await student.ok("GET", `/ideas/${id}`)).likeCount;
  await Promise.all([1, 2].map(() => student.ok("PUT", `/ideas/${id}/like`)));
  expect(await likes()).toBe(1);
  await student.ok("DELETE", `/ideas/${id}/like`);
  expect(await likes()).toBe(0);
});

test("polls", async () => {
  const draft = { title: "Most likely", questions: [{ text: "To be late" }] };
  const poll = await create("polls", draft, "id classId status closesAt");
  const [path, questionId] = [`/polls/${poll.id}`, poll.questions[0].id];
  const ballot = { votes: [{ questionId, nomineeUserId: organiser.id }] };
  await organiser.ok("PATCH", path, { status: "open" });
  await organiser.refused(409, "PUT", `${path}/votes`, ballot);
  await student.ok("PUT", `${path}/votes`, ballot);
  await organiser.refused(409, "GET", `${path}/results`);
  await organiser.ok("PATCH", path, { status: "closed" });
  expect(await organiser.ok("GET", `${path}/results`)).toMatchObject({
    questions: [{ id: questionId, ranking: [{ userId: organiser.id, rank: 1, count: 1 }] }],
  });
});

test("albums and photos", async () => {
  const { id } = await create("albums", { name: "Trip" }, "id classId createdBy");
  const photo = await student.ok(
    "POST",
    "/photos",
    upload(id, await plainPicture().jpeg().toBuffer()),
  );
  expect(photo).toMatchObject({ albumId: id, status: "ready", width: 60, height: 40 });
  hasFields(photo, "id classId profileId uploaderId");
  expect(await organiser.ok("GET", `/photos/${photo.id}`)).toEqual(photo);
  const file = await organiser.send("GET", `/photos/${photo.id}/file`);
  expect(file.headers.get("content-type")).toBe("image/jpeg");
  await operator.refused(403, "GET", `/photos/${photo.id}/file`);
  await student.refused(415, "POST", "/photos", upload(id, Buffer.from("no picture")));
  await student.refused(413, "POST", "/photos", upload(id, Buffer.alloc(15 * 2 ** 20 + 1)));
});

test("broadcasts and push tokens", async () => {
  await student.ok("POST", "/me/push-token", { pushToken: "some-device" });
  const words = { subject: "Class photo", body: "Friday" };
  const sent = await organiser.ok("POST", "/broadcasts", words);
  hasFields(sent, "id classId senderId subject body sentAt recipients");
  expect(await student.ok("GET", `/broadcasts/${sent.id}`)).toEqual({ ...sent, mails: null });
  await world.runJobs();
  expect(world.pushes.at(-1)).toMatchObject({ token: "some-device", title: "Class photo" });
  for (let n = 2; n <= 5; n++)
    await organiser.ok("POST", "/broadcasts", { classId: made.id, ...words });
  await organiser.refused(429, "POST", "/broadcasts", words);
});

test("the other records have the data model's fields", async () => {
  const fields = [{ key: "motto", label: "Motto", type: "short", required: true }];
  const template = await organiser.ok("PUT", `${CLASS}/template`, { fields, photoSlots: 2 });
  expect(template).toEqual({ classId: made.id, fields, photoSlots: 2 });
  const filled = { answers: { motto: "Later" }, status: "submitted" };
  const profile = await student.ok("PATCH", `${CLASS}/profile`, filled);
  hasFields(profile, "id classId userId answers photoIds status updatedAt");
  await create(
    "comments",
    { text: "Hi" },
    "profileId authorId createdAt updatedAt",
    `/profiles/${profile.id}`,
  );

  await create(
    "quotes",
    { text: "Oh", speaker: "Me" },
    "classId authorId subject likeCount createdAt",
  );
  await create(
    "texts",
    { title: "Art", kind: "courseReport", body: "Fun" },
    "classId authorId fileId updatedAt",
  );
  const thread = await create("threads", { title: "Party" }, "classId authorId createdAt");
  await create(
    "posts",
    { body: "When?" },
    "threadId authorId createdAt deleted",
    `/threads/${thread.id}`,
  );

  const bakery = {
    name: "Bakery",
    contact: "Ms Korn",
    amountCents: 10_000,
    adSize: "half",
    wantsCopy: true,
    note: "Logo follows",
  };
  const sponsor = await create("sponsors", bakery, "classId paid");
  expect(await organiser.ok("PATCH", `/sponsors/${sponsor.id}`, { paid: true })).toEqual({
    ...sponsor,
    paid: true,
  });
  const sample = await create(
    "samples",
    { line: "eco", address: "Weg 1" },
    "classId requesterId status",
  );
  await operator.ok("PATCH", `/samples/${sample.id}`, { status: "shipped" });
  expect((await operator.ok("PATCH", `/samples/${sample.id}`, { note: "Parcel 7" })).status).toBe(
    "shipped",
  );
});
