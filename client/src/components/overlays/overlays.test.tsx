import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { renderScreen } from "../../../test/render";
import { confirm } from "../../hooks/prompts/confirm";
import { useWhileShown } from "../../hooks/screen/useWhileShown";
import { Button } from "../buttons/Button";
import { Sheet } from "./Sheet";

let answerSave = () => {};

function SlowSheet({ name, onClose }: { name: string; onClose: () => void }) {
  const close = useWhileShown(onClose);
  return (
    <Sheet title={`Sheet ${name}`} onClose={onClose}>
      <Button label="Save" onPress={() => (answerSave = close)} />
    </Sheet>
  );
}

function Page() {
  const [open, setOpen] = useState<string>();
  return (
    <>
      <Button label="A" onPress={() => setOpen("A")} />
      <Button label="B" onPress={() => setOpen("B")} />
      {open && <SlowSheet name={open} onClose={() => setOpen(undefined)} />}
    </>
  );
}

const press = async (name: string) => fireEvent.press(await screen.findByRole("button", { name }));
const reachable = () =>
  ["A", "Save", "Erase"].filter((name) => screen.queryByRole("button", { name }));

test("a screen reader reaches only the dialog in front", async () => {
  await renderScreen(Page);
  await press("A");
  expect(reachable()).toEqual(["Save"]);
  await act(async () => void confirm({ title: "Sure?", message: "It goes.", action: "Erase" }));
  expect(reachable()).toEqual(["Erase"]);
  await press("Cancel");
  expect(reachable()).toEqual(["Save"]);
  await press("Close");
  expect(reachable()).toEqual(["A"]);
});

test("a late reply closes its own sheet, and not the next one", async () => {
  await renderScreen(Page);
  for (const name of ["A", "Save", "Close", "B"]) await press(name);
  act(answerSave);
  expect(screen.getByText("Sheet B")).toBeOnTheScreen();
  await press("Save");
  act(answerSave);
  expect(screen.queryByText("Sheet B")).toBeNull();
});
