import type { Db } from "../database/database";

export async function createSponsors(_db: Db): Promise<void> {}
