import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  chooseMotto,
  decideMotto,
  getMottoChoice,
  getMottoState,
} from "@yearbook/common/endpoints/classMotto";
import { addIdea, likeIdea, listIdeas, updateIdea } from "@yearbook/common/endpoints/ideas";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { ME, renderScreen, serve } from "../../../test/render";
import IdeaFormScreen from "./IdeaFormScreen";
import IdeasScreen from "./IdeasScreen";
import MottoVoteScreen from "./MottoVoteScreen";
import { SaveIdeaButton } from "./SaveIdeaButton";

const idea = (id: string, text: string, more = {}) => ({
  id,
  text,
  subline: "",
  authorId: "someone",
  authorName: "Zoe Zimmer",
  mottoId: null,
  mergedMottoIds: [],
  hidden: false,
  shortlisted: false,
  likeCount: 0,
  liked: false,
  ...more,
});
const VEGAS = { id: "m", title: "ABI Vegas", description: "All in." };
const VEGAS_WORDS = { text: "ABI Vegas", subline: "All in." };
const options = [idea("a", "Alpha"), idea("b", "Beta")];
const vote = {
  id: "v",
  status: "open",
  closesAt: null,
  voterCount: 1,
  memberCount: 3,
  options,
  result: null,
};

// Returning the handler's promise would wait for a reply or a dialog that the test has yet to give.
async function press(name: string | RegExp, role = "button") {
  fireEvent.press(await screen.findByRole(role as any, { name }));
}

test("a refused like is taken back, with the reason", async () => {
  serve(listIdeas, { items: [idea("a", "Alpha", { likeCount: 2 })] });
  let refuse: any;
  serve(likeIdea, () => new Promise((resolve) => (refuse = resolve)));
  await renderScreen(IdeasScreen);
  await press("Like: Alpha, 2 likes", "checkbox");
  await screen.findByRole("checkbox", { name: "Like: Alpha, 3 likes", checked: true });
  await waitFor(() => expect(refuse).toBeDefined());
  refuse(new Refusal("idea_hidden"));
  await screen.findByRole("checkbox", { name: "Like: Alpha, 2 likes", checked: false });
  expect(await screen.findByText(/taken this idea off the list/)).toBeTruthy();
});

test("typing shows look-alikes, and rewording a liked idea asks first", async () => {
  const mine = idea("a", "Alpha", { authorId: ME.id, likeCount: 2 });
  serve(listIdeas, { items: [mine, idea("b", "ABI Vegas")] });
  const sent = serve(updateIdea, mine);
  await renderScreen(IdeaFormScreen, { params: { id: "a" } });
  fireEvent.changeText(await screen.findByLabelText("Motto"), "Abi Vegaz");
  await screen.findByText("ABI Vegas");
  await press("Save");
  await screen.findByText("Change the words?");
  expect(sent).toEqual([]);
  await press("Change the words");
  await waitFor(() =>
    expect(sent[0]?.body).toEqual({ text: "Abi Vegaz", seen: { text: "Alpha" } }),
  );
});

test("a motto that was merged into another idea still shows as saved", async () => {
  serve(listIdeas, {
    items: [idea("a", "Alpha", { mergedMottos: [{ mottoId: "m", ...VEGAS_WORDS }] })],
  });
  const sent = serve(addIdea);
  await renderScreen(() => <SaveIdeaButton motto={VEGAS} />);
  await press(/^Saved: ABI Vegas/);
  await screen.findByText("Opened Idea");
  expect(sent).toEqual([]);
});

test("a vote that comes too late is not shown as cast", async () => {
  serve(getMottoState, { motto: null, vote });
  serve(getMottoChoice, { optionId: null });
  serve(chooseMotto, new Refusal("poll_closed"));
  await renderScreen(MottoVoteScreen);
  await press("Beta", "radio");
  await press("Cast vote");
  await screen.findByText("Voting has closed.");
  expect(screen.queryByText("Your vote is in")).toBeNull();
});

test("a tie reads as text, and offers organisers a run-off", async () => {
  const result = options.map((option) => ({ ...option, rank: 1, count: 2 }));
  serve(getMottoState, { motto: null, vote: { ...vote, status: "closed", result } });
  await renderScreen(MottoVoteScreen, { role: "organiser" });
  expect(await screen.findByLabelText("Place 1: Beta, 2 votes")).toBeTruthy();
  expect(screen.getByRole("button", { name: "Start a run-off" })).toBeTruthy();
});

test("the bulb says when it was only a like, and offers the second line", async () => {
  // As an earlier release left it on the device: saved, with words that the archive no longer has.
  serve(listIdeas, {
    items: [idea("old", "ABI Monaco", { mottoId: "m" }), idea("a", "ABI Vegas")],
  });
  const sent = serve(addIdea, { ...idea("a", "ABI Vegas"), isNew: false });
  await renderScreen(() => <SaveIdeaButton motto={VEGAS} />);
  await press("Save idea: ABI Vegas");
  await screen.findByText("You liked a classmate's idea");
  await press("Add with second line");
  await waitFor(() =>
    expect(sent.map(({ body }) => body)).toEqual([{ mottoId: "m" }, VEGAS_WORDS]),
  );
});

test("a second line for a shortlisted idea warns first", async () => {
  serve(listIdeas, { items: [idea("a", "Alpha", { authorId: ME.id, shortlisted: true })] });
  const sent = serve(updateIdea);
  await renderScreen(IdeaFormScreen, { params: { id: "a" } });
  fireEvent.changeText(await screen.findByLabelText(/^Second line/), "And omega");
  await screen.findByText("With new words it leaves the shortlist.");
  await press("Save");
  await screen.findByText("Change the words?");
  await press("Cancel");
  await waitFor(() => expect(screen.queryByText("Change the words?")).toBeNull());
  expect(sent).toEqual([]);
});

test("without its lettering the poster shows the words, and an organiser applies new capitals", async () => {
  serve(listIdeas, { items: [idea("a", "KebABI")] });
  serve(getMottoState, { motto: { text: "Kebabi", subline: "" }, vote: null });
  const sent = serve(decideMotto, { text: "KebABI", subline: "" });
  await renderScreen(IdeasScreen, { role: "organiser" });
  await screen.findByText("Kebabi");
  await press("Use the new spelling");
  await waitFor(() => expect(sent[0]?.body).toEqual({ text: "KebABI", subline: "", ideaId: "a" }));
});

test("someone whose choice was taken off the ballot is asked to choose again", async () => {
  const left = { ...vote, options: [options[1]], withdrawnCount: 1, hasVoted: true };
  serve(getMottoState, { motto: null, vote: left });
  serve(getMottoChoice, { optionId: null });
  const sent = serve(chooseMotto, left);
  await renderScreen(MottoVoteScreen);
  await screen.findByText(/Please choose again/);
  await press(/^Beta/, "radio");
  await press(/^Change/);
  await waitFor(() => expect(sent).toHaveLength(1));
});
