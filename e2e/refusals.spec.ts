import { updateClass } from "@yearbook/common/endpoints/classes";
import { refusalText } from "@yearbook/common/refusals/refusal";
import { expect, fill, shown, tap, test } from "./support/fixtures";
import { startStandInWithApp } from "./support/standIn";

test("each kind of failure has its message, and the form keeps its text", async ({ open }) => {
  const standIn = await startStandInWithApp();
  try {
    const { organiser } = await standIn.people.newClass([]);
    const page = await open(organiser, "/app/class");
    const school = page.getByRole("textbox", { name: "School" });
    await fill(page, "School", "Lessing-Gymnasium");

    const messages = [
      [403, refusalText("not_a_member", "en")],
      [409, refusalText("last_organiser", "en")],
      [429, "Please try again in 5 min."],
      ["timeout", "This did not reach the server"],
      ["offline", "This did not reach the server"],
    ] as const;
    for (const [fault, message] of messages) {
      // A browser repeats a request whose connection was dropped.
      standIn.faults.force(fault, { endpoint: updateClass, times: Infinity });
      await tap(page, "Save");
      await expect(shown(page, message), `after ${fault}`).toBeVisible({ timeout: 30_000 });
      await expect(school).toHaveValue("Lessing-Gymnasium");
      standIn.faults.clear();
    }

    standIn.faults.force(401, { endpoint: updateClass });
    await tap(page, "Save");
    await expect(shown(page, "Send code")).toBeVisible();
    await expect(shown(page, "You were signed out. Please sign in again.")).toBeVisible();
  } finally {
    await standIn.close();
  }
});
