import type { RefusalCatalogue } from "./definition";

export const forumRefusals = {} satisfies RefusalCatalogue;
