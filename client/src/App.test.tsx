import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { deleteMe } from "@yearbook/common/endpoints/accounts";
import { listMembers } from "@yearbook/common/endpoints/classes";
import { ME, serve } from "../test/render";
import { AppProviders } from "./provider/AppProviders";
import { RootNavigator } from "./routes/RootNavigator";
import { openPath } from "./services/links/incomingLinks";
import { beginSession } from "./services/account/session";

const renderApp = () => render(<RootNavigator />, { wrapper: AppProviders });

test("a link that is opened signed out is followed after signing in", async () => {
  serve(listMembers, {
    items: [{ userId: "a", distinctName: "Ada Kühn", displayName: "Ada Kühn", role: "member" }],
  });
  openPath("/app/members?class=class-1");
  renderApp();
  await screen.findByRole("button", { name: "Send code" });
  await act(() => beginSession("token-1", ME));
  expect(await screen.findByText("Ada Kühn")).toBeOnTheScreen();
});

test("someone without a class reaches the More tab, and nothing of a class in it", async () => {
  await beginSession("token-1", { ...ME, classes: [] });
  renderApp();
  await screen.findByText("Hello, Lena");
  fireEvent.press(screen.getByLabelText("More"));
  await screen.findByRole("button", { name: "Settings" });
  expect(screen.queryByRole("button", { name: "Members" })).toBeNull();
});

test("someone who declines the house rules can delete their account", async () => {
  const sent = serve(deleteMe, undefined);
  await beginSession("token-1", { ...ME, hasAcceptedRules: false });
  renderApp();
  fireEvent.press(await screen.findByRole("button", { name: "Delete account" }));
  await screen.findByText("What is deleted");
  fireEvent.press(screen.getByRole("button", { name: "Delete account" }));
  fireEvent.press(await screen.findByText("Delete for good"));
  await screen.findByRole("button", { name: "Send code" });
  expect(sent).toHaveLength(1);
});

test("a screen that crashes leaves a way back", async () => {
  const quiet = jest.spyOn(console, "error").mockImplementation(() => {});
  serve(listMembers, { items: [null] });
  await beginSession("token-1", ME);
  openPath("/app/members");
  renderApp();
  await screen.findByText("This page stopped working");
  expect(screen.getByRole("button", { name: "Back" })).toBeOnTheScreen();
  quiet.mockRestore();
});
