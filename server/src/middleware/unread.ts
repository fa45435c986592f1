import { CONNECTION_LIMITS } from "@yearbook/common/limits/connections";
import type { FastifyReply } from "fastify";

interface Unread {
  bytes: number;
  reply: FastifyReply;
}

/** By network address, the oldest first. */
const unread = new Map<string, Set<Unread>>();
let total = 0;

function release(address: string, entry: Unread): void {
  const entries = unread.get(address);
  if (!entries?.delete(entry)) return;
  total -= entry.bytes;
  if (entries.size === 0) unread.delete(address);
}

function dropOldestOfLargest(): void {
  const holders = [...unread].map(([address, [...entries]]) => ({
    address,
    oldest: entries[0]!,
    bytes: entries.reduce((sum, { bytes }) => sum + bytes, 0),
  }));
  const { address, oldest } = holders.reduce((a, b) => (b.bytes > a.bytes ? b : a));
  release(address, oldest);
  oldest.reply.raw.destroy();
}

/**
 * Counts the memory that a reply holds until it is read. To make room, whoever leaves the most unread
 * loses a connection; refusing new replies instead would let them shut everyone else out.
 */
export function holdUntilRead(reply: FastifyReply, bytes: number): void {
  if (reply.raw.destroyed) return;
  while (unread.size > 0 && total + bytes > CONNECTION_LIMITS.unreadReplyBytes) {
    dropOldestOfLargest();
  }
  const address = reply.request.ip;
  const entry = { bytes, reply };
  unread.set(address, (unread.get(address) ?? new Set<Unread>()).add(entry));
  total += bytes;
  reply.raw.once("close", () => release(address, entry));
}
