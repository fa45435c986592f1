import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { addNames, correctName, listNames } from "@yearbook/common/endpoints/backPrint";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { splitName } from "@yearbook/common/rules/backPrint/nameParts";
import { renderScreen, serve } from "../../../test/render";
import AddNamesScreen from "./AddNamesScreen";
import NamesScreen from "./NamesScreen";

const listed = (name: string, rest = {}) => ({
  ...{ id: name, name, ...splitName(name), userId: `user ${name}`, accountName: name },
  ...{ omitted: null, confirmed: false, locked: false, doubts: [], ...rest },
});
const BEN = listed("ben zimmer", { doubts: ["lowerCase"] });
const LIST = {
  ...{ roundId: "round-1", style: "full", frozen: true },
  items: [listed("Lena Müller"), BEN],
  omitted: [listed("Tom Adler", { omitted: "late" })],
};

test("a student searches the list, and gets none of the organisers' controls", async () => {
  serve(listNames, { ...LIST, omitted: [] });
  await renderScreen(NamesScreen, { role: "member" });
  await screen.findByText(/Only organisers can still change/);
  expect(screen.queryByText("Add names")).toBeNull();
  expect(screen.queryByText("Style for all")).toBeNull();
  fireEvent.changeText(screen.getByLabelText("Search names"), "mueller");
  await waitFor(() => expect(screen.queryByText("ben zimmer")).toBeNull());
  expect(screen.getByText("Lena Müller")).toBeTruthy();
});

test("a correction that fails keeps what was typed", async () => {
  serve(listNames, LIST);
  const sent = serve(correctName, new Refusal("too_often", { minutes: 3 }));
  await renderScreen(NamesScreen, { role: "organiser" });
  await screen.findByText(/1 member came after the closing/);
  fireEvent.press(await screen.findByText("All lower case"));
  fireEvent.changeText(await screen.findByLabelText("Name as printed"), "Ben Zimmer");
  fireEvent.press(await screen.findByText("Save"));
  await screen.findByText(/3 min/);
  expect(sent).toMatchObject([{ body: { name: "Ben Zimmer", seen: { name: "ben zimmer" } } }]);
  expect(screen.getByDisplayValue("Ben Zimmer")).toBeTruthy();
});

test("an organiser lets the owner of a corrected name change it again", async () => {
  serve(listNames, { ...LIST, items: [listed("Lena Müller", { locked: true })] });
  const sent = serve(correctName, listed("Lena Müller"));
  await renderScreen(NamesScreen, { role: "organiser" });
  fireEvent.press(await screen.findByText("Lena Müller"));
  fireEvent.press(await screen.findByText("Let its owner change it"));
  await waitFor(() => expect(sent).toMatchObject([{ body: { locked: false } }]));
});

test("an unclear order and a similar name are decided before anything is added", async () => {
  serve(listNames, { ...LIST, items: [listed("Otto Werner")], omitted: [] });
  const sent = serve(addNames, { items: [], added: 2, skipped: [] });
  await renderScreen(AddNamesScreen, { role: "organiser" });
  const text = "Kaya\tAli\nWerner\tOtto Karl\nOtto\tWerner";
  fireEvent.changeText(await screen.findByLabelText("Names"), text);
  await screen.findByText("Choose which comes first.");
  fireEvent.press(screen.getByText(/^Add \d/));
  fireEvent.press(screen.getByText("Surname"));
  fireEvent.press(await screen.findByText("Otto Karl Werner"));
  fireEvent.press(await screen.findByText("Add 2 names"));
  await waitFor(() =>
    expect(sent).toMatchObject([
      { body: { text, order: "surnameFirst", include: [2], roundId: "round-1" } },
    ]),
  );
});
