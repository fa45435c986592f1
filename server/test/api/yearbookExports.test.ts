import { removeMember } from "@yearbook/common/endpoints/classes";
import { createExport } from "@yearbook/common/endpoints/exports";
import * as media from "@yearbook/common/endpoints/media";
import * as api from "@yearbook/common/endpoints/profiles";
import { parse } from "csv-parse/sync";
import { unzipSync } from "fflate";
import { expect, test } from "vitest";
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
  const { [`${kind}.csv`]: csv, ...files } = unzipSync(
    await organiser.download(createExport, args),
  );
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
