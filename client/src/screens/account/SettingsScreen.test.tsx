import { act, fireEvent, screen } from "@testing-library/react-native";
import { createThread } from "@yearbook/common/endpoints/forum";
import { goOffline, renderScreen } from "../../../test/render";
import { guardedScreen } from "../../routes/guardedScreen";
import { tokenStore } from "../../services/account/session";
import { queueWrite } from "../../services/writes/writes";
import { writesStore } from "../../services/writes/writeStore";

const Settings = guardedScreen({ access: "user", load: () => import("./SettingsScreen") });

test("signing out warns of unsent work, and then wipes it", async () => {
  goOffline();
  await renderScreen(Settings);
  await act(() => queueWrite(createThread, { body: { title: "Trip" } }));
  const signOut = () => screen.getAllByRole("button", { name: "Sign out" }).at(-1);

  fireEvent.press(await screen.findByRole("button", { name: "Sign out" }));
  await screen.findByText(/1 change has not reached the server/);
  fireEvent.press(screen.getByRole("button", { name: "Cancel" }));
  expect(writesStore.get()).toHaveLength(1);

  fireEvent.press(signOut());
  await screen.findByText(/1 change has not reached the server/);
  fireEvent.press(signOut());
  await screen.findByText("Please sign in.");
  expect(writesStore.get()).toEqual([]);
  expect(tokenStore.get()).toBeNull();
});
