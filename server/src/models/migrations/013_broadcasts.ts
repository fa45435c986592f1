import type { Db } from "../database/database";

export async function createBroadcasts(_db: Db): Promise<void> {}
