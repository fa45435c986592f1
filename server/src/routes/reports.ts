import * as blocksApi from "@yearbook/common/endpoints/blocks";
import * as api from "@yearbook/common/endpoints/reports";
import * as blocks from "../controllers/blocks";
import { TELL_TIMER, passToOperator, tellOfNewReports } from "../controllers/reports/desks";
import * as handling from "../controllers/reports/handling";
import { createReport, dropReportsOfDeparted } from "../controllers/reports/reporting";
import { route, slowRoute, type Feature } from "./route";

const unmarked = { tells: "nobody" } as const;

export const reportsFeature: Feature = {
  routes: [
    route(api.createReport, createReport, unmarked),
    route(api.listReports, handling.listReports),
    route(api.removeReported, handling.removeReported, { ...unmarked, record: "reports" }),
    route(api.dismissReport, handling.dismissReport, { ...unmarked, record: "reports" }),
    route(api.listOperatorReports, handling.listReports),
    route(api.removeAsOperator, handling.removeReported, unmarked),
    route(api.dismissAsOperator, handling.dismissReport, unmarked),
    slowRoute(api.getReportedPhoto, handling.getReportedPhoto),
    slowRoute(api.getReportedFile, handling.getReportedFile),
    route(blocksApi.listBlocks, blocks.listBlocks),
    route(blocksApi.blockMember, blocks.blockMember, { tells: "writer" }),
    route(blocksApi.unblockMember, blocks.unblockMember, { tells: "writer" }),
  ],
  onMemberChanged: passToOperator,
  onMemberRemoved: dropReportsOfDeparted,
  timers: { [TELL_TIMER]: tellOfNewReports },
  timersTell: { [TELL_TIMER]: "nobody" },
  watch: handling.watchOperatorReports,
  watchClass: handling.watchClassReports,
};
