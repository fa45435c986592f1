import { deleteMe } from "@yearbook/common/endpoints/accounts";
import { getClass, removeMember, updateMember } from "@yearbook/common/endpoints/classes";
import { deletePhoto, getPhotoFile } from "@yearbook/common/endpoints/media";
import * as api from "@yearbook/common/endpoints/profiles";
import { expect, test } from "vitest";
import { somePhoto } from "../pictures";
import { startWorld } from "../world";

const world = await startWorld();
const file = await somePhoto();
const FIELDS: any[] = [
  { key: "dream", label: "Dream job", type: "short", required: true },
  { key: "born", label: "Birthday", type: "date", required: false },
  { key: "team", label: "Team", type: "choice", options: ["Cats", "Dogs"], required: false },
];

async function newClass() {
  const { organiser, students, classId } = await world.people.newClass(["Mia Alt", "Ben Neu"]);
  const [mia, ben] = students;
  const setFields = (fields) =>
    organiser.call(api.setTemplate, { body: { fields, photoSlots: 2 } });
  await setFields(FIELDS);
  const save = (answers, status?) => mia.call(api.saveMyProfile, { body: { answers, status } });
  return {
    ...{ organiser, mia, ben, setFields, save },
    submit: async () => ({ id: (await save({ dream: "Pilot" }, "submitted")).id! }),
    refused: async (answers, status?) =>
      (await mia.refusal(api.saveMyProfile, { body: { answers, status } })).code,
    async stored() {
      await world.runJobs();
      return [...world.files.keys()].filter((key) => key.startsWith(classId));
    },
  };
}

test("a draft takes anything, and a late save undoes no other answer", async () => {
  const { save, refused } = await newClass();
  await Promise.all([save({ dream: "Pilot" }), save({ born: "14.3." }), save({ team: "Cats" })]);
  expect((await save({ team: "" })).answers).toEqual({ dream: "Pilot", born: "14.3." });
  expect(await refused({ other: "x" })).toBe("unknown_field");
});

test("submitting needs every required field and sound answers, and so do later changes", async () => {
  const { save, refused } = await newClass();
  expect(await refused({ dream: " " }, "submitted")).toBe("answer_missing");
  await save({ dream: "Pilot" });
  expect(await refused({ born: "31.2.2009" }, "submitted")).toBe("answer_not_a_date");
  expect(await refused({ born: "01/02/2009" }, "submitted")).toBe("answer_ambiguous_date");
  expect(await refused({ team: "Fish" }, "submitted")).toBe("answer_not_an_option");
  expect(await refused({ dream: "x".repeat(201) }, "submitted")).toBe("answer_too_long");
  await save({ born: "14. März 2009" }, "submitted");
  expect(await refused({ dream: "" })).toBe("answer_missing");
  expect(await save({ dream: "Baker" })).toMatchObject({ status: "submitted" });
});

test("editing the template loses no answer and no photo", async () => {
  const { organiser, mia, save, setFields } = await newClass();
  const answers = { dream: "Pilot", born: "14.3.2009", team: "Cats" };
  await save(answers, "submitted");
  await Promise.all([1, 2].map(() => mia.call(api.uploadProfilePhoto, { file })));
  const [dream, born, team] = FIELDS;
  const revised = [
    { ...team, options: ["Fish", "Dogs"] },
    { ...born, label: "Born on", type: "long" },
  ];
  await setFields(revised);
  expect((await mia.call(api.getMyProfile)).answers).not.toHaveProperty("dream");
  await save({ born: answers.born });
  const fields = [...revised, { ...dream, key: undefined, label: "dream JOB" }];
  await organiser.call(api.setTemplate, { body: { fields, photoSlots: 1 } });
  expect(await mia.call(api.getMyProfile)).toMatchObject({ answers, photoIds: { length: 2 } });
});

test("a template with a repeated question, or a choice of one, is refused by name", async () => {
  const { organiser } = await newClass();
  const refusal = (...fields) =>
    organiser.refusal(api.setTemplate, { body: { fields, photoSlots: 1 } });
  expect((await refusal(FIELDS[0], { ...FIELDS[1], label: "dream job" })).code).toBe(
    "field_repeated",
  );
  expect((await refusal({ ...FIELDS[2], options: ["Cats", "cats"] })).message).toContain("Team");
});

test("nobody sees a classmate's draft or its photos, not even an organiser", async () => {
  const { organiser, mia, ben, submit } = await newClass();
  const photo = await mia.call(api.uploadProfilePhoto, { file });
  const params = { id: photo.profileId! };
  const statuses = (caller) =>
    Promise.all(
      [
        caller.send(api.getProfile, { params }),
        caller.send(api.listComments, { params }),
        caller.send(getPhotoFile, { params: { id: photo.id }, query: { size: "thumbnail" } }),
      ].map(async (response) => (await response).status),
    );
  expect(await statuses(mia)).toEqual([200, 200, 200]);
  for (const other of [ben, organiser]) expect(await statuses(other)).toEqual([404, 404, 404]);
  expect(await ben.call(api.listProfiles)).toEqual({ items: [], memberCount: 3 });

  await submit();
  expect(await statuses(ben)).toEqual([200, 200, 200]);
  const member = { params: { userId: mia.userId } };
  await organiser.call(removeMember, member);
  expect(await statuses(ben)).toEqual([404, 404, 404]);
  expect((await ben.call(api.listProfiles)).items).toEqual([]);
  await organiser.call(updateMember, { ...member, body: { removed: false } });
  expect((await ben.call(api.listProfiles)).items).toMatchObject([
    { name: "Mia Alt", photoId: photo.id, commentCount: 0 },
  ]);
});

test("photos sent at once fill no more than the slots", async () => {
  const { mia } = await newClass();
  const replies = await Promise.all(
    [1, 2, 3].map(() => mia.send(api.uploadProfilePhoto, { file })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 201, 409]);
  const { photoIds } = await mia.call(api.getMyProfile);
  await mia.call(deletePhoto, { params: { id: photoIds[0] } });
  expect((await mia.send(api.uploadProfilePhoto, { file })).status).toBe(201);
});

test("a comment has up to 500 characters, and is its author's to edit", async () => {
  const { organiser, mia, ben, submit } = await newClass();
  const params = await submit();
  const body = { text: "x".repeat(500) };
  expect((await mia.refusal(api.createComment, { params, body })).code).toBe("own_profile");
  const tooLong = { params, body: { text: `${body.text}x` } };
  expect((await ben.refusal(api.createComment, tooLong)).message).toContain("500");
  const comment = { id: (await ben.call(api.createComment, { params, body })).id };
  await ben.call(api.updateComment, { params: comment, body: { text: "Bye!" } });
  expect((await organiser.refusal(api.updateComment, { params: comment, body })).status).toBe(403);
  const { inviteCode } = await organiser.call(getClass);
  const bystander = await world.people.signIn("Bo Stander", inviteCode);
  expect((await bystander.refusal(api.deleteComment, { params: comment })).status).toBe(403);
  expect((await mia.call(api.listComments, { params })).items).toMatchObject([
    { text: "Bye!", authorName: "Ben Neu" },
  ]);
  await organiser.call(api.deleteComment, { params: comment });
  expect((await mia.call(api.listComments, { params })).items).toEqual([]);
});

test("an organiser removes a profile with its photos, and its owner starts afresh", async () => {
  const { organiser, mia, ben, submit, stored } = await newClass();
  const params = await submit();
  await mia.call(api.uploadProfilePhoto, { file });
  expect((await ben.refusal(api.deleteProfile, { params })).status).toBe(403);
  await organiser.call(api.deleteProfile, { params });
  expect(await stored()).toEqual([]);
  expect(await mia.call(api.getMyProfile)).toMatchObject({ id: null, status: "draft" });
});

test("a deleted account takes its comments, profile and photos along", async () => {
  const { organiser, mia, ben, submit, stored } = await newClass();
  const params = await submit();
  await mia.call(api.uploadProfilePhoto, { file });
  await ben.call(api.createComment, { params, body: { text: "Bye!" } });
  await ben.call(deleteMe);
  expect((await mia.call(api.listComments, { params })).items).toEqual([]);
  await mia.call(deleteMe);
  expect((await organiser.call(api.listProfiles)).items).toEqual([]);
  expect(await stored()).toEqual([]);
});
