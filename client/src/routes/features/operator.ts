import { APP_PAGES } from "@yearbook/common/rules/links";
import type { StackScreens } from "../stackScreen";
import { archiveScreen } from "./mottos";

export type OperatorParams = {
  CurateMottos: undefined;
  /** Without `id` it adds one. */
  MottoForm: { id?: string } | undefined;
  MottoFiles: undefined;
  SampleRequests: undefined;
};

export const operatorScreens: StackScreens<OperatorParams> = {
  CurateMottos: {
    path: "/app/operator/mottos",
    title: { en: "Edit the archive", de: "Archiv pflegen" },
    access: "operator",
    load: archiveScreen("CurateMottosScreen"),
  },
  MottoForm: {
    path: "/app/operator/motto",
    title: { en: "Edit motto", de: "Motto bearbeiten" },
    access: "operator",
    load: archiveScreen("MottoFormScreen"),
  },
  MottoFiles: {
    path: "/app/operator/files",
    title: { en: "Import and export", de: "Import und Export" },
    access: "operator",
    load: archiveScreen("MottoFilesScreen"),
  },
  SampleRequests: {
    path: APP_PAGES.sampleRequests,
    title: { en: "Sample requests", de: "Musteranfragen" },
    access: "operator",
    load: () => import("../../screens/operator/SampleRequestsScreen"),
  },
};
