/** A browser brings its own calendar. */
export const CALENDAR_ICONS: Record<string, string> = {};
