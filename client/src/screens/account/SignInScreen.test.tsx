import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { requestCode, verifyCode } from "@yearbook/common/endpoints/accounts";
import { getInvitation } from "@yearbook/common/endpoints/classes";
import { getServiceInfo } from "@yearbook/common/endpoints/service";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { getItemAsync } from "expo-secure-store";
import { CLASS, ME, NO_CONNECTION, renderScreen, serve } from "../../../test/render";
import { forgetCode, forgetInvitation } from "../../hooks/account/useSignIn";
import { openPath } from "../../services/links/incomingLinks";
import SignInScreen from "./SignInScreen";

const SIGNED_IN = { token: "fresh", user: ME, joinedClassId: CLASS.id, joinRefusal: null };

beforeEach(() => Promise.all([forgetCode(), forgetInvitation()]));

function askForCode(email: string) {
  fireEvent.changeText(screen.getByLabelText("E-mail address"), email);
  fireEvent.press(screen.getByRole("button", { name: "Send code" }));
}

test("an invitation is shown and sent along, and a pasted subject line signs in", async () => {
  serve(getInvitation, CLASS);
  const requests = serve(requestCode, { validForMinutes: 10 });
  openPath("/join/invite-1");
  await renderScreen(SignInScreen, { user: null });
  await screen.findByText(CLASS.school);
  askForCode(" Lena@Example.org");
  const boxes = await screen.findByLabelText("Six-digit code");
  expect(requests[0].body).toEqual({ email: "lena@example.org", inviteCode: "invite-1" });

  serve(verifyCode, new Refusal("wrong_code"));
  fireEvent.changeText(boxes, "111111");
  await screen.findByText("That code is wrong or has expired.");

  const tries = serve(verifyCode, SIGNED_IN);
  fireEvent.changeText(boxes, "Class of 2027: 042517 is your code");
  await waitFor(async () => expect(await getItemAsync("yearbook.token")).toContain("fresh"));
  expect(tries.map(({ body }) => body.code)).toEqual(["042517"]);
});

test("a bad address is caught, and an unreachable server keeps a good one", async () => {
  const requests = serve(requestCode, NO_CONNECTION);
  await renderScreen(SignInScreen, { user: null, language: "en" });
  askForCode("lena@example");
  await screen.findByText(/Enter an e-mail address like/);
  expect(requests).toEqual([]);

  askForCode("lena@example.org");
  await screen.findByText("You're offline");
  expect(screen.getByLabelText("E-mail address")).toHaveDisplayValue("lena@example.org");
});

test("a mailed link's key goes with its code", async () => {
  const tries = serve(verifyCode, SIGNED_IN);
  openPath("/app/sign-in#email=lena%40example.org&code=042517&key=abc");
  await renderScreen(SignInScreen, { user: null, language: "de" });
  fireEvent.press(await screen.findByRole("button", { name: "Anmelden" }));
  await waitFor(() =>
    expect(tries[0]?.body).toMatchObject({ code: "042517", linkKey: "abc", language: "de" }),
  );
});

test("someone whose codes another has used up is pointed to the mailed link", async () => {
  serve(requestCode, new Refusal("too_often", { minutes: 9 }));
  await renderScreen(SignInScreen, { user: null });
  askForCode("lena@example.org");
  await screen.findByText(/the link in that mail signs you in/);
});

test("a demo account signs in with one tap", async () => {
  serve(getServiceInfo, { demoAccounts: [{ email: "orga@example.org", role: "organiser" }] });
  serve(requestCode, { validForMinutes: 10 });
  const tries = serve(verifyCode, SIGNED_IN);
  await renderScreen(SignInScreen, { user: null });
  fireEvent.press(await screen.findByRole("button", { name: "Organiser" }));
  await waitFor(() =>
    expect(tries[0]?.body).toEqual({ email: "orga@example.org", code: "000000", language: "en" }),
  );
});
