import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getRound } from "@yearbook/common/endpoints/clothing";
import { getOverview } from "@yearbook/common/endpoints/printer";
import { setReady, updateRound } from "@yearbook/common/endpoints/rounds";
import { renderScreen, serve } from "../../../test/render";
import ReadyScreen from "./ReadyScreen";

const round = { id: "round-1", deadline: "2020-01-01T19:00:00.000Z", state: "closed", note: "" };
const grid = (name: string, pieces: number) => ({ itemId: name, name, pieces, ready: false });

async function openForm() {
  serve(getRound, round);
  serve(getOverview, { grids: [grid("Hoodie", 3), grid("Bag", 2), grid("Polo", 0)] });
  const sent = { ready: serve(setReady, { told: 3 }), note: serve(updateRound, round) };
  await renderScreen(ReadyScreen, { role: "organiser", params: { roundId: round.id } });
  fireEvent.changeText(await screen.findByLabelText(/^Note for those/), "Room 104");
  return sent;
}

test("a part delivery names its round, and the ordered items that have come", async () => {
  const sent = await openForm();
  fireEvent.press(screen.getByText("Bag"));
  fireEvent.press(screen.getByText("Say that it is ready"));
  await waitFor(() => expect(sent.ready).toHaveLength(1));
  expect(sent.ready[0].body).toEqual({ roundId: "round-1", itemIds: ["Hoodie"], note: "Room 104" });
});

test("a note alone calls nothing ready", async () => {
  const sent = await openForm();
  fireEvent.press(screen.getByText("Save only the note"));
  await waitFor(() => expect(sent.note).toHaveLength(1));
  expect(sent.note[0].body).toMatchObject({ note: "Room 104" });
  expect(sent.ready).toEqual([]);
});
