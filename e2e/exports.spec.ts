import { createComment, saveMyProfile, setTemplate } from "@yearbook/common/endpoints/profiles";
import { openZip } from "../server/test/exportFiles";
import { downloadAfter } from "./support/downloads";
import { expect, expectAccessible, shot, shown, tap, test } from "./support/fixtures";

test("choosing Comments gives a CSV with one row per comment, its profile's owner and its author", async ({
  people,
  open,
}) => {
  const { organiser, students } = await people.newClass(["Lena Müller", "Ben Zimmer"]);
  const [lena, ben] = students;
  const fields = [{ key: "dream", label: "Dream job", type: "short" as const, required: true }];
  await organiser.call(setTemplate, { body: { fields, photoSlots: 1 } });
  const { id } = await lena.call(saveMyProfile, {
    body: { answers: { dream: "Pilot" }, status: "submitted" },
  });
  await ben.call(createComment, { params: { id }, body: { text: "Always late, always worth it" } });
  await organiser.call(createComment, { params: { id }, body: { text: "Fly high" } });

  const page = await open(organiser, "/app/more");
  await tap(page, "Export centre");
  await expect(page.getByRole("checkbox", { name: /^Orders/ })).toBeDisabled();
  await page.getByRole("checkbox", { name: /^Comments/ }).click();
  await shot(page, "export-centre");
  await expectAccessible(page);

  await page.context().setOffline(true);
  await tap(page, "Export");
  await expect(shown(page, "You're offline")).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(page, /^Offline –/)).toBeHidden();

  const { name, bytes } = await downloadAfter(page, () => tap(page, "Export"));
  await expect(shown(page, /^The download has started/)).toBeVisible();
  await shot(page, "export-centre-started");
  const zip = openZip(bytes);
  expect([name, zip.names]).toEqual([
    "Yearbook - Q2 2027 - Gymnasium am Park.zip",
    ["comments.csv", "comments.xlsx"],
  ]);
  expect(zip.csv("comments.csv")).toEqual([
    ["Lena Müller", "Ben Zimmer", "Always late, always worth it"],
    ["Lena Müller", "Olivia Organ", "Fly high"],
  ]);
});
