import type { RefusalCatalogue } from "./definition";

export const quotesRefusals = {} satisfies RefusalCatalogue;
