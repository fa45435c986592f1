import { APP_PAGES } from "@yearbook/common/rules/links";
import type { ReportKind } from "@yearbook/common/schemas/reports";
import type { StackScreens } from "../stackScreen";

export type ReportsParams = {
  /** With `by`, it offers to block that person. */
  NewReport: { kind: ReportKind; id: string; by?: string };
  Reports: undefined;
  OperatorReports: undefined;
  Blocked: undefined;
};

export const reportsScreens: StackScreens<ReportsParams> = {
  NewReport: {
    path: "/app/report",
    title: { en: "Report", de: "Melden" },
    access: "member",
    load: () => import("../../screens/reports/NewReportScreen"),
  },
  Reports: {
    path: APP_PAGES.reports,
    title: { en: "Reports", de: "Meldungen" },
    access: "organiser",
    load: () => import("../../screens/reports/ReportsScreen"),
  },
  OperatorReports: {
    path: APP_PAGES.operatorReports,
    title: { en: "Reported organisers", de: "Meldungen zu Orga-Teams" },
    access: "operator",
    load: () => import("../../screens/reports/ReportsScreen"),
  },
  Blocked: {
    path: "/app/blocked",
    title: { en: "Blocked people", de: "Blockierte Personen" },
    access: "member",
    load: () => import("../../screens/reports/BlockedScreen"),
  },
};
