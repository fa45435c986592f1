import { screen } from "@testing-library/react-native";
import { Platform, ScrollView, TextInput } from "react-native";
import { renderScreen } from "../../../test/render";
import { Screen } from "./Screen";

test("on iOS a field that the keyboard would cover is scrolled into view", async () => {
  const field = { measureLayout: (_content, report) => report(0, 600, 358, 120) };
  await renderScreen(() => <Screen />);
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(field as never);
  const page = screen.UNSAFE_getByType(ScrollView);
  const shrinkTo = (height: number) =>
    page.props.onLayout?.({ nativeEvent: { layout: { height } } });

  shrinkTo(800);
  shrinkTo(400);
  expect(page.instance.scrollTo.mock.calls).toEqual(Platform.OS === "ios" ? [[{ y: 360 }]] : []);
});
