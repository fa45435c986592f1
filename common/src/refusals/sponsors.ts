import type { RefusalCatalogue } from "./definition";

export const sponsorsRefusals = {} satisfies RefusalCatalogue;
