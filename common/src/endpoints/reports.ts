import { listOf } from "../schemas/basics";
import { newReportSchema, reportSchema } from "../schemas/reports";
import { endpoint } from "./endpoint";

export const createReport = endpoint({
  method: "POST",
  path: "/classes/:classId/reports",
  summary: "Report something or someone. Reporting it again replaces one's note",
  access: "member",
  body: newReportSchema,
});

export const listReports = endpoint({
  method: "GET",
  path: "/classes/:classId/reports",
  summary: "What was reported to the organisers, oldest first, but nothing about oneself",
  access: "organiser",
  output: listOf(reportSchema),
});

export const removeReported = endpoint({
  method: "POST",
  path: "/reports/:id/removal",
  summary: "Delete what was reported, or remove the person from the class",
  access: "organiser",
});

export const dismissReport = endpoint({
  method: "DELETE",
  path: "/reports/:id",
  summary: "Drop a report and the earlier ones about the same thing",
  access: "organiser",
});

export const listOperatorReports = endpoint({
  method: "GET",
  path: "/operator/reports",
  summary: "The reports about organisers, oldest first",
  access: "operator",
  output: listOf(reportSchema),
});

export const removeAsOperator = endpoint({
  ...removeReported,
  path: "/operator/reports/:id/removal",
  access: "operator",
});

export const dismissAsOperator = endpoint({
  ...dismissReport,
  path: "/operator/reports/:id",
  access: "operator",
});

export const getReportedPhoto = endpoint({
  method: "GET",
  path: "/operator/photos/:id",
  summary: "The preview of a photo that was reported to the operator, alone or on a profile",
  access: "operator",
  download: "image/jpeg",
});

export const getReportedFile = endpoint({
  method: "GET",
  path: "/operator/files/:id",
  summary: "The document of a text that was reported to the operator",
  access: "operator",
  download: "application/octet-stream",
});
