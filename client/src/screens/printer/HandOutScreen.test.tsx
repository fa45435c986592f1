import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { listHandOuts, tickHandOuts } from "@yearbook/common/endpoints/printer";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { goOffline, goOnline, renderScreen, serve } from "../../../test/render";
import { sendWrites } from "../../services/writes/sendWrites";
import HandOutScreen from "./HandOutScreen";

const lena = (namesakeNumber: number) => ({
  ...{ id: `user-${namesakeNumber}`, kind: "member", firstName: "Lena", surname: "Müller" },
  ...{ namesakeNumber, sumCents: 2990 },
  orders: [
    {
      id: `order-${namesakeNumber}`,
      version: 3,
      item: "Hoodie",
      size: "M",
      colour: "Navy",
      quantity: 1,
      handedOut: false,
    },
  ],
});

async function openList(reply?: unknown) {
  serve(listHandOuts, { items: [lena(1), lena(2)] });
  const sent = serve(tickHandOuts, reply);
  await renderScreen(HandOutScreen, { role: "organiser" });
  await screen.findByText("0 of 2 handed out");
  return sent;
}

test("a tick made offline shows at once, and only its last state is sent", async () => {
  const sent = await openList();
  act(goOffline);
  for (const done of [1, 0, 1]) {
    fireEvent.press(screen.getByText("Müller, Lena (2)"));
    await screen.findByText(`${done} of 2 handed out`);
  }
  expect(sent).toEqual([]);
  act(goOnline);
  await act(sendWrites);
  await waitFor(() => expect(sent).toHaveLength(1));
  expect(sent[0].body).toEqual({
    orders: [{ id: "order-2", version: 3, tickId: expect.any(String) }],
    handedOut: true,
  });
});

test("a refused tick is taken back, and says whose it was", async () => {
  await openList(new Refusal("not_found"));
  fireEvent.press(screen.getByText("Müller, Lena"));
  await screen.findByText("Not saved: Tick for Müller, Lena");
  expect(screen.getByText("0 of 2 handed out")).toBeTruthy();
});
