import type { Db } from "../database/database";

export async function createMottos(_db: Db): Promise<void> {}
