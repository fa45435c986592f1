import type { RefusalCatalogue } from "./definition";

export const pollsRefusals = {} satisfies RefusalCatalogue;
