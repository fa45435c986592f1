import { focusManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";
import { getChanges } from "@yearbook/common/endpoints/changes";
import { getRound } from "@yearbook/common/endpoints/clothing";
import { getLettering } from "@yearbook/common/endpoints/prints";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { Text } from "react-native";
import { navigationRef, renderScreen, serve } from "../../../test/render";
import { followChanges } from "../../services/changes/followChanges";
import { useOrdering } from "../clothing/useRound";
import { useApiQuery } from "./useApiQuery";

const turns = (count: number) => act(() => jest.advanceTimersByTimeAsync(count * 5000 + 100));

let renders = 0;
function Round() {
  renders++;
  return <Text>{useApiQuery(getRound, {}, { staleTime: Infinity }).data?.state}</Text>;
}

let stop;
beforeEach(() => {
  jest.useFakeTimers();
  stop = followChanges();
});
afterEach(() => {
  stop();
  focusManager.setFocused(undefined);
  jest.useRealTimers();
});

async function openRound() {
  const feed = serve(getChanges, { stamp: "1" });
  const reads = serve(getRound, { state: "open" });
  await renderScreen(Round);
  await turns(1);
  feed.length = reads.length = 0;
  return { feed, reads };
}

function changeRound(reply: object = { state: "closed" }) {
  serve(getChanges, { stamp: "2" });
  return serve(getRound, reply);
}

test("an idle app asks once every five seconds, and not in the background", async () => {
  const { feed, reads } = await openRound();
  await turns(4);
  expect([feed.length, reads.length]).toEqual([4, 0]);
  focusManager.setFocused(false);
  await turns(4);
  expect([feed.length, reads.length]).toEqual([4, 0]);
});

test("a covered screen neither fetches nor redraws, and catches up on the return", async () => {
  await openRound();
  act(() => navigationRef.navigate("Members"));
  const rendersBefore = renders;
  const reads = changeRound();
  await turns(2);
  expect([reads.length, renders]).toEqual([0, rendersBefore]);
  act(() => navigationRef.goBack());
  await screen.findByText("closed");
});

test("a change that could not be fetched is fetched again", async () => {
  await openRound();
  changeRound(new Refusal("storage_unavailable"));
  await turns(1);
  changeRound();
  await turns(1);
  await screen.findByText("closed");
});

test("what is gone is not asked for again and again", async () => {
  await openRound();
  const reads = changeRound(new Refusal("not_found"));
  await turns(4);
  expect(reads).toHaveLength(1);
});

test("a refresh that brings nothing new redraws nothing", async () => {
  function Ordering() {
    renders++;
    useApiQuery(getLettering, {});
    return <Text>{useOrdering().phase}</Text>;
  }
  const round = { state: "closed", deadline: "2027-01-01T12:00:00.000Z" };
  serve(getChanges, { stamp: "1" });
  serve(getLettering, { style: "college" });
  serve(getRound, { ...round, serverTime: "2027-01-02T12:00:00.000Z" });
  await renderScreen(Ordering);
  await turns(1);
  const rendersBefore = renders;
  const reads = changeRound({ ...round, serverTime: "2027-01-02T12:00:05.000Z" });
  await turns(1);
  expect([reads.length, renders]).toEqual([1, rendersBefore]);
  expect(screen.getByText("closed")).toBeTruthy();
});
