import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getMottoPicture } from "@yearbook/common/endpoints/classMotto";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { NO_CONNECTION, renderScreen, serve } from "../../../test/render";
import { ShareButton } from "./ShareButton";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const words = { text: "KebABI", subline: "Mit alles." };
const press = async (name: string) => fireEvent.press(await screen.findByRole("button", { name }));

test("the poster goes to the phone's share sheet", async () => {
  const asked = serve(getMottoPicture, new Uint8Array([1, 2, 3]).buffer);
  await renderScreen(() => <ShareButton shows="motto" words={words} />);
  await press("Share");
  await screen.findByLabelText("A poster that reads: KebABI – Mit alles.");
  await press("Share picture");
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  expect(asked[0].query).toEqual({ shows: "motto" });
});

test("without a connection the text and its link can still be shared", async () => {
  serve(getMottoPicture, NO_CONNECTION);
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await renderScreen(() => <ShareButton shows="winner" words={words} />);
  await press("Share");
  await screen.findByRole("button", { name: "Try again" });
  await press("Share text with link");
  expect(share.mock.calls[0][0].message).toMatch(
    /KebABI – Mit alles\.\nhttp.*\/app\/motto-vote\?class=class-1$/,
  );
  await waitFor(() => expect(screen.queryByText("Share to the class chat")).toBeNull());
});
