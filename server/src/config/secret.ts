import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { randomToken } from "../adapters/secrets";
import { dataPath } from "./dataFolder";
import { SECRET_LENGTH } from "./settings";
import { StartError, errorCode } from "./startError";

/** Linking makes the file appear whole or not at all, and lets the first of several processes win. */
function generateSecret(file: string): void {
  const draft = `${file}.${randomToken(6)}`;
  try {
    writeFileSync(draft, randomToken(32), { mode: 0o600, flush: true });
    linkSync(draft, file);
  } catch (error) {
    if (errorCode(error) !== "EEXIST") throw error;
  } finally {
    rmSync(draft, { force: true });
  }
}

/** The secret that is generated once into the data folder. */
export function storedSecret(dataDir: string): string {
  const file = dataPath(dataDir, "secret");
  if (!existsSync(file)) generateSecret(file);
  const secret = readFileSync(file, "utf8").trim();
  if (secret.length < SECRET_LENGTH) {
    throw new StartError(`${file} is damaged; put your copy back, or delete it to get a new one.`);
  }
  return secret;
}
