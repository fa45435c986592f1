import { destination, pino, type DestinationStream, type Logger } from "pino";

export type { Logger };

const ADDRESS = /[^\s<>"'()]+@[\w.-]+\.[a-z]+(?![\w/])/gi;

/** Errors carry queries, rows and recipients in their other fields, so only these are logged. */
function describeError(error: Error & { code?: string }) {
  const stack = (error.stack ?? String(error)).replace(ADDRESS, "[address]");
  return { code: error.code, stack };
}

/** A log that cannot be written, as on a full disk, drops lines rather than end the process. */
const standardOutput = () => destination({ sync: true, maxLength: 2 ** 20 }).on("error", () => {});

export const createLogger = (level: string, to: DestinationStream = standardOutput()): Logger =>
  pino({ level, base: { pid: process.pid }, serializers: { err: describeError } }, to);
