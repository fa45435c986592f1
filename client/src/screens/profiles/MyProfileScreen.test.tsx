import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getMyProfile, getTemplate, saveMyProfile } from "@yearbook/common/endpoints/profiles";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { renderScreen, serve } from "../../../test/render";
import MyProfileScreen from "./MyProfileScreen";

const FIELDS = [
  { key: "nick", label: "Nickname", type: "short", required: false },
  { key: "dream", label: "Dream job", type: "short", required: true },
];

async function openDraft(reply?: unknown) {
  const draft = { id: "profile-1", answers: { nick: "Leni" }, photoIds: [], status: "draft" };
  serve(getTemplate, { fields: FIELDS, photoSlots: 1 });
  serve(getMyProfile, draft);
  const sent = serve(saveMyProfile, reply ?? draft);
  await renderScreen(MyProfileScreen);
  return { sent, dream: await screen.findByLabelText("Dream job") };
}

test("a missing required answer blocks Submit, and a draft sends only what changed", async () => {
  const { sent, dream } = await openDraft();
  fireEvent.press(screen.getByRole("button", { name: "Submit" }));
  await screen.findByText("Please answer “Dream job”.");
  fireEvent.changeText(dream, "Pilot");
  await waitFor(() =>
    expect(sent.map(({ body }) => body)).toEqual([{ answers: { dream: "Pilot" } }]),
  );
});

test("a draft that the server refuses stays visible as unsent, with its text", async () => {
  const { dream } = await openDraft(new Refusal("unknown_field", { key: "dream" }));
  fireEvent.changeText(dream, "Pilot");
  await screen.findByText("Your changes were not saved");
  expect(screen.getByDisplayValue("Pilot")).toBeTruthy();
  fireEvent.press(screen.getByRole("button", { name: "Discard these changes" }));
  await waitFor(() => expect(screen.queryByDisplayValue("Pilot")).toBeNull());
});
