import { readFileSync } from "node:fs";
import * as api from "@yearbook/common/endpoints/profiles";
import { parse } from "csv-parse/sync";
import { unzipSync } from "fflate";
import { portrait } from "../server/src/standIn/demoClass/pictures";
import { expect, expectAccessible, fill, shot, shown, tap, test } from "./support/fixtures";
import { pickFiles } from "./support/pickFiles";

const TEMPLATE = {
  fields: ["Nickname", "Dream job"].map((label, index) => ({
    key: `field${index}`,
    label,
    type: "short" as const,
    required: true,
  })),
  photoSlots: 1,
};

test("a template is built, and a profile submits only with its required fields", async ({
  people,
  open,
}) => {
  const { organiser, students } = await people.newClass(["Lena Müller"]);
  const editor = await open(organiser, "/app/profiles");
  await tap(editor, "Create the template");
  for (const [label, type] of [
    ["Birthday", "Date"],
    ["Dream job", "Short text"],
    ["Team", "Single choice"],
  ]) {
    await tap(editor, "Add question");
    await fill(editor, "Question", label);
    await editor.getByRole("radio", { name: type }).click();
    if (label === "Dream job") await editor.getByRole("switch", { name: "Required" }).click();
    if (label === "Team") {
      await fill(editor, "Options", "Cats");
      await tap(editor, "Done");
      await expect(shown(editor, "needs at least two options")).toBeVisible();
      await shot(editor, "template-question");
      await fill(editor, "Options", "Cats\n\n Dogs ");
    }
    await tap(editor, "Done");
  }
  await tap(editor, "Move “Dream job” up");
  await tap(editor, "Photos per profile: one more");
  await shot(editor, "template");
  await expectAccessible(editor);
  await tap(editor, "Save template");
  await expect(shown(editor, "3 questions")).toBeVisible();

  const page = await open(students[0], "/app/profiles");
  await tap(page, "Fill in my profile");
  await pickFiles(page, "Add photo 1", [await portrait(1)]);
  await expect(page.getByRole("img", { name: "Photo 1" })).toBeVisible();
  await fill(page, "Birthday", "14.3.09");
  await page.getByRole("radio", { name: "Dogs" }).click();
  await tap(page, "Submit");
  const required = page.getByRole("textbox", { name: "Dream job" });
  await expect(required).toHaveAttribute("aria-invalid", "true");
  await expect(required).toBeFocused();
  await expect(shown(page, "Please answer “Dream job”.")).toBeVisible();
  await expect(shown(page, /^Draft$/)).toBeVisible();
  await shot(page, "profile-blocked");
  await expectAccessible(page);
  expect((await students[0].call(api.getMyProfile)).status).toBe("draft");
  await required.fill("Pilot");
  await tap(page, "Submit");
  await expect(shown(page, /^Submitted$/)).toBeVisible();

  await required.fill("Astronaut");
  await tap(page, "Save changes");
  await expect(shown(page, "Your class can see it.")).toBeVisible();
  await tap(page, "Back");
  await tap(page, "Lena Müller, 0 comments");
  await expect(shown(page, /^(Astronaut|14 March 2009|Dogs)$/)).toHaveText([
    "Astronaut",
    "14 March 2009",
    "Dogs",
  ]);
});

test("a draft edited offline reaches the server, and undoes no other answer", async ({
  people,
  open,
}) => {
  const { organiser, students } = await people.newClass(["Lena Müller"]);
  const [lena] = students;
  await organiser.call(api.setTemplate, { body: TEMPLATE });
  await lena.call(api.saveMyProfile, { body: { answers: { field0: "Leni" } } });
  const page = await open(lena, "/app/profiles");
  await tap(page, /^My profile/);
  const nickname = page.getByRole("textbox", { name: "Nickname" });
  await expect(nickname).toHaveValue("Leni");

  await page.context().setOffline(true);
  await fill(page, "Dream job", "Pilot");
  await expect(shown(page, "Kept on this device until you are online.")).toBeVisible();
  await shot(page, "profile-offline");
  await fill(page, "Dream job", "Airline pilot");
  await tap(page, "Back");
  await tap(page, /^My profile/);
  await expect(page.getByRole("textbox", { name: "Dream job" })).toHaveValue("Airline pilot");
  await lena.call(api.saveMyProfile, { body: { answers: { field0: "From my laptop" } } });

  await page.context().setOffline(false);
  await expect(shown(page, "Saved. Only you can see it.")).toBeVisible();
  await expect(nickname).toHaveValue("From my laptop");
  expect(await lena.call(api.getMyProfile)).toMatchObject({
    status: "draft",
    answers: { field0: "From my laptop", field1: "Airline pilot" },
  });
});

test("comments are written, edited, moderated and exported", async ({ people, open }) => {
  const { organiser, students } = await people.newClass([
    "Lena Müller",
    "Emre Özdemir",
    "Finn Kühn",
  ]);
  const [lena, emre, finn] = students;
  await organiser.call(api.setTemplate, { body: TEMPLATE });
  const body = { answers: { field0: "Leni", field1: "Pilot" }, status: "submitted" as const };
  const params = { id: (await lena.call(api.saveMyProfile, { body })).id! };
  await finn.call(api.createComment, { params, body: { text: "Never change!" } });
  await organiser.call(api.createComment, { params, body: { text: "Rude" } });

  const page = await open(emre, "/app/profiles");
  await tap(page, "Lena Müller, 2 comments");
  await fill(page, "Your comment for Lena Müller", "x".repeat(501));
  await tap(page, "Post comment");
  await expect(shown(page, "Use at most 500 characters.")).toBeVisible();
  await fill(page, "Your comment for Lena Müller", "Thanks for the notse");
  await tap(page, "Post comment");
  await tap(page, "Edit comment");
  await expect(page.getByRole("textbox", { name: "Your comment for" })).toHaveValue("");
  await fill(page, "Edit comment", "Thanks for the notes");
  await tap(page, "Save");
  await expect(page.getByRole("button", { name: /^Delete the comment/ })).toHaveCount(1);
  await expectAccessible(page);

  const organising = await open(organiser, `/app/profiles/${params.id}`);
  await expect(organising.getByRole("button", { name: /^Delete the comment/ })).toHaveCount(3);
  await tap(organising, "Delete the comment by Olivia Organ");
  await tap(organising, "Delete comment");
  await expect
    .poll(async () => (await lena.call(api.listComments, { params })).items.length)
    .toBe(2);

  await organising.goto("/app/export");
  await organising.getByRole("checkbox", { name: /^Comments/ }).click();
  const [download] = await Promise.all([
    organising.waitForEvent("download"),
    tap(organising, "Export"),
  ]);
  const zip = unzipSync(readFileSync(await download.path()));
  expect(Object.keys(zip)).toEqual(["comments.csv", "comments.xlsx"]);
  expect(parse(Buffer.from(zip["comments.csv"]), { bom: true })).toEqual([
    ["Profile owner", "Author", "Comment"],
    ["Lena Müller", "Finn Kühn", "Never change!"],
    ["Lena Müller", "Emre Özdemir", "Thanks for the notes"],
  ]);
});
