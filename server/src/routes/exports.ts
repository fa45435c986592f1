import * as api from "@yearbook/common/endpoints/exports";
import * as printerApi from "@yearbook/common/endpoints/printer";
import { createExport } from "../controllers/exports/bundle";
import * as handOuts from "../controllers/exports/handOuts";
import * as links from "../controllers/exports/links";
import { getOverview } from "../controllers/exports/overview";
import * as printer from "../controllers/exports/printer";
import { route, slowRoute, type Feature } from "./route";

export const exportsFeature: Feature = {
  routes: [
    slowRoute(api.createExport, createExport),
    slowRoute(api.createExportLink, links.createExportLink, { tells: "nobody" }),
    slowRoute(api.followDownloadLink, links.followDownloadLink),
    route(printerApi.getOverview, getOverview),
    route(printerApi.updatePrinterDetails, printer.updatePrinterDetails, {
      tells: "organisers",
      reread: printer.printerDetails,
    }),
    slowRoute(printerApi.createPrinterSheet, printer.createPrinterSheet),
    route(printerApi.listHandOuts, handOuts.listHandOuts, { isLong: () => true }),
    route(printerApi.tickHandOuts, handOuts.tickHandOuts, { tells: "organisers" }),
  ],
  onAccountDeleted: printer.forgetContact,
  onCleanUp: links.forgetExpiredLinks,
};
