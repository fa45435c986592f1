import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { listMembers } from "@yearbook/common/endpoints/classes";
import { castBallot, getBallot, listPolls } from "@yearbook/common/endpoints/polls";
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
