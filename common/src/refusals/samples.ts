import type { RefusalCatalogue } from "./definition";

export const samplesRefusals = {} satisfies RefusalCatalogue;
