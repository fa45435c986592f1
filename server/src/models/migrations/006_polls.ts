import type { Db } from "../database/database";

export async function createPolls(_db: Db): Promise<void> {}
