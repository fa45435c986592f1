import type { RefusalCatalogue } from "./definition";

export const mottosRefusals = {} satisfies RefusalCatalogue;
