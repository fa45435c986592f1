import type { Db } from "../database/database";

export async function createForum(_db: Db): Promise<void> {}
