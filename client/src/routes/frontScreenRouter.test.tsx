import { act } from "@testing-library/react-native";
import { navigationRef, renderScreen } from "../../test/render";

let own: any;
function Form({ navigation }: any) {
  own = navigation;
  return null;
}

const stack = () => navigationRef.getRootState().routes.map(({ name }) => name);
const open = (name: string) => act(() => navigationRef.navigate(name as never));

const ENDINGS = {
  goBack: () => own.goBack(),
  popTo: () => own.popTo("Sponsors"),
  replace: () => own.replace("Sponsors"),
  reset: () => own.reset({ routes: [{ name: "Tabs" }] }),
  "navigate back": () => own.navigate("Tabs", undefined, { pop: true }),
};

describe.each(Object.entries(ENDINGS))("%s after a save", (_name, end) => {
  beforeEach(() => renderScreen(Form));

  test("closes the screen in front", () => {
    act(end);
    expect(stack()).not.toContain("Tested");
  });

  test("does nothing once the screen was left", () => {
    act(() => navigationRef.goBack());
    open("Members");
    act(end);
    expect(stack()).toEqual(["Tabs", "Members"]);
  });

  test("closes only its own screen beneath another", () => {
    open("Members");
    act(end);
    expect(stack()).toEqual(["Tabs", "Members"]);
  });
});

test("a covered screen opens nothing, but may change its parameters", async () => {
  await renderScreen(Form);
  open("Members");
  act(() => own.navigate("Sponsors"));
  act(() => own.setParams({ sort: "newest" }));
  expect(stack()).toEqual(["Tabs", "Tested", "Members"]);
  expect(navigationRef.getRootState().routes[1].params).toEqual({ sort: "newest" });
});
