import { fireEvent, screen } from "@testing-library/react-native";
import { listSamples, requestSample } from "@yearbook/common/endpoints/samples";
import { NO_CONNECTION, renderScreen, serve } from "../../../test/render";
import RequestSampleScreen from "./RequestSampleScreen";

test("needs a package that is not awaited already, and keeps the address when sending fails", async () => {
  serve(listSamples, { items: [{ id: "s1", line: "eco", status: "requested" }] });
  const sent = serve(requestSample, NO_CONNECTION);
  await renderScreen(RequestSampleScreen, { role: "organiser" });
  expect(await screen.findByRole("radio", { name: /Already requested/ })).toBeDisabled();

  const address = "Lindenweg 12\n04329 Leipzig";
  fireEvent.changeText(screen.getByLabelText("Delivery address"), address);
  fireEvent.press(screen.getByRole("button", { name: "Send request" }));
  await screen.findByText("Please choose one.");

  fireEvent.press(screen.getByRole("radio", { name: /Budget/ }));
  fireEvent.press(screen.getByRole("button", { name: "Send request" }));
  await screen.findByText(/did not reach the server/);
  expect(sent.map(({ body }) => body)).toEqual([{ line: "budget", address }]);
  expect(screen.getByLabelText("Delivery address")).toHaveDisplayValue(address);
});

test("takes no address where nobody handles samples", async () => {
  serve(listSamples, { items: [], handled: false });
  await renderScreen(RequestSampleScreen, { role: "organiser" });
  await screen.findByText("No sample packages here");
  expect(screen.queryByLabelText("Delivery address")).toBeNull();
});
