import type { RefusalCatalogue } from "./definition";

export const mediaRefusals = {} satisfies RefusalCatalogue;
