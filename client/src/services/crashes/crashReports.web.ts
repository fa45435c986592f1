/** Bugsnag's library is for phones. Importing it would blank the page. */
export function startCrashReports() {}

export const reportCrash: (error: Error) => void = () => {};
