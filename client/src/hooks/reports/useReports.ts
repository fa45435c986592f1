import { getDocumentFile } from "@yearbook/common/endpoints/media";
import * as api from "@yearbook/common/endpoints/reports";
import { useApiMutation } from "../api/useApiMutation";
import { useApiQuery } from "../api/useApiQuery";
import { useDownload } from "../api/useDownload";

export const useCreateReport = () => useApiMutation(api.createReport);

const DESKS = {
  organisers: {
    list: api.listReports,
    remove: api.removeReported,
    dismiss: api.dismissReport,
    file: getDocumentFile,
  },
  operators: {
    list: api.listOperatorReports,
    remove: api.removeAsOperator,
    dismiss: api.dismissAsOperator,
    file: api.getReportedFile,
  },
};
export type Desk = keyof typeof DESKS;

/** Reports are not kept on the device. */
export const useReports = (desk: Desk) => useApiQuery(DESKS[desk].list, {}, { persist: false });

export const useReportActions = (desk: Desk) => ({
  removal: useApiMutation(DESKS[desk].remove),
  dismissal: useApiMutation(DESKS[desk].dismiss),
  download: useDownload(DESKS[desk].file),
});
