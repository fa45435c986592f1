import { deleteMe } from "@yearbook/common/endpoints/accounts";
import * as api from "@yearbook/common/endpoints/media";
import { MEDIA_LIMITS } from "@yearbook/common/limits/media";
import { DAY } from "@yearbook/common/rules/durations";
import { zipSync } from "fflate";
import { expect, test } from "vitest";
import { somePhoto } from "../pictures";
import { startWorld } from "../world";

const world = await startWorld();
const REPORT = { title: "Maths", kind: "courseReport" } as const;

async function newClass() {
  const { organiser, students, classId } = await world.people.newClass(["Mia Alt", "Ben Neu"]);
  const [mia, ben] = students;
  const upload = (content: string | Buffer = "Hello", name = "a.txt") =>
    mia.call(api.uploadDocument, { file: { name, bytes: Buffer.from(content) } });
  async function stored() {
    await world.runJobs();
    await world.runJobs();
    return [...world.files.keys()].filter((key) => key.startsWith(classId));
  }
  return { organiser, mia, ben, upload, stored };
}

test("the author edits a text, and only they or an organiser delete it", async () => {
  const { organiser, mia, ben } = await newClass();
  const { id } = await mia.call(api.createText, { body: { ...REPORT, body: "One\r\nTwo " } });
  const params = { id };
  await mia.call(api.updateText, { params, body: { kind: "ownPage" } });
  expect(await ben.call(api.getText, { params })).toMatchObject({
    kind: "ownPage",
    body: "One\nTwo",
    authorName: "Mia Alt",
  });
  expect((await organiser.refusal(api.updateText, { params, body: REPORT })).status).toBe(403);
  expect((await ben.refusal(api.deleteText, { params })).status).toBe(403);
  expect((await mia.refusal(api.updateText, { params, body: { body: " " } })).code).toBe(
    "text_is_empty",
  );
  await organiser.call(api.deleteText, { params });
  expect((await ben.call(api.listTexts)).items).toEqual([]);
});

test.each([
  ["Grüße.TXT", Buffer.from("Grüße", "latin1"), "Grüße.txt"],
  ["王.txt", Buffer.from("\ufeffNotepad", "utf16le"), "王.txt"],
  ["cars.txt", Buffer.from("BMW is how a bitmap begins, too"), "cars.txt"],
  ["page.html", Buffer.from("<html><b>Hi</b>"), "page.html.txt"],
  ["scan.docx", Buffer.from("%PDF-1.4\n\0"), "scan.pdf"],
])("%s comes back byte for byte, named for its content", async (name, bytes, expected) => {
  const { mia, upload } = await newClass();
  const document = await upload(bytes, name);
  expect(document.name).toBe(expected);
  const response = await mia.send(api.getDocumentFile, { params: { id: document.id } });
  expect(response.headers.get("content-disposition")).toMatch(/^attachment/);
  expect(response.headers.get("x-accel-buffering")).toBe("no");
  expect(Buffer.from(await response.arrayBuffer())).toEqual(bytes);
});

test("other types and oversize files are refused, whatever they are called", async () => {
  const { mia } = await newClass();
  const refusal = (bytes) => mia.refusal(api.uploadDocument, { file: { name: "a.docx", bytes } });
  const zip = zipSync({ "a.txt": Buffer.from("a") });
  for (const bytes of [
    (await somePhoto()).bytes,
    zip,
    zip.slice(0, 33),
    Buffer.from("{\\rtf1 a}"),
  ]) {
    expect(await refusal(bytes)).toMatchObject({ status: 415, code: "not_a_document" });
  }
  expect((await refusal(Buffer.alloc(MEDIA_LIMITS.documentBytes + 1, "a"))).message).toContain(
    "20 MB",
  );
});

test("a document is its uploader's alone until their text takes it up, once", async () => {
  const { mia, ben, upload } = await newClass();
  const { id } = await upload();
  const body = { ...REPORT, fileId: id };
  expect((await ben.refusal(api.getDocumentFile, { params: { id } })).status).toBe(404);
  expect((await ben.refusal(api.createText, { body })).code).toBe("unknown_document");
  await mia.call(api.createText, { body });
  expect((await mia.refusal(api.createText, { body })).code).toBe("unknown_document");
  expect(String(await ben.download(api.getDocumentFile, { params: { id } }))).toBe("Hello");
});

test("a document goes when it is replaced, unused for a day, or its text is deleted", async () => {
  const { mia, upload, stored } = await newClass();
  const [first, second] = [await upload(), await upload(), await upload()];
  const { id } = await mia.call(api.createText, { body: { ...REPORT, fileId: first.id } });
  await mia.call(api.updateText, { params: { id }, body: { fileId: second.id } });
  expect(await stored()).toHaveLength(2);
  await world.advance(DAY + 1000);
  expect(await stored()).toEqual([expect.stringContaining(second.id)]);
  await mia.call(api.deleteText, { params: { id } });
  expect(await stored()).toEqual([]);
});

test("a deleted account takes its files along and its name off its texts", async () => {
  const { mia, ben, upload, stored } = await newClass();
  const { id: albumId } = await mia.call(api.createAlbum, { body: { name: "Trip" } });
  for (const person of [mia, ben]) {
    await person.call(api.uploadPhoto, { body: { albumId }, file: await somePhoto() });
  }
  await mia.call(api.createText, { body: { ...REPORT, fileId: (await upload()).id } });
  await mia.call(deleteMe);
  expect((await ben.call(api.listTexts)).items).toMatchObject([
    { title: "Maths", authorName: null, fileId: null },
  ]);
  expect((await ben.call(api.listAlbums)).items).toMatchObject([
    { createdBy: null, photoCount: 1 },
  ]);
  expect(await stored()).toHaveLength(3);
});
