import type { RefusalCatalogue } from "./definition";

export const clothingRefusals = {} satisfies RefusalCatalogue;
