import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { listIdeas } from "@yearbook/common/endpoints/ideas";
import { getArchive } from "@yearbook/common/endpoints/mottos";
import { goOffline, navigationRef, renderScreen, serve } from "../../../test/render";
import { loadArchive, saveArchive } from "../../services/storage/archiveStorage";
import { endSession } from "../../services/account/session";
import { wipeDataOfLostAccess } from "../../services/account/deviceData";
import { MottoArchiveScreen } from "./MottoArchiveScreen";

const motto = (id: string, title: string, description: string, tag: string): any => ({
  id,
  title,
  description,
  tags: [tag],
  keywords: [],
  language: "de",
  trademark: false,
  classic: false,
});
const ARCHIVE = {
  version: "v1",
  items: [
    motto("a", "ABIkalypse", "Stille.\nÜberlebende {year}", "film"),
    motto("b", "ABIpollo {yy}", "Ein kleiner Schnitt.", "science"),
  ],
};
const type = (text: string) => fireEvent.changeText(screen.getByLabelText("Search mottos"), text);

beforeEach(() => serve(listIdeas, { items: [] }));

test("searches the device's copy offline, and shows the line that matched", async () => {
  await saveArchive(ARCHIVE);
  goOffline();
  await renderScreen(MottoArchiveScreen);
  await screen.findByText("2 mottos");
  type("ueberleb");
  expect(await screen.findByText("Überlebende 2027")).toBeOnTheScreen();
  expect(screen.getByTestId("match")).toHaveTextContent("Überleb");
  expect(screen.queryByText("ABIpollo 27")).toBeNull();
});

test("names its version to the server, and offers unknown words as an idea", async () => {
  await saveArchive(ARCHIVE);
  const asked = serve(getArchive, { version: "v1" });
  await renderScreen(MottoArchiveScreen);
  await screen.findByText("2 mottos");
  await waitFor(() => expect(asked.map(({ query }) => query)).toEqual([{ known: "v1" }]));
  type("Ganz eigen ");
  fireEvent.press(await screen.findByRole("button", { name: "Add it as our idea" }));
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: "IdeaForm",
    params: { text: "Ganz eigen" },
  });
});

test("opens a copy that 1.1.0 stored, and leads from an empty result to a near theme", async () => {
  const items = ARCHIVE.items.map((item) => ({ ...item, keywords: undefined, classic: undefined }));
  await AsyncStorage.setItem(
    "yearbook.archive.000",
    JSON.stringify({ version: "v1", parts: 1, items }),
  );
  goOffline();
  await renderScreen(MottoArchiveScreen);
  await screen.findByText("2 mottos");
  type("Schnürsenkel kleinlich");
  await screen.findByText("No motto found");
  fireEvent.press(screen.getByRole("button", { name: "Science" }));
  expect(await screen.findByText("1 motto")).toBeOnTheScreen();
  expect(screen.getByLabelText("Search mottos")).toHaveDisplayValue("");
});

test("keeps a large archive in parts, trusts only a whole one, and forgets it at sign-out", async () => {
  const items = Array.from({ length: 900 }, (_, at) => motto(`m${at}`, `Motto ${at}`, "", "film"));
  serve(getArchive, { version: "v2", items });
  await renderScreen(MottoArchiveScreen);
  await screen.findByText("900 mottos");
  expect(await loadArchive()).toEqual({ version: "v2", items });
  await AsyncStorage.removeItem("yearbook.archive.001");
  expect(await loadArchive()).toBeUndefined();

  await saveArchive(ARCHIVE);
  screen.unmount();
  const stopWiping = wipeDataOfLostAccess();
  await endSession();
  await waitFor(async () => expect(await loadArchive()).toBeUndefined());
  stopWiping();
});
