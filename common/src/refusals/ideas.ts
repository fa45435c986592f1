import type { RefusalCatalogue } from "./definition";

export const ideasRefusals = {} satisfies RefusalCatalogue;
