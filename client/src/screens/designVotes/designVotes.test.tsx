import { fireEvent, screen } from "@testing-library/react-native";
import * as api from "@yearbook/common/endpoints/designVotes";
import { renderScreen, serve } from "../../../test/render";
import { AwaitedVotes } from "./DesignVoteLinks";
import DesignVoteScreen from "./DesignVoteScreen";

const options = ["Navy", "Black"].map((text) => ({ id: text, text, pictureId: null }));
const counts = { voterCount: 0, memberCount: 3, hasVoted: false, closesAt: null };
const VOTE = {
  id: "vote",
  title: "Which colour?",
  status: "open",
  options,
  result: null,
  ...counts,
};

test("only an open vote that lacks mine is put before me", async () => {
  const done = { ...VOTE, id: "done", title: "Done", hasVoted: true };
  const over = { ...VOTE, id: "over", title: "Over", status: "closed" };
  serve(api.listDesignVotes, { items: [VOTE, done, over] });
  await renderScreen(AwaitedVotes);
  expect(await screen.findByText("Which colour?")).toBeOnTheScreen();
  expect(screen.queryByText(/Done|Over/)).toBeNull();
});

test("a choice is sent without a key that could pair it with its voter", async () => {
  serve(api.listDesignVotes, { items: [VOTE] });
  serve(api.getDesignChoice, { optionId: null });
  const sent = serve(api.chooseDesign, ({ body }) => {
    serve(api.listDesignVotes, { items: [{ ...VOTE, hasVoted: true }] });
    serve(api.getDesignChoice, body);
    return { ...VOTE, hasVoted: true };
  });
  await renderScreen(DesignVoteScreen, { params: { id: "vote" } });
  fireEvent.press(await screen.findByRole("radio", { name: "Black" }));
  fireEvent.press(screen.getByRole("button", { name: "Cast vote" }));
  expect(await screen.findByText("Your vote is in")).toBeOnTheScreen();
  expect(sent).toMatchObject([{ body: { optionId: "Black" } }]);
  expect(sent[0].headers["Idempotency-Key"]).toBeUndefined();
});
