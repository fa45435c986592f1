import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { listBlocks } from "@yearbook/common/endpoints/blocks";
import { listMembers } from "@yearbook/common/endpoints/classes";
import { createReport, dismissReport, listReports } from "@yearbook/common/endpoints/reports";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { ME, navigationRef, renderScreen, serve } from "../../../test/render";
import { ReportButton } from "../../components/reports/ReportButton";
import NewReportScreen from "./NewReportScreen";
import ReportsScreen from "./ReportsScreen";

const press = async (name: string) => fireEvent.press(await screen.findByRole("button", { name }));

test("one's own things have no flag, and a quote's flag does not name who added it", async () => {
  await renderScreen(() => (
    <>
      <ReportButton kind="post" id="post-1" by={ME.id} about="Mine" />
      <ReportButton kind="quote" id="quote-1" by="user-2" about="Theirs" />
    </>
  ));
  expect(screen.queryByRole("button", { name: "Report: Mine" })).toBeNull();
  await press("Report: Theirs");
  await screen.findByText("Opened NewReport");
  expect(navigationRef.getCurrentRoute()?.params).toEqual({ kind: "quote", id: "quote-1" });
});

test("a refused report keeps its note and says why", async () => {
  serve(listMembers, { items: [{ userId: "user-2", distinctName: "Ben Roth" }] });
  serve(listBlocks, { items: [] });
  const sent = serve(createReport, new Refusal("nobody_takes_report"));
  await renderScreen(NewReportScreen, { params: { kind: "post", id: "post-1", by: "user-2" } });
  await screen.findByRole("button", { name: "Block Ben Roth" });
  const note = screen.getByLabelText(/What is wrong/);
  fireEvent.changeText(note, "Mean");
  await press("Send report");
  await screen.findByText(/only organiser/);
  expect(sent[0]?.body).toEqual({ kind: "post", subjectId: "post-1", note: "Mean" });
  expect(note.props.value).toBe("Mean");
});

test("a long text opens on request, and its report can be dismissed", async () => {
  const text = `${"word ".repeat(200)}the end`;
  const notes = [{ note: "", createdAt: "2027-01-01T12:00:00.000Z" }];
  const report = { id: "report-1", kind: "text", name: null, text, photoIds: [], notes };
  serve(listReports, { items: [report] });
  const dismissed = serve(dismissReport);
  await renderScreen(ReportsScreen, { role: "organiser" });
  await screen.findByText("Reported without a note");
  expect(screen.queryByText(/the end/)).toBeNull();
  await press("Show all");
  await screen.findByText(/the end/);
  await press("Dismiss: Text · Former member");
  await waitFor(() => expect(dismissed.map(({ url }) => url)).toEqual(["/reports/report-1"]));
});

test("a last organiser's removal is not offered, with the reason", async () => {
  const person = { id: "report-1", kind: "person", name: "Ben Roth", isLastOrganiser: true };
  serve(listReports, { items: [{ ...person, text: "", photoIds: [], notes: [] }] });
  await renderScreen(ReportsScreen, { role: "organiser" });
  await screen.findByText(/only organiser/);
  expect(screen.getByRole("button", { name: "Dismiss: Person · Ben Roth" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Remove/ })).toBeNull();
});
