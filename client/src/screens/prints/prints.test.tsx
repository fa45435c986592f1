import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { listNames } from "@yearbook/common/endpoints/backPrint";
import { getMottoState } from "@yearbook/common/endpoints/classMotto";
import { getRound, listItems } from "@yearbook/common/endpoints/clothing";
import * as api from "@yearbook/common/endpoints/prints";
import { getDocumentAsync } from "expo-document-picker";
import {
  ME,
  NO_CONNECTION,
  goOffline,
  navigationRef,
  renderScreen,
  serve,
} from "../../../test/render";
import { queryClient, refreshAfterWrite } from "../../services/storage/queryClient";
import PrintEditorScreen from "./editor/PrintEditorScreen";
import GarmentScreen from "./GarmentScreen";
import PrinterFilesScreen from "./PrinterFilesScreen";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const HOODIE = {
  id: "hoodie",
  roundId: "round",
  name: "Hoodie",
  garment: "hoodie",
  colourOptions: [{ id: "navy", name: "Navy", swatch: "#1f2c4d" }],
};
const FRONT = {
  id: "front",
  roundId: "round",
  itemId: "hoodie",
  position: "front",
  source: "motto",
  widthMm: 250,
  style: "retro",
  accent: true,
  text: "",
  subline: "",
  layout: "year",
  heading: "",
  ink: "Gold",
  inkOnLight: null,
  picture: null,
  original: null,
  drawingKey: "motto-1",
  alsoOn: [],
  warnings: [],
};
const BACK = { ...FRONT, id: "back", position: "back", source: "names", drawingKey: "names-1" };
const DRAWING = {
  names: ["Ben Z.", "Lena M."],
  problem: null,
  artwork: {
    width: 28_000,
    height: 20_000,
    shapes: ["h9v9z"],
    places: [0, 0, 0],
    names: [
      [0, 0, 0, 900, 300],
      [1, 0, 400, 900, 300],
      [1, 0, 800, 900, 300],
    ],
    smallestPt: 12,
  },
};

function serveItem(...prints: object[]) {
  serve(listItems, { items: [HOODIE] });
  serve(getRound, { id: "round", state: "closed", deadline: "2027-01-01T12:00:00.000Z" });
  serve(getMottoState, { motto: { text: "ABIkalypse", subline: "" }, vote: null });
  serve(api.listPrints, { items: prints });
  serve(api.getLettering, { style: "college", accent: true });
  serve(api.letterWords, DRAWING);
  serve(api.previewPrint, DRAWING);
  return serve(api.getDrawing, ({ url }) =>
    url.includes("back") ? DRAWING : { ...DRAWING, names: [] },
  );
}
const press = async (name: string | RegExp, role = "button") =>
  fireEvent.press(await screen.findByRole(role as "button", { name }));
const look = () => renderScreen(GarmentScreen, { params: { itemId: "hoodie" } });
const edit = (position: string) =>
  renderScreen(PrintEditorScreen, { role: "organiser", params: { itemId: "hoodie", position } });

test("finding my name turns the garment round, and no write fetches a drawing again", async () => {
  const drawn = serveItem(FRONT, BACK);
  serve(listNames, { items: [{ userId: ME.id, name: "Lena M." }] });
  await look();
  await press("Find my name");
  expect(screen.getByText("Printed 2 times as “Lena M.”")).toBeOnTheScreen();
  expect(screen.getByRole("img", { name: "Hoodie in Navy, from the back" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Zoom out" })).toBeEnabled();
  await refreshAfterWrite();
  expect(drawn).toHaveLength(2);
});

test("someone who is not printed is told so", async () => {
  serveItem(BACK);
  serve(listNames, { items: [] });
  await look();
  await press("Find my name");
  expect(screen.getByText(/^Your name is not on it/)).toBeOnTheScreen();
});

test("a print that did not load does not pass for a plain garment", async () => {
  serveItem(FRONT);
  serve(api.getDrawing, NO_CONNECTION);
  await look();
  expect(await screen.findByText("The print cannot be shown")).toBeOnTheScreen();
  serve(api.getDrawing, DRAWING);
  await press("Try again");
  await waitFor(() => expect(screen.queryByText("The print cannot be shown")).toBeNull());
});

test("saved prints are drawn after an offline restart, and a replaced drawing leaves the device", async () => {
  const kept = async () =>
    (await AsyncStorage.getAllKeys())
      .flatMap((key) => /(motto|names)-\d/.exec(key)?.[0] ?? [])
      .sort();
  serveItem(FRONT, BACK);
  serve(listNames, { items: [{ userId: ME.id, name: "Lena M." }] });
  const first = await look();
  await waitFor(async () => expect(await kept()).toEqual(["motto-1", "names-1"]));
  const drawn = serveItem(FRONT, { ...BACK, drawingKey: "names-2" });
  await refreshAfterWrite();
  await waitFor(async () => expect(await kept()).toEqual(["motto-1", "names-2"]));

  first.unmount();
  queryClient.clear();
  goOffline();
  await look();
  await press("Find my name");
  expect(screen.getByText("Printed 2 times as “Lena M.”")).toBeOnTheScreen();
  expect(screen.queryByText("The print cannot be shown")).toBeNull();
  expect(drawn).toHaveLength(1);
});

test("a new back has the names in the front's style and ink, and takes the width that works", async () => {
  serveItem(FRONT);
  const problem = { code: "names_need_block", details: { leastPt: 8, widthMm: 300 } };
  serve(api.previewPrint, ({ query }) =>
    query.layout === "year" ? { artwork: null, names: [], problem } : DRAWING,
  );
  const saves = serve(api.setPrint, BACK);
  await edit("back");
  await press("Use a block of 300 mm");
  expect(await screen.findByText("Printed 300 mm wide and 200 mm high")).toBeOnTheScreen();
  await press("Save");
  expect(await screen.findByText("Opened Tabs")).toBeOnTheScreen();
  expect(saves).toMatchObject([
    { body: { source: "names", layout: "block", widthMm: 300, style: "retro", ink: "Gold" } },
  ]);
});

test("an earlier round's print does not claim the class's new motto", async () => {
  serveItem(FRONT);
  serve(getRound, { id: "next", state: "closed", deadline: null });
  await edit("front");
  expect(await screen.findByText(/keeps the motto that this earlier order had/)).toBeOnTheScreen();
  expect(screen.queryByPlaceholderText("ABIkalypse")).toBeNull();
});

test("a picture gets its dpi warning, and is saved without an ink", async () => {
  serveItem(FRONT);
  const assets = [{ uri: "file:///mock/cache/logo.png", name: "logo.png", size: 900 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets } as any);
  const file = { id: "logo", kind: "picture", name: "logo.png", format: "png", byteSize: 900 };
  serve(api.uploadPrintPicture, { ...file, width: 1000, height: 500 });
  const saves = serve(api.setPrint, FRONT);
  await edit("front");
  await press("Picture", "radio");
  await press("Choose a picture");
  expect(await screen.findByText(/only 101 dpi/)).toBeOnTheScreen();
  await press("Save");
  await screen.findByText("Opened Tabs");
  expect(saves[0].body).toMatchObject({ pictureId: "logo", ink: "", seen: { source: "motto" } });
});

test("a print that cannot be made holds the ZIP back, and leads to its editor", async () => {
  serveItem();
  const place = { itemId: "hoodie", itemName: "Hoodie", position: "back" };
  const finding = { ...place, code: "names_need_width", message: "Make it wider.", blocks: true };
  serve(api.checkPrinterPack, { items: [finding] });
  await renderScreen(PrinterFilesScreen, { role: "organiser" });
  expect(await screen.findByRole("button", { name: "Share the ZIP" })).toBeDisabled();
  await press(/Make it wider/);
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: "PrintEditor",
    params: { itemId: "hoodie", position: "back" },
  });
});
