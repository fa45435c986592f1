import type { Db } from "../database/database";

export async function createClothing(_db: Db): Promise<void> {}
