import { fireEvent, screen } from "@testing-library/react-native";
import { listMembers } from "@yearbook/common/endpoints/classes";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { TIMEOUT, goOffline, renderScreen, serve } from "../../../test/render";
import { useMembers } from "../../hooks/account/useMembers";
import { Body } from "../text/Typography";
import { ListScreen } from "./ListScreen";

function Members() {
  const members = useMembers();
  return (
    <ListScreen
      query={members}
      items={members.data?.items}
      keyOf={(member) => member.userId}
      renderItem={(member) => <Body>{member.distinctName}</Body>}
      header={<Body>Invite someone</Body>}
      empty={<Body>Nobody yet</Body>}
    />
  );
}

test("a timeout is explained, and a retry brings the rows of the current class", async () => {
  serve(listMembers, TIMEOUT);
  await renderScreen(Members);
  await screen.findByText(/taking too long/);

  const seen = serve(listMembers, { items: [{ userId: "a", distinctName: "Ada Kühn" }] });
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  await screen.findByText("Ada Kühn");
  expect(seen[0].url).toBe("/classes/class-1/members");
  expect(seen[0].headers).toMatchObject({
    Authorization: "Bearer token-1",
    "Accept-Language": "en",
  });
});

test("the header does not wait for a reply that hangs", async () => {
  serve(listMembers, () => new Promise(() => {}));
  await renderScreen(Members);
  await screen.findByText("Invite someone", {}, { timeout: 10_000 });
  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

test("offline it says so without calling the server", async () => {
  const seen = serve(listMembers, { items: [] });
  goOffline();
  await renderScreen(Members);
  await screen.findByText("You're offline");
  expect(seen).toEqual([]);
});

test("a refusal is shown in the person's language", async () => {
  serve(listMembers, new Refusal("too_often", { minutes: 3 }));
  await renderScreen(Members, { language: "de" });
  expect(await screen.findByText(/in 3 Min\. wieder/)).toBeOnTheScreen();
});
