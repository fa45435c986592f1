import type { Db } from "../database/database";

export async function createIdeas(_db: Db): Promise<void> {}
