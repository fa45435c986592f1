import { act, screen } from "@testing-library/react-native";
import { getRound } from "@yearbook/common/endpoints/clothing";
import { Text } from "react-native";
import { navigationRef, renderScreen, serve } from "../../../test/render";
import { useApiQuery } from "./useApiQuery";

const POLL_MS = 1000;
const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

afterEach(() => jest.useRealTimers());

test("polling rests under another screen, which redraws nothing, and goes on after it", async () => {
  jest.useFakeTimers();
  const asked = serve(getRound, { state: "open" });
  let renders = 0;
  function Round() {
    renders++;
    // Still fresh on the return, which must start the polling all the same.
    const options = { pollMs: POLL_MS, staleTime: Infinity };
    return <Text>{useApiQuery(getRound, {}, options).data?.state}</Text>;
  }
  await renderScreen(Round);
  await screen.findByText("open");
  await wait(3 * POLL_MS);
  expect(asked.length).toBeGreaterThanOrEqual(3);

  const rendersBefore = renders;
  act(() => navigationRef.navigate("Members"));
  await wait(2 * POLL_MS);
  const whileCovered = asked.length;
  await wait(10 * POLL_MS);
  expect(asked).toHaveLength(whileCovered);
  expect(renders).toBe(rendersBefore);

  act(() => navigationRef.goBack());
  await wait(3.5 * POLL_MS);
  expect(asked.length).toBeGreaterThanOrEqual(whileCovered + 3);
});
