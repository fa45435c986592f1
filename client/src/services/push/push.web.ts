// A browser gets every notice by mail, so its push state stays "unavailable".
export async function startPush() {}
export async function askForPush() {}
