import type { RefusalCatalogue } from "./definition";

export const profilesRefusals = {} satisfies RefusalCatalogue;
