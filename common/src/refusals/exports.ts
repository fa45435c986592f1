import type { RefusalCatalogue } from "./definition";

export const exportsRefusals = {} satisfies RefusalCatalogue;
