/** A browser brings its own calendar. */
export const NAMED_ICONS: Record<string, string> = {};
