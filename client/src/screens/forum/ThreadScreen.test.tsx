import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createPost, listPosts } from "@yearbook/common/endpoints/forum";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { ME, goOffline, goOnline, renderScreen, serve } from "../../../test/render";
import { sendWrites } from "../../services/writes/sendWrites";
import ThreadScreen from "./ThreadScreen";
import { unlisted } from "./unlisted";

const createdAt = "2027-01-05T10:00:00.000Z";
const post = (id: string, authorId: string, body: string) => ({
  id,
  authorId,
  body,
  authorName: "Tom",
  createdAt,
});
const items = [post("2", ME.id, "Mine"), post("1", "other", "Theirs")];
const params = { id: "thread-1" };

test.each([
  ["member", ["Delete post: Mine"]],
  ["organiser", ["Delete post: Theirs", "Delete post: Mine"]],
] as const)("a %s may edit only their own post and delete %j", async (role, deletable) => {
  serve(listPosts, { items, next: null });
  await renderScreen(ThreadScreen, { params, role });
  await screen.findByText("Theirs");
  expect(screen.getAllByRole("button", { name: /^Edit post/ })).toHaveLength(1);
  expect(screen.getAllByRole("button", { name: /^Delete post/ })).toHaveLength(deletable.length);
});

test("a reply waits offline, and keeps its text when the server refuses it", async () => {
  serve(listPosts, { items, next: null });
  const sent = serve(createPost, new Refusal("not_found"));
  await renderScreen(ThreadScreen, { params });
  await screen.findByText("Theirs");
  act(goOffline);
  fireEvent.changeText(screen.getByLabelText("Your reply"), "Count me in");
  fireEvent.press(screen.getByRole("button", { name: "Send" }));
  await screen.findByText("Waiting for a connection");
  expect(sent).toEqual([]);

  act(goOnline);
  await act(sendWrites);
  await waitFor(() => expect(screen.getByText("Not sent: The thread was deleted.")).toBeTruthy());
  expect(screen.getByText("Count me in")).toBeTruthy();
});

test("a listed post hides one queued twin, and an older one with the same words hides none", () => {
  const queued = [1, 2].map((id) => ({ id, createdAt }));
  const left = (listedAt: string) =>
    unlisted(queued, () => "ok", [{ text: "ok", createdAt: listedAt }]);
  expect(left("2027-01-05T10:00:05.000Z")).toEqual([queued[1]]);
  expect(left("2027-01-05T09:59:00.000Z")).toEqual(queued);
});
