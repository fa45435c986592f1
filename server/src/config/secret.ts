import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { randomToken } from "../adapters/secrets";
import type { Settings } from "./settings";

/** The given secret, or the one that is generated once into the data folder. */
export function loadSecret({ secret, dataDir }: Settings): string {
  if (secret) return secret;
  const file = join(dataDir, "secret");
  if (!existsSync(file)) {
    writeFileSync(file, randomToken(32), { mode: 0o600, flag: "wx", flush: true });
  }
  return readFileSync(file, "utf8").trim();
}
