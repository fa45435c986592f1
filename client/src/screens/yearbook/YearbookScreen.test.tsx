import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { listItems } from "@yearbook/common/endpoints/clothing";
import { getYearbookProgress } from "@yearbook/common/endpoints/yearbook";
import { NO_CONNECTION, renderScreen, serve } from "../../../test/render";
import { pushStateStore } from "../../services/push/pushState";
import YearbookScreen from "./YearbookScreen";

const progress = {
  members: 42,
  rankings: { open: 2, voted: 1, closed: 0 },
  profiles: { submitted: 18, ownSubmitted: true, hasQuestions: true },
  quotes: 1,
  texts: 0,
  albums: { count: 2, photos: 31 },
  sponsors: { count: 2, totalCents: 350_00 },
};

test("an organiser sees six tiles with their counts", async () => {
  serve(getYearbookProgress, progress);
  await renderScreen(YearbookScreen, { role: "organiser" });
  for (const count of [
    "18/42 profiles done",
    "1/2 polls answered",
    "Vote now",
    "1 quote",
    "Write the first text",
    "2 albums 31 photos",
    "2 sponsors €350.00 raised",
  ]) {
    expect(await screen.findByText(count)).toBeTruthy();
  }
  expect(screen.queryByText("Your turn")).toBeNull();
});

test("a new organiser is shown what is still to set up, until they hide it", async () => {
  const profiles = { submitted: 0, ownSubmitted: false, hasQuestions: false };
  serve(getYearbookProgress, { ...progress, profiles });
  serve(listItems, { items: [] });
  await renderScreen(YearbookScreen, { role: "organiser" });
  await screen.findByText("Set up the clothing order");
  expect(screen.getByText("Choose the profile questions")).toBeTruthy();
  expect(screen.queryByText("Invite classmates")).toBeNull();
  expect(screen.queryByText("Your turn")).toBeNull();
  fireEvent.press(screen.getByText("Hide"));
  await waitFor(() => expect(screen.queryByText("First steps")).toBeNull());
});

test("without counts the tiles still open, and a student has none for sponsors", async () => {
  serve(getYearbookProgress, NO_CONNECTION);
  await renderScreen(YearbookScreen);
  await screen.findByText("You're offline");
  expect(screen.queryByText("Sponsors")).toBeNull();
  fireEvent.press(screen.getByText("Quotes"));
  expect(await screen.findByText("Opened Quotes")).toBeTruthy();
});

test("the offer of notifications goes away after a no", async () => {
  serve(getYearbookProgress, progress);
  await renderScreen(YearbookScreen);
  act(() => pushStateStore.set("askable"));
  fireEvent.press(await screen.findByText("Not now"));
  await waitFor(() => expect(screen.queryByText("Turn on")).toBeNull());
});

test.each([
  ["organiser", "1 result is in"],
  ["member", "1 poll has closed"],
] as const)("only someone who can see a result is told of one: %s", async (role, detail) => {
  serve(getYearbookProgress, { ...progress, rankings: { open: 0, voted: 0, closed: 1 } });
  await renderScreen(YearbookScreen, { role });
  expect(await screen.findByText(detail)).toBeTruthy();
});
