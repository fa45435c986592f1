import type { Db } from "../database/database";

export async function createMedia(_db: Db): Promise<void> {}
