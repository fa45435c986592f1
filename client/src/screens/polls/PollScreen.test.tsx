import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { listMembers } from "@yearbook/common/endpoints/classes";
import { castBallot, getBallot, listPolls, updatePoll } from "@yearbook/common/endpoints/polls";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { ME, renderScreen, serve } from "../../../test/render";
import PollScreen from "./PollScreen";

const questions = ["Famous", "Late", "Rich"].map((text) => ({ id: text, text }));
const poll = {
  id: "p",
  title: "Poll",
  status: "open",
  closesAt: null,
  voterCount: 1,
  memberCount: 2,
  hasVoted: true,
  questions,
};

test("a changed ballot keeps the earlier picks, except for someone who has left", async () => {
  serve(listPolls, { items: [poll] });
  serve(listMembers, {
    items: [
      { userId: ME.id, distinctName: ME.displayName },
      { userId: "zoe", distinctName: "Zoe Zimmer" },
    ],
  });
  const kept = { questionId: "Famous", nomineeUserId: "zoe" };
  serve(getBallot, { votes: [kept, { questionId: "Late", nomineeUserId: "removed" }] });
  const sent = serve(castBallot, poll);
  await renderScreen(PollScreen, { params: { id: "p" } });

  fireEvent.press(await screen.findByRole("button", { name: "Rich, Choose a person" }));
  await screen.findByLabelText("Search by name");
  expect(screen.queryByText(ME.displayName)).toBeNull();
  fireEvent.press(screen.getAllByText("Zoe Zimmer").at(-1)!);
  fireEvent.press(await screen.findByRole("button", { name: "Send 2 of 3 answers" }));
  await waitFor(() => expect(sent[0]?.body.votes).toEqual([kept, { ...kept, questionId: "Rich" }]));
});

test("closing a poll first sends the organiser's own picks, and stops if that fails", async () => {
  serve(listPolls, { items: [poll] });
  serve(listMembers, { items: [{ userId: "zoe", distinctName: "Zoe Zimmer" }] });
  serve(getBallot, { votes: [] });
  const refused = serve(castBallot, new Refusal("not_found"));
  const closed = serve(updatePoll, poll);
  await renderScreen(PollScreen, { role: "organiser", params: { id: "p" } });
  fireEvent.press(await screen.findByRole("button", { name: "Rich, Choose a person" }));
  fireEvent.press(await screen.findByText("Zoe Zimmer"));

  async function close() {
    fireEvent.press(await screen.findByRole("button", { name: "Close the vote" }));
    await screen.findByText(/What you picked here is sent first/);
    await act(async () => fireEvent.press(screen.getByRole("button", { name: "Close the vote" })));
  }
  await close();
  await waitFor(() => expect(refused).toHaveLength(1));
  expect(closed).toEqual([]);

  const sent = serve(castBallot, poll);
  await close();
  await waitFor(() => expect(closed).toHaveLength(1));
  expect(sent[0].body.votes).toEqual([{ questionId: "Rich", nomineeUserId: "zoe" }]);
});
