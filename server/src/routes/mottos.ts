import * as api from "@yearbook/common/endpoints/mottos";
import * as browse from "../controllers/mottos/browse";
import * as curate from "../controllers/mottos/curate";
import { updateShippedMottos } from "../controllers/mottos/shipped";
import * as transfer from "../controllers/mottos/transfer";
import { route, slowRoute, type Feature } from "./route";

export const mottosFeature: Feature = {
  routes: [
    route(api.searchMottos, browse.searchMottos),
    route(api.getArchive, browse.getArchive),
    route(api.getMotto, browse.getMotto),
    route(api.createMotto, curate.createMotto),
    route(api.updateMotto, curate.updateMotto, { reread: curate.storedMotto }),
    route(api.removeMotto, curate.removeMotto),
    route(api.listMottoSaves, curate.listMottoSaves),
    slowRoute(api.exportMottos, transfer.exportMottos),
    slowRoute(api.importMottos, transfer.importMottos),
  ],
  watch: browse.watchArchive,
  onStart: ({ db }) => updateShippedMottos(db),
};
