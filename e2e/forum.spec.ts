import * as api from "@yearbook/common/endpoints/forum";
import { expect, expectAccessible, fill, shot, shown, tap, test } from "./support/fixtures";

test("a thread is started, answered, edited and moderated", async ({ people, open }) => {
  const { organiser, students } = await people.newClass(["Lena Müller"]);
  const lena = await open(students[0], "/app/forum");
  await tap(lena, "Start the first");
  await fill(lena, "Title", "Prom");
  await fill(lena, /^Your post/, "Town hall or <b>boathouse</b>?");
  await tap(lena, "Start thread");
  await tap(lena, /^Prom/);
  await expect(shown(lena, "Town hall or <b>boathouse</b>?")).toBeVisible();
  await fill(lena, "Your reply", "I vote for the bothouse");
  await tap(lena, "Send");
  await expect(lena.getByRole("textbox", { name: "Your reply" })).toHaveValue("");
  await tap(lena, "Edit post: I vote for the bothouse");
  await fill(lena, "Your post", "I vote for the boathouse");
  await tap(lena, "Close");
  await tap(lena, "Keep editing");
  await shot(lena, "post-edit");
  await tap(lena, "Save");
  await expect(lena.getByTestId("post").filter({ hasText: "edited" })).toContainText("boathouse");
  await expectAccessible(lena);

  const page = await open(organiser, "/app/forum");
  await expectAccessible(page);
  await tap(page, /^Prom.*2 posts/);
  await tap(page, "Delete post: I vote for the boathouse");
  await tap(page, "Delete post");
  await expect(shown(page, "This post was deleted.")).toBeVisible();
  await expect(page.getByRole("button", { name: /^Edit post/ })).toHaveCount(0);

  // Lena answers offline while the thread is deleted.
  await lena.context().setOffline(true);
  await fill(lena, "Your reply", "Too late");
  await tap(lena, "Send");
  await tap(page, "Delete thread");
  await page.getByRole("dialog").getByRole("button", { name: "Delete thread" }).click();
  await expect(shown(page, "No threads yet")).toBeVisible();
  await lena.context().setOffline(false);
  await expect(shown(lena, /^Not saved: Prom/)).toBeVisible();
  await tap(lena, "Back");
  await tap(lena, /Review$/);
  await expect(shown(lena, "Too late")).toBeVisible();
  await shot(lena, "post-refused");
});

test("a post written offline is sent once, though the connection flaps", async ({
  people,
  open,
}) => {
  const { organiser } = await people.newClass([]);
  const params = { id: (await organiser.call(api.createThread, { body: { title: "Cake" } })).id };
  const page = await open(organiser, `/app/threads/${params.id}`);
  await expect(shown(page, "No posts yet")).toBeVisible();
  await page.context().setOffline(true);
  await fill(page, "Your reply", "Brownies from me");
  await tap(page, "Send");
  await expect(shown(page, "Waiting for a connection")).toBeVisible();
  await shot(page, "post-waiting");

  let losesReplies = true;
  let arrivals = 0;
  await page.route("**/posts", async (route) => {
    if (route.request().method() !== "POST" || !losesReplies) return route.fallback();
    await route.fetch();
    arrivals++;
    await route.abort();
  });
  await page.context().setOffline(false);
  await expect.poll(() => arrivals).toBeGreaterThan(0);
  await page.reload();
  await expect(page.getByTestId("post")).toHaveCount(1);
  await expect(shown(page, "Brownies from me")).toHaveCount(1);
  const answered = page.waitForResponse((reply) => reply.request().method() === "POST");
  losesReplies = false;
  await answered;
  expect((await organiser.call(api.listPosts, { params })).items).toHaveLength(1);
});

test("a long thread opens at its end and pages back", async ({ people, open }) => {
  const { organiser } = await people.newClass([]);
  const params = { id: (await organiser.call(api.createThread, { body: { title: "Long" } })).id };
  for (let n = 1; n <= 70; n++) {
    await organiser.call(api.createPost, {
      params,
      body: { body: `Number ${n}.${" more".repeat((n % 4) * 15)}` },
    });
  }
  const page = await open(organiser, `/app/threads/${params.id}`);
  await expect(shown(page, "Number 70.")).toBeInViewport();
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(shown(page, "Show earlier posts")).toBeInViewport({ timeout: 300 });
  }).toPass();
  await tap(page, "Show earlier posts");
  await expect(shown(page, "Show earlier posts")).toHaveCount(0);
  await expect(shown(page, "Number 21.")).toBeInViewport();
  await expect(shown(page, "Number 20.")).toBeAttached();
  await fill(page, "Your reply", "The last word");
  await tap(page, "Send");
  await expect(page.getByTestId("post").filter({ hasText: "The last word" })).toBeInViewport();
});
