import type { Db } from "../database/database";

export async function createQuotes(_db: Db): Promise<void> {}
