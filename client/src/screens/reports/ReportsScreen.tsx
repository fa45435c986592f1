import { mdiFlagOutline } from "@mdi/js";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ListScreen } from "../../components/screen/ListScreen";
import { useReports } from "../../hooks/reports/useReports";
import type { ScreenProps } from "../../routes/types";
import { useReportsText } from "../../translations/reports";
import { ReportCard } from "./ReportCard";

export default function ReportsScreen({ route }: ScreenProps<"Reports" | "OperatorReports">) {
  const t = useReportsText();
  const desk = route.name === "OperatorReports" ? "operators" : "organisers";
  const reports = useReports(desk);
  return (
    <ListScreen
      query={reports}
      items={reports.data?.items}
      keyOf={({ id }) => id}
      // Rows are recycled, and a card has state.
      renderItem={(report) => <ReportCard key={report.id} desk={desk} report={report} />}
      empty={
        <EmptyState icon={mdiFlagOutline} title={t("list.empty")} text={t("list.emptyText")} />
      }
    />
  );
}
