import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getRound, listItems } from "@yearbook/common/endpoints/clothing";
import { getParticipation, listOrders, placeOrder } from "@yearbook/common/endpoints/orders";
import { settleRequest } from "@yearbook/common/endpoints/requests";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { DAY } from "@yearbook/common/rules/durations";
import { ME, TIMEOUT, goOffline, renderScreen, serve } from "../../../test/render";
import { sendWrites } from "../../services/writes/sendWrites";
import ClothingScreen from "./ClothingScreen";
import { OrderNudge } from "./OrderNudge";
import NewOrderScreen from "./order/NewOrderScreen";

const option = (name: string, swatch: string | null = null, unavailable = false) => ({
  id: name.toLowerCase(),
  name,
  swatch,
  unavailable,
});
const HOODIE = {
  id: "hoodie",
  name: "Hoodie",
  garment: "hoodie",
  priceCents: 2990,
  sizeOptions: [option("M"), option("L")],
  colourOptions: [option("Navy", "#1f2c4d", true), option("Black", "#1b1b1f")],
  minimum: null,
};
const ORDER = {
  id: "order",
  userId: ME.id,
  itemId: "hoodie",
  size: "L",
  sizeId: "l",
  colour: "Black",
  colourId: "black",
  quantity: 2,
  orderedPriceCents: 2990,
  enteredByName: null,
};

function serveShop(orders: object[] = []) {
  const deadline = new Date(Date.now() + 2 * DAY).toISOString();
  serve(listItems, { items: [HOODIE] });
  serve(getRound, { deadline, state: "open" });
  serve(listOrders, { items: orders });
  serve(getParticipation, { state: orders.length ? "ordered" : "noAnswer", backPrintName: "Lena" });
}

async function chooseLarge() {
  serveShop();
  await renderScreen(NewOrderScreen, { params: { itemId: "hoodie" } });
  fireEvent.press(await screen.findByRole("radio", { name: "L" }));
}
const pressOrder = () => fireEvent.press(screen.getByRole("button", { name: "Order · €29.90" }));

test("the tab sums my orders and asks to choose again for a colour that ran out", async () => {
  serveShop([ORDER, { ...ORDER, id: "other", colour: "Navy", colourId: "navy", quantity: 1 }]);
  await renderScreen(ClothingScreen);
  expect(await screen.findByText("€89.70")).toBeOnTheScreen();
  expect(screen.getByText("Navy is unavailable: choose again")).toBeOnTheScreen();
  expect(screen.queryByText("I'm not ordering")).toBeNull();
});

test("after a timeout the form stays locked, until the server has answered", async () => {
  const lost = serve(placeOrder, TIMEOUT);
  serve(settleRequest, TIMEOUT);
  await chooseLarge();
  pressOrder();
  expect(await screen.findByText("Not confirmed yet")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "M" })).toBeDisabled();

  const answered = serve(placeOrder, ORDER);
  serve(settleRequest, { arrived: true });
  await act(sendWrites);
  expect(await screen.findByText("Opened Tabs")).toBeOnTheScreen();
  const requests = [...lost, ...answered];
  expect(requests.map(({ body }) => body.colour)).toEqual(["Black", "Black"]);
  expect(new Set(requests.map(({ headers }) => headers["Idempotency-Key"])).size).toBe(1);
});

test("a refusal is shown, and offline nothing is sent", async () => {
  const sent = serve(placeOrder, new Refusal("ordering_closed"));
  await chooseLarge();
  pressOrder();
  expect(await screen.findByText("Ordering has closed")).toBeOnTheScreen();
  goOffline();
  pressOrder();
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(sent).toHaveLength(1);
});

test.each([
  ["shows the weekday until", [], 1],
  ["is gone once", [ORDER], 0],
])("the nudge %s one has answered", async (_name, orders, count) => {
  serveShop(orders);
  await renderScreen(() => (
    <>
      <OrderNudge />
      <ClothingScreen />
    </>
  ));
  await screen.findByText("Name on the back");
  await waitFor(() =>
    expect(screen.queryAllByText(/^Order by \w+day \d\d:\d\d$/)).toHaveLength(count),
  );
});
