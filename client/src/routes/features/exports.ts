import type { StackScreens } from "../stackScreen";

export type ExportsParams = { ExportCentre: undefined };

export const exportsScreens: StackScreens<ExportsParams> = {
  ExportCentre: {
    path: "/app/export",
    title: { en: "Export centre", de: "Export-Center" },
    access: "organiser",
    load: () => import("../../screens/exports/ExportCentreScreen"),
  },
};
