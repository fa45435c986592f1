import { pino, type DestinationStream, type Logger } from "pino";

export type { Logger };

const ADDRESS = /[^\s<>"'()]+@[\w.-]+\.[a-z]+(?![\w/])/gi;

/** Errors carry queries, rows and recipients in their other fields, so only these are logged. */
function describeError(error: Error & { code?: string }) {
  const stack = (error.stack ?? String(error)).replace(ADDRESS, "[address]");
  return { code: error.code, stack };
}

export const createLogger = (level: string, destination?: DestinationStream): Logger =>
  pino({ level, base: { pid: process.pid }, serializers: { err: describeError } }, destination);
