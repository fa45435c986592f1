import type { Db } from "../database/database";

export async function createExports(_db: Db): Promise<void> {}
