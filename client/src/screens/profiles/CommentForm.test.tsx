import { act, fireEvent, screen } from "@testing-library/react-native";
import { navigationRef, renderScreen } from "../../../test/render";
import { CommentForm } from "./CommentForm";

/** Sends "Nice", and changes the box to `typed` before the reply comes. */
async function typeDuringSave(typed: string, props = {}) {
  let answer = () => {};
  const onSave = () => new Promise<void>((resolve) => (answer = resolve));
  await renderScreen(() => (
    <CommentForm label="Comment" action="Post" onSave={onSave} {...props} />
  ));
  const box = screen.getByLabelText("Comment");
  fireEvent.changeText(box, "Nice");
  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Post" })));
  fireEvent.changeText(box, typed);
  await act(async () => answer());
  return box.props.value;
}

test.each([
  ["Nice", ""],
  ["Nice And brave", "And brave"],
  ["Brave", "Brave"],
])("a box that reads %j when the post is saved keeps %j", async (typed, kept) => {
  expect(await typeDuringSave(typed)).toBe(kept);
  await act(async () => navigationRef.goBack());
  const discard = screen.queryByRole("button", { name: "Discard" });
  expect(!!discard).toBe(kept !== "");
  if (discard) await act(async () => fireEvent.press(discard));
});

test.each([
  ["Nice", 1],
  ["Nice!", 0],
])("an edit that reads %j when it is saved closes %i times", async (typed, times) => {
  const onClose = jest.fn();
  expect(await typeDuringSave(typed, { text: "Ok", onClose })).toBe(typed);
  expect(onClose).toHaveBeenCalledTimes(times);
});
