import { closeRound, createItem, setDeadline } from "@yearbook/common/endpoints/clothing";
import { placeOrder } from "@yearbook/common/endpoints/orders";
import { DAY } from "@yearbook/common/rules/durations";
import { removeMember } from "@yearbook/common/endpoints/classes";
import { createExport } from "@yearbook/common/endpoints/exports";
import * as media from "@yearbook/common/endpoints/media";
import * as api from "@yearbook/common/endpoints/profiles";
import { parse } from "csv-parse/sync";
import { unzipSync } from "fflate";
import { expect, test } from "vitest";
import { exportOf } from "../exportFiles";
import { somePhoto } from "../pictures";
import { startWorld } from "../world";

const world = await startWorld();
const file = await somePhoto();
const { organiser, students } = await world.people.newClass([
  "Lena Müller",
  "Lena Müller",
  "محمد علي",
  "Rita Removed",
  "Dan Draft",
]);
const [lena, namesake, mohammed, rita, dan] = students;

async function exported(kind, language = "en") {
  const args = { body: { kinds: [kind] }, headers: { "accept-language": language } };
  const {
    [`${kind}.csv`]: csv,

    ...files
  } = unzipSync(await organiser.download(createExport, args));
  delete files[`${kind}.xlsx`];
  const delimiter = language === "de" ? ";" : ",";
  return { rows: parse(Buffer.from(csv), { bom: true, delimiter }), files };
}

const fields: any[] = [
  { key: "born", label: "Birthday", type: "date" },
  { key: "motto", label: "=Motto", type: "long" },
];
await organiser.call(api.setTemplate, { body: { fields, photoSlots: 2 } });
for (const student of students) {
  const answers = { born: student === lena ? "14.3.09" : "2009-03-14", motto: "Bye,\nall" };
  const status = student === dan ? undefined : "submitted";
  await student.call(api.uploadProfilePhoto, { file });
  const { id } = await student.call(api.saveMyProfile, { body: { answers, status } });
  if (status && student !== mohammed) {
    await dan.call(api.createComment, { params: { id: id! }, body: { text: "=Best" } });
  }
}
await organiser.call(removeMember, { params: { userId: rita.userId } });

test("submitted profiles of members export with a photo folder each, namesakes too", async () => {
  const { rows, files } = await exported("profiles");
  const answers = ["14 March 2009", "Bye,\nall"];
  expect(rows).toEqual([
    ["Surname", "First name", "Birthday", "'=Motto", "Photo 1", "Photo 2"],
    ["Müller", "Lena", ...answers, "profiles/Müller, Lena/1.jpg", ""],
    ["Müller", "Lena (2)", ...answers, "profiles/Müller, Lena (2)/1.jpg", ""],
    ["علي", "محمد", ...answers, "profiles/علي, محمد/1.jpg", ""],
  ]);
  expect(Object.keys(files)).toEqual(rows.slice(1).map((row) => row[4]));
  const [id] = (await namesake.call(api.getMyProfile)).photoIds;
  const stored = await namesake.download(media.getPhotoFile, { params: { id } });
  expect(Buffer.from(files[rows[2][4]])).toEqual(stored);
  expect((await exported("profiles", "de")).rows[1][2]).toBe("14. März 2009");
});

test("comments export for the profiles that do", async () => {
  expect((await exported("comments")).rows).toEqual([
    ["Profile owner", "Author", "Comment"],
    ["Lena Müller", "Dan Draft", "'=Best"],
    ["Lena Müller (2)", "Dan Draft", "'=Best"],
  ]);
});

test("texts export with their documents, also under equal titles", async () => {
  const text = { title: "Maths 1/2", kind: "courseReport" } as const;
  await lena.call(media.createText, { body: { ...text, body: "Typed" } });
  for (const content of ["One", "Two"]) {
    const document = { name: "a.txt", bytes: Buffer.from(content) };
    const { id: fileId } = await dan.call(media.uploadDocument, { file: document });
    await dan.call(media.createText, { body: { ...text, fileId } });
  }
  const { rows, files } = await exported("texts");
  expect(rows.slice(1)).toEqual([
    ["Maths 1/2", "Course report", "Lena Müller", "Typed", ""],
    ["Maths 1/2", "Course report", "Dan Draft", "", "texts/Maths 1_2.txt"],
    ["Maths 1/2", "Course report", "Dan Draft", "", "texts/Maths 1_2 (2).txt"],
  ]);
  expect(Object.values(files).map((bytes) => String(Buffer.from(bytes)))).toEqual(["One", "Two"]);
});

test("albums export as folders, without any profile's photos", async () => {
  for (const student of [lena, dan]) {
    const { id: albumId } = await student.call(media.createAlbum, { body: { name: "Trip" } });
    await student.call(media.uploadPhoto, { body: { albumId }, file });
  }
  const { rows, files } = await exported("albums");
  expect(rows.slice(1)).toEqual([
    ["Trip", "albums/Trip/1.jpg", "Lena Müller", "60", "40"],
    ["Trip", "albums/Trip (2)/1.jpg", "Dan Draft", "60", "40"],
  ]);
  expect(Object.keys(files)).toHaveLength(2);
});

test("an album's photos have the numbers that the app shows", async () => {
  const { organiser, students } = await world.people.newClass(["Ann Early", "Ben Late"]);
  const { id } = await organiser.call(media.createAlbum, { body: { name: "Trip" } });
  for (const one of students) await one.call(media.uploadPhoto, { body: { albumId: id }, file });
  const { photos } = await organiser.call(media.getAlbum, { params: { id } });
  const rows = (await exportOf(organiser, ["albums"])).csv("albums.csv");
  expect(rows.map((row) => row.slice(1, 3))).toEqual(
    photos.map(({ uploaderName }, at) => [`albums/Trip/${at + 1}.jpg`, uploaderName]),
  );
});

test("the workbook beside a CSV has the text as typed", async () => {
  const { organiser } = await world.people.newClass([]);
  const typed = ["@anna_z", "- a list", "+49 171 0123", "=1+1"];
  const fields: any[] = typed.map((_, at) => ({ key: `f${at}`, label: `F${at}`, type: "short" }));
  await organiser.call(api.setTemplate, { body: { fields, photoSlots: 1 } });
  const answers = Object.fromEntries(typed.map((text, at) => [`f${at}`, text]));
  await organiser.call(api.saveMyProfile, { body: { answers, status: "submitted" } });
  const zip = await exportOf(organiser, ["profiles"]);
  expect(zip.csv("profiles.csv")[0].slice(2, 6)).toEqual(typed.map((text) => `'${text}`));
  expect((await zip.workbook("profiles.xlsx")).profiles[1].slice(2, 6)).toEqual(typed);
});

test("a member without a name is no blank in any table", async () => {
  const { organiser, students } = await world.people.newClass(["Not Yet"]);
  const [nameless] = students;
  await organiser.call(api.setTemplate, { body: { fields, photoSlots: 1 } });
  const answers = { born: "2009-03-14", motto: "Bye" };
  const { id } = await nameless.call(api.saveMyProfile, { body: { answers, status: "submitted" } });
  await organiser.call(api.createComment, { params: { id: id! }, body: { text: "Who?" } });
  await nameless.call(media.createText, { body: { title: "T", kind: "ownPage", body: "B" } });
  const item = { name: "Hoodie", sizes: ["M"], colours: ["Navy"], priceCents: 2990 };
  const { id: itemId } = await organiser.call(createItem, { body: item });
  await organiser.call(setDeadline, { body: { deadline: world.in(DAY) } });
  await nameless.call(placeOrder, { body: { itemId, size: "M", colour: "Navy", quantity: 1 } });
  await organiser.call(closeRound);
  await world.services.database.write((db) =>
    db
      .updateTable("users")
      .set({ firstName: "", surname: "" })
      .where("id", "=", nameless.userId)
      .execute(),
  );
  const kinds = ["profiles", "comments", "texts", "orders"] as const;
  const zip = await exportOf(organiser, [...kinds]);
  for (const kind of kinds) expect(zip.csv(`${kind}.csv`)[0], kind).toContain("(no name)");
});
