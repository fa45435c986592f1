import type { Db } from "../database/database";

export async function createProfiles(_db: Db): Promise<void> {}
