import type { Language } from "../schemas/basics";

/** A status and a sentence per language. `{name}` in a sentence is filled from the details. */
export type RefusalCatalogue = Record<string, { status: number } & Record<Language, string>>;
