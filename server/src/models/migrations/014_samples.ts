import type { Db } from "../database/database";

export async function createSamples(_db: Db): Promise<void> {}
