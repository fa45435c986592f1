import type { RefusalCatalogue } from "./definition";

export const broadcastsRefusals = {} satisfies RefusalCatalogue;
