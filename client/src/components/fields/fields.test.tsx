import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { instantInputSchema, line } from "@yearbook/common/schemas/basics";
import { DatePickerModal } from "react-native-paper-dates";
import { z } from "zod";
import { TIMEOUT, navigationRef, renderScreen, serve } from "../../../test/render";
import { useApiMutation } from "../../hooks/api/useApiMutation";
import { useForm } from "../../hooks/forms/useForm";
import { DateTimeField } from "./DateFields";
import { MoneyField } from "./NumberFields";
import { SubmitButton } from "./SubmitButton";
import { TextField } from "./TextField";

const schema = z.object({ name: line(10), priceCents: z.int(), deadline: instantInputSchema });
const ADD = {
  method: "POST",
  path: "/things",
  summary: "",
  access: "member",
  body: schema,
} as const;

function Form() {
  const add = useApiMutation(ADD);
  const form = useForm(schema, { name: "", deadline: "2027-03-28T10:00:00.000Z" });
  return (
    <>
      <TextField form={form} name="name" label="Name" />
      <MoneyField form={form} name="priceCents" label="Price" />
      <DateTimeField form={form} name="deadline" label="Deadline" timeZone="Europe/Berlin" />
      <SubmitButton
        form={form}
        label="Save"
        onPress={form.submit((body) => add.mutateAsync({ body }))}
      />
    </>
  );
}

const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const press = (name: string | RegExp) => fireEvent.press(screen.getByRole("button", { name }));

test("errors are sentences in the person's language", async () => {
  await renderScreen(Form, { language: "de" });
  type("Name", "Far too long a name");
  type("Price", "cheap");
  press("Save");
  expect(await screen.findByText("Verwende höchstens 10 Zeichen.")).toBeOnTheScreen();
  expect(screen.getByText("Gib einen Betrag wie 29,90 ein.")).toBeOnTheScreen();
  type("Price", "1.000");
  expect(await screen.findByText(/^„1.000“ ist mehrdeutig. Schreib 1000,/)).toBeOnTheScreen();
});

test("a skipped hour is refused, and a retry after a lost request is sent once", async () => {
  const timedOut = serve(ADD, TIMEOUT);
  await renderScreen(Form);
  type("Name", "Hoodie");
  type("Price", "29,9 €");
  type("Deadline: time", "2.30");
  await screen.findByText(/02:30 does not exist on that day/);
  await act(async () => press("Save"));
  expect(timedOut).toEqual([]);

  type("Deadline: time", "24:00");
  press("Save");
  await screen.findByText(/did not reach the server/);
  const sent = serve(ADD, {});
  press("Save");
  press("Save");
  await waitFor(() => expect(sent).toHaveLength(1));
  expect(sent[0].body).toEqual({
    name: "Hoodie",
    priceCents: 2990,
    deadline: "2027-03-28T21:59:00.000Z",
  });
  expect(timedOut).toHaveLength(1);
});

test("a day from the calendar keeps the typed time, and a time that is none is named", async () => {
  await renderScreen(Form);
  type("Deadline: time", "25");
  await act(async () => press("Save"));
  expect(screen.getByText("Enter a time such as 18:00.")).toBeOnTheScreen();

  type("Deadline: time", "6 pm");
  press(/Deadline: date/);
  const calendar = await waitFor(() => screen.UNSAFE_getByType((DatePickerModal as any).type));
  await act(async () => calendar.props.onConfirm({ date: new Date(2027, 3, 2) }));
  expect(screen.getByText(/Friday,? 2 April 2027 at 18:00/)).toBeOnTheScreen();
});

test("leaving a changed form asks first", async () => {
  await renderScreen(Form);
  type("Name", "Hoodie");
  await act(async () => navigationRef.goBack());
  await screen.findByText("Discard your changes?");
  expect(navigationRef.getCurrentRoute()?.name).toBe("Tested");
  await act(async () => press("Discard"));
  expect(navigationRef.getCurrentRoute()?.name).toBe("Tabs");
});
