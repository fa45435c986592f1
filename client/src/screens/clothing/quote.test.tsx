import { fireEvent, screen } from "@testing-library/react-native";
import { getRound, listItems, updateItem } from "@yearbook/common/endpoints/clothing";
import { listOrders, placeOrder } from "@yearbook/common/endpoints/orders";
import { listRounds } from "@yearbook/common/endpoints/rounds";
import { DAY } from "@yearbook/common/rules/durations";
import { ME, renderScreen, serve } from "../../../test/render";
import AvailabilityScreen from "./collection/AvailabilityScreen";
import EditItemScreen from "./collection/EditItemScreen";
import NewOrderScreen from "./order/NewOrderScreen";
import { EarlierOrders } from "./tab/EarlierOrders";

const option = (name: string, more = {}) => ({ id: name, name, swatch: null, ...more });
const HOODIE = {
  id: "hoodie",
  name: "Hoodie",
  garment: "hoodie",
  priceCents: 2990,
  sizeOptions: [option("M"), option("XXL", { surchargeCents: 200 })],
  colourOptions: [option("Navy", { unavailable: true }), option("Black")],
  minimum: null,
  personalText: { label: "Nickname", maxLength: 5, surchargeCents: 300 },
  sizeTable: { unit: "cm", rows: [{ size: "2XL", chest: "66.5", length: "" }] },
  version: 1,
};
const ORDER = {
  id: "order",
  userId: ME.id,
  guestId: null,
  ownerName: "Lena Müller",
  itemId: "hoodie",
  size: "M",
  sizeId: "M",
  colour: "Navy",
  colourId: "Navy",
  quantity: 1,
  orderedPriceCents: 2990,
  enteredByName: null,
};
const params = { itemId: "hoodie" };
const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole("button", { name }));

function serveShop(orders: object[] = []) {
  const deadline = new Date(Date.now() + DAY).toISOString();
  serve(listItems, { items: [HOODIE] });
  serve(getRound, { deadline, state: "open", newest: true });
  serve(listOrders, { items: orders });
}

test("an order is sent with the text and the price that were shown", async () => {
  serveShop();
  const sent = serve(placeOrder, ORDER);
  await renderScreen(NewOrderScreen, { params, language: "de" });
  fireEvent.press(await screen.findByRole("radio", { name: /^XXL, \+2,00/ }));
  await press(/tabelle$/);
  expect(screen.getByText("66,5")).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText("Nickname"), " Le  ni ");
  expect(await screen.findByText("5/5")).toBeOnTheScreen();
  await press(/^Bestellen · 34,90/);
  await screen.findByText("Opened Tabs");
  expect(sent[0].body).toMatchObject({ size: "XXL", personalText: "Le ni", seenPriceCents: 3490 });
});

test("a size that is taken off and added again loses its surcharge, as the form shows", async () => {
  serveShop();
  const sent = serve(updateItem, HOODIE);
  await renderScreen(EditItemScreen, { params, role: "organiser" });
  fireEvent.press(await screen.findByRole("radio", { name: "XS–5XL" }));
  expect(await screen.findByText("XXL +€2.00")).toBeOnTheScreen();
  await press("Remove XXL");
  fireEvent.press(screen.getByRole("radio", { name: "XS–5XL" }));
  expect(await screen.findByText("Every size costs the same")).toBeOnTheScreen();
  await press(/^Size table/);
  fireEvent.changeText(await screen.findByLabelText("Paste a table"), "S\t20\t27\nM\t22\t28");
  expect(await screen.findByDisplayValue("22")).toBeOnTheScreen();
  await press("Done");
  await press("Save");
  await screen.findByText("Opened Tabs");
  expect(sent[0].body.sizes).toContainEqual({ name: "XXL", surchargeCents: 0 });
  expect(sent[0].body.sizeTable.rows.map(({ size }: any) => size)).toEqual(["S", "M"]);
});

test("the controls that move orders come before the owners' names", async () => {
  serveShop([ORDER]);
  await renderScreen(AvailabilityScreen, { params, role: "organiser" });
  expect(await screen.findByText("Move them to")).toBeOnTheScreen();
  const texts = screen.getAllByText(/Move them to|Lena Müller/);
  expect(texts[1]).toHaveTextContent("Lena Müller");
});

test.each([
  ["ready", "Ready to collect", false],
  ["collected", "Collected", true],
])("an earlier round's %s order", async (standing, words, isFolded) => {
  serveShop([{ ...ORDER, standing }]);
  const rounds = [
    { id: "shirts", name: "Shirts", newest: true },
    { id: "autumn", name: "Autumn", newest: false, note: "Room 104" },
  ];
  serve(listRounds, { items: rounds });
  await renderScreen(EarlierOrders);
  await screen.findByText("My orders: Autumn");
  expect(screen.queryAllByText(words)).toHaveLength(isFolded ? 0 : 1);
  if (isFolded) await press("My orders: Autumn");
  expect(screen.getByText(words)).toBeOnTheScreen();
  expect(screen.queryAllByText("Room 104")).toHaveLength(isFolded ? 0 : 1);
  expect(screen.queryByText(/unavailable/)).toBeNull();
});
