import { signOut } from "@yearbook/common/endpoints/accounts";
import { removeMember, updateMember } from "@yearbook/common/endpoints/classes";
import { closeRound, reopenRound } from "@yearbook/common/endpoints/clothing";
import { createExport, createExportLink } from "@yearbook/common/endpoints/exports";
import { createAlbum, uploadPhoto } from "@yearbook/common/endpoints/media";
import { MINUTE } from "@yearbook/common/rules/durations";
import { EXPORT_KINDS } from "@yearbook/common/schemas/exports";
import { expect, test } from "vitest";
import { fillDemoClass } from "../../src/standIn/demoClass";
import { exportOf, openZip } from "../exportFiles";
import { somePhoto } from "../pictures";
import { openShop } from "../shop";
import { startWorld } from "../world";

const world = await startWorld();
const linkFor = (by, kinds = ["quotes"], headers = {}) =>
  by.call(createExportLink, { body: { kinds }, headers });
const follow = ({ path }, method = "GET") => fetch(world.url + path, { method });
const outcomeOf = async (link) => {
  const reply = await follow(link);
  return reply.ok ? "downloaded" : ((await reply.json()) as any).code;
};

test("one ZIP has a CSV for each kind at its top, and every file that a row names", async () => {
  const { organiser } = await fillDemoClass(world);
  await organiser.call(closeRound);
  const zip = await exportOf(organiser, [...EXPORT_KINDS, "quotes"]);
  const tables = zip.names.filter((name) => name.endsWith(".csv"));
  expect(tables).toEqual(EXPORT_KINDS.map((kind) => `${kind}.csv`));
  for (const table of tables) expect(zip.csv(table).length, table).toBeGreaterThan(0);
  for (const kind of EXPORT_KINDS.filter((kind) => kind !== "orders")) {
    const [sheet] = Object.values<any>(await zip.workbook(`${kind}.xlsx`));
    expect(sheet.slice(1), kind).toHaveLength(zip.csv(`${kind}.csv`).length);
  }

  const uploads = zip.names.filter((name) => name.includes("/") && !name.startsWith("artwork/"));
  const cells = tables.flatMap((table) => zip.csv(table).flat()).join();
  expect(uploads.length).toBeGreaterThan(0);
  expect(uploads.filter((path) => !cells.includes(path))).toEqual([]);
  expect((await exportOf(organiser, ["comments"])).names).toEqual([
    "comments.csv",
    "comments.xlsx",
  ]);
});

test("a snapshot does not see, or hold up, what is written meanwhile", async () => {
  const { organiser } = await world.people.newClass([]);
  const albums = (db) => db.selectFrom("albums").select("id").execute();
  await world.services.database.snapshot(async (db) => {
    const before = await albums(db);
    await organiser.call(createAlbum, { body: { name: "Meanwhile" } });
    expect(await albums(db)).toEqual(before);
    expect(await albums(world.db)).toHaveLength(before.length + 1);
  });
});

test("no kinds, or an unknown one, is refused with the cause", async () => {
  const { organiser } = await world.people.newClass([]);
  for (const body of [{}, { kinds: [] }, { kinds: ["votes"] }] as any[]) {
    expect(await organiser.refusal(createExport, { body })).toMatchObject({
      status: 400,
      message: expect.stringContaining("kinds"),
    });
  }
});

test("a link works once without a token, in its language, and is stored only as a hash", async () => {
  const { organiser } = await world.people.newClass([], { label: "Q2/b" });
  const link = await linkFor(organiser, ["quotes"], { "accept-language": "de" });
  expect(link.fileName).toBe("Jahrbuch - Q2_b 2027 - Gymnasium am Park.zip");
  expect(JSON.stringify(await world.dump())).not.toContain(link.path.split("/").pop());
  await follow(link, "HEAD");

  const replies = await Promise.all([follow(link), follow(link), follow(link)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 404, 404]);
  const zip = openZip(new Uint8Array(await replies.find(({ ok }) => ok).arrayBuffer()));
  expect(zip.text("quotes.csv")).toContain("Zitat;");
});

test("a link ends with its minute, its session, and its owner's role or membership", async () => {
  const { organiser, students } = await world.people.newClass(["A Eins", "B Zwei", "C Drei"]);
  const of = ({ userId }) => ({ params: { userId } });
  const links = [];
  for (const student of students) {
    await organiser.call(updateMember, { ...of(student), body: { role: "organiser" } });
    links.push(await linkFor(student));
  }
  await students[0].call(signOut);
  await organiser.call(updateMember, { ...of(students[1]), body: { role: "member" } });
  await organiser.call(removeMember, of(students[2]));
  expect(await Promise.all(links.map(outcomeOf))).toEqual([
    "download_link_spent",
    "organisers_only",
    "not_a_member",
  ]);

  const late = await linkFor(organiser);
  await world.advance(MINUTE);
  expect(await outcomeOf(late)).toBe("download_link_spent");
});

test("a link for orders is refused while ordering is open, when made and when used", async () => {
  const { organiser } = await openShop(world);
  const { code } = await organiser.refusal(createExportLink, { body: { kinds: ["orders"] } });
  await organiser.call(closeRound);
  const link = await linkFor(organiser, ["orders"]);
  await organiser.call(reopenRound);
  expect([code, await outcomeOf(link)]).toEqual(Array(2).fill("export_before_deadline"));
});

test("a photo that has gone is named in the ZIP, and the others still arrive", async () => {
  const { organiser, classId } = await world.people.newClass([]);
  const album = await organiser.call(createAlbum, { body: { name: "CON" } });
  const upload = async () =>
    organiser.call(uploadPhoto, { body: { albumId: album.id }, file: await somePhoto() });
  await upload();
  await upload();
  const photos = (await world.dump()).photos.filter((photo) => photo.classId === classId);
  const [gone, kept] = photos.sort((a, b) => (a.id < b.id ? -1 : 1));
  expect((await linkFor(organiser, ["albums"])).approximateBytes).toBe(
    gone.byteSize + kept.byteSize,
  );
  await world.services.files.remove(gone.storageKey);

  const zip = await exportOf(organiser, ["albums"]);
  const [keptPath, gonePath] = zip.csv("albums.csv").map((row) => row[1]);
  expect(keptPath).toMatch(/^albums\/CON_\//);
  expect(zip.names).toEqual(["albums.csv", "albums.xlsx", keptPath, "MISSING-FILES.txt"]);
  expect(zip.bytes(keptPath)).toHaveLength(kept.byteSize);
  expect(zip.text("MISSING-FILES.txt")).toContain(gonePath);
});
