import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getRound } from "@yearbook/common/endpoints/clothing";
import { createExportLink } from "@yearbook/common/endpoints/exports";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { renderScreen, serve } from "../../../test/render";
import ExportCentreScreen from "./ExportCentreScreen";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

/** Starts exporting the quotes. The phone's transfer goes on until the test ends it. */
async function startExport() {
  jest.mocked(shareAsync).mockClear();
  const transfer: any = {};
  jest.spyOn(File, "createDownloadTask").mockImplementation((url, file, options): any => ({
    downloadAsync: () =>
      new Promise((resolve, reject) => {
        options.signal.addEventListener("abort", () => reject(new Error("aborted")));
        Object.assign(transfer, { url, file, resolve, reject, ...options });
      }),
  }));
  serve(getRound, { deadline: null, state: "closed" });
  const link = { path: "/downloads/secret", fileName: "Yearbook.zip", approximateBytes: 80e6 };
  const sent = serve(createExportLink, link);
  await renderScreen(ExportCentreScreen, { role: "organiser" });
  fireEvent.press(screen.getByText("Quotes"));
  fireEvent.press(screen.getByText("Export"));
  await waitFor(() => expect(transfer.url).toMatch(/\/downloads\/secret$/));
  expect(sent[0].body.kinds).toEqual(["quotes"]);
  return transfer;
}

test("the export streams to a file with progress, then opens the share sheet", async () => {
  const transfer = await startExport();
  act(() => transfer.onProgress({ bytesWritten: 20e6, totalBytes: -1 }));
  expect(screen.getByText("20 of about 80 MB")).toBeTruthy();
  transfer.resolve();
  await screen.findByText("Export");
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/Yearbook\.zip$/),
    expect.objectContaining({ mimeType: "application/zip" }),
  );
});

test("a transfer that breaks off says so, and leaves and shares nothing", async () => {
  const transfer = await startExport();
  transfer.reject(new Error("network lost"));
  await screen.findByText(/^The download broke off/);
  expect(transfer.file.parentDirectory.exists).toBe(false);
  expect(shareAsync).not.toHaveBeenCalled();
});

test("cancelling stops the transfer without an error", async () => {
  const transfer = await startExport();
  fireEvent.press(screen.getByText("Cancel"));
  await screen.findByText("Export");
  expect(transfer.signal.aborted).toBe(true);
  expect(screen.queryByText(/broke off/)).toBeNull();
});
