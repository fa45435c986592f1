import { PassThrough } from "node:stream";
import { CONNECTION_LIMITS } from "@yearbook/common/limits/connections";
import { expect, test } from "vitest";
import { holdUntilRead } from "./unread";

function send(ip: string, share: number) {
  const raw = new PassThrough();
  holdUntilRead({ raw, request: { ip } } as any, share * CONNECTION_LIMITS.unreadReplyBytes);
  return raw;
}

test("whoever leaves the most unread loses their oldest reply, and what was read counts no more", () => {
  const replies = [send("slow", 0.25), send("greedy", 0.25), send("greedy", 0.25)];
  send("quick", 0.25).emit("close");
  replies.push(send("greedy", 0.25));
  expect(replies.map(({ destroyed }) => destroyed)).toEqual([false, false, false, false]);
  replies.push(send("new", 0.25));
  expect(replies.map(({ destroyed }) => destroyed)).toEqual([false, true, false, false, false]);
  expect(send("huge", 2).destroyed).toBe(false);
});
