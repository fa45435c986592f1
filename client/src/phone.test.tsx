// The whole app against the mocks of the libraries that reach the phone.
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { getInvitation, listMembers } from "@yearbook/common/endpoints/classes";
import { getRound } from "@yearbook/common/endpoints/clothing";
import { createExportLink } from "@yearbook/common/endpoints/exports";
import { getAlbum, uploadDocument, uploadPhoto } from "@yearbook/common/endpoints/media";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import * as picker from "expo-image-picker";
import { shareAsync } from "expo-sharing";
import { AppState } from "react-native";
import { CLASS, ME, serve } from "../test/render";
import { forgetInvitation } from "./hooks/account/useSignIn";
import { AppProviders } from "./provider/AppProviders";
import { RootNavigator } from "./routes/RootNavigator";
import { beginSession } from "./services/account/session";
import { startServices } from "./services/startup/startServices";

/** The listeners that the app has given to the phone. */
const mockPhone: any = { appState: new Set() };

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock("expo-linking", () => ({
  getInitialURL: async () => "https://yearbook.example/join/invite-2",
  addEventListener: (_type, listener) => (mockPhone.openUrl = listener),
}));
jest.mock("expo-notifications", () => ({
  setNotificationHandler() {},
  addNotificationReceivedListener() {},
  addNotificationResponseReceivedListener: (listener) => (mockPhone.tapPush = listener),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse() {},
}));

function moveApp(state: string) {
  (AppState as any).currentState = state;
  return act(async () => [...mockPhone.appState].forEach((listener: any) => listener(state)));
}
const openUrl = (url: string) => act(async () => mockPhone.openUrl({ url }));
const press = async (name: string) => fireEvent.press(await screen.findByRole("button", { name }));
const member = (name: string) => ({
  userId: name,
  distinctName: name,
  displayName: name,
  role: "member",
});
const renderApp = () => render(<RootNavigator />, { wrapper: AppProviders });

async function openApp(path?: string) {
  await beginSession("token-1", { ...ME, classes: [{ ...CLASS, role: "organiser" }] });
  renderApp();
  if (path) await openUrl(`https://yearbook.example${path}`);
}

beforeAll(() => {
  // The services run for as long as the app does, and their timers would keep Jest from ending.
  jest.useFakeTimers({ advanceTimers: true });
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    mockPhone.appState.add(listener);
    return { remove: () => mockPhone.appState.delete(listener) };
  });
});
beforeEach(() => moveApp("active"));

test("an invitation that starts the app names its class at the sign-in", async () => {
  const asked = serve(getInvitation, { school: "Schiller-Schule", label: "10b", year: 2027 });
  await startServices();
  renderApp();
  expect(await screen.findByText("Schiller-Schule")).toBeOnTheScreen();
  expect(asked[0].url).toBe("/invitations/invite-2");
  await act(() => forgetInvitation());
});

test.each(["https://yearbook.example/app/members", "yearbookplanner://app/members"])(
  "the link %s opens its page in the running app",
  async (url) => {
    serve(listMembers, { items: [member("Ada Kühn")] });
    await openApp();
    await openUrl(url);
    expect(await screen.findByText("Ada Kühn")).toBeOnTheScreen();
  },
);

test("a tapped notification opens its page in its class", async () => {
  const asked = serve(listMembers, { items: [member("Ada Kühn")] });
  await beginSession("token-1", { ...ME, classes: [CLASS, { ...CLASS, id: "class-2" }] });
  renderApp();
  const content = { data: { path: "/app/members?class=class-2" } };
  await act(async () => mockPhone.tapPush({ notification: { request: { content } } }));
  expect(await screen.findByText("Ada Kühn")).toBeOnTheScreen();
  expect(asked.at(-1)!.url).toBe("/classes/class-2/members");
});

test("a return from the background shows what changed meanwhile", async () => {
  serve(listMembers, { items: [member("Ada Kühn")] });
  await openApp("/app/members");
  await screen.findByText("Ada Kühn");
  await moveApp("background");
  const asked = serve(listMembers, { items: [member("Ada Kühn"), member("Ben Zimmer")] });
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(asked).toEqual([]);
  await moveApp("active");
  expect(await screen.findByText("Ben Zimmer")).toBeOnTheScreen();
});

test("photos are picked and sent without a question about the library", async () => {
  serve(getAlbum, { id: "album-1", name: "Trip", createdBy: null, photos: [] });
  const sent = serve(uploadPhoto, { id: "photo-1" });
  const photo = new File("file:///mock/cache/beach.jpg");
  photo.write("pixels");
  jest
    .mocked(picker.launchImageLibraryAsync)
    .mockResolvedValueOnce({ canceled: true, assets: null })
    .mockResolvedValueOnce({ assets: [{ uri: photo.uri, mimeType: "image/jpeg" }] } as any);
  await openApp("/app/albums/album-1");
  await press("Add photos");
  await press("Add photos");
  await waitFor(() => expect(sent).toHaveLength(1));
  expect(picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test("a picked document is sent, and attached to the text", async () => {
  const sent = serve(uploadDocument, { id: "file-1", name: "Report.pdf" });
  const assets = [{ uri: "file:///mock/cache/Report.pdf", name: "Report.pdf", size: 900 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets } as any);
  await openApp("/app/texts/new");
  await press("Pick a document");
  expect(await screen.findByText("Report.pdf")).toBeOnTheScreen();
  expect(sent).toHaveLength(1);
  expect(jest.mocked(getDocumentAsync).mock.calls[0][0]!.type).toContain("application/pdf");
});

test("an export that ends on a locked phone is shared on return, under a safe name", async () => {
  serve(getRound, { deadline: null, state: "closed" });
  serve(createExportLink, {
    path: "/downloads/a",
    fileName: "Abi [Q2] | 27.zip",
    approximateBytes: 9,
  });
  let finish = () => {};
  const download = jest.spyOn(File, "createDownloadTask").mockReturnValue({
    downloadAsync: () => new Promise<void>((resolve) => (finish = resolve)),
  } as any);
  await openApp("/app/export");
  fireEvent.press(await screen.findByText("Quotes"));
  await press("Export");
  await waitFor(() => expect(download).toHaveBeenCalled());
  expect(download.mock.calls[0][2]).toMatchObject({ sessionType: "background" });

  await moveApp("background");
  await act(async () => finish());
  expect(shareAsync).not.toHaveBeenCalled();
  await moveApp("active");
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/Abi%20_Q2_%20_%2027\.zip$/), {
    mimeType: "application/zip",
    dialogTitle: "Abi [Q2] | 27.zip",
  });
});
