import { act, fireEvent, screen } from "@testing-library/react-native";
import { CLASS, ME, goOffline, renderScreen } from "../../../test/render";
import { guardedScreen } from "../../routes/guardedScreen";
import { tokenStore } from "../../services/account/session";
import { queueWrite, writeQueueStore } from "../../services/storage/writeQueue";

const Settings = guardedScreen({ access: "user", load: () => import("./SettingsScreen") });

test("signing out warns of unsent work, and then wipes it", async () => {
  goOffline();
  await renderScreen(Settings);
  const write = { method: "POST", path: "/posts", args: {} } as const;
  await act(() => queueWrite({ ...write, userId: ME.id, classId: CLASS.id }));
  const signOut = () => screen.getAllByRole("button", { name: "Sign out" }).at(-1);

  fireEvent.press(await screen.findByRole("button", { name: "Sign out" }));
  await screen.findByText(/1 change has not reached the server/);
  fireEvent.press(screen.getByRole("button", { name: "Cancel" }));
  expect(writeQueueStore.get()).toHaveLength(1);

  fireEvent.press(signOut());
  await screen.findByText(/1 change has not reached the server/);
  fireEvent.press(signOut());
  await screen.findByText("Please sign in.");
  expect(writeQueueStore.get()).toEqual([]);
  expect(tokenStore.get()).toBeNull();
});
