import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getAlbum, uploadPhoto } from "@yearbook/common/endpoints/media";
import { Refusal } from "@yearbook/common/refusals/refusal";
import * as picker from "expo-image-picker";
import { Linking, Platform } from "react-native";
import { renderScreen, serve } from "../../../test/render";
import AlbumScreen from "./AlbumScreen";

jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchImageLibraryAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: async () => ({ status: "denied" }),
}));

const launch = jest.mocked(picker.launchImageLibraryAsync);

let photos = [];

async function addPhotos(count: number, opens: boolean) {
  const assets = Array.from({ length: count }, (_, index) => ({
    uri: `file:///cache/${index}.jpg`,
    fileName: `${index}.jpg`,
  }));
  launch.mockReset().mockResolvedValue({ assets } as any);
  if (!opens) launch.mockRejectedValue(new Error("No access"));
  photos = [];
  serve(getAlbum, () => ({ id: "album-1", name: "Trip", createdBy: null, photos }));
  await renderScreen(AlbumScreen, { params: { id: "album-1" } });
  fireEvent.press(await screen.findByRole("button", { name: "Add photos" }));
}

test("a picker that fails for denied access links to the settings", async () => {
  await addPhotos(0, false);
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  fireEvent.press(await screen.findByRole("button", { name: "Open settings" }));
  expect(openSettings).toHaveBeenCalled();
});

test("photos are asked for as JPEG, sent three at a time, and retried alone", async () => {
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  const sent = serve(uploadPhoto, async () => {
    const number = sent.length;
    await held;
    if (number === 1) return new Refusal("storage_full");
    photos = [{ id: `photo-${number}` }, ...photos];
    return photos[0];
  });
  await addPhotos(5, true);
  await waitFor(() => expect(sent).toHaveLength(3));
  expect(screen.getAllByRole("progressbar")).toHaveLength(5);
  expect(launch.mock.calls[0]?.[0]).toMatchObject({
    selectionLimit: 50,
    preferredAssetRepresentationMode: "compatible",
    quality: Platform.OS === "android" ? 0.95 : 1,
  });

  release();
  await screen.findByText("4 of 5 uploaded");
  fireEvent.press(screen.getByRole("button", { name: "Try 0.jpg again" }));
  await screen.findByText("5 of 5 uploaded");
  expect(sent).toHaveLength(6);
  expect(await screen.findAllByRole("button", { name: /^Photo \d/ })).toHaveLength(5);
});

test("an album with a classmate's photo offers its creator no deletion, and says why", async () => {
  const photo = { id: "photo-1", uploaderId: "user-2", uploaderName: "Ben" };
  serve(getAlbum, { id: "album-1", name: "Trip", createdBy: "user-1", photos: [photo] });
  await renderScreen(AlbumScreen, { params: { id: "album-1" } });
  await screen.findByText(/only an organiser can delete this album/);
  await screen.findByRole("button", { name: "Rename album" });
  expect(screen.queryByRole("button", { name: "Delete album" })).toBeNull();
});
