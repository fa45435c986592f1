import { listOf } from "../schemas/basics";
import { blockSchema } from "../schemas/reports";
import { endpoint } from "./endpoint";

export const listBlocks = endpoint({
  method: "GET",
  path: "/classes/:classId/blocks",
  summary: "The people whom one has blocked in this class, by surname",
  access: "member",
  output: listOf(blockSchema),
});

export const blockMember = endpoint({
  method: "PUT",
  path: "/classes/:classId/blocks/:userId",
  summary: "Leave this person's contributions out of one's own lists and counts. They are not told",
  access: "member",
});

export const unblockMember = endpoint({
  method: "DELETE",
  path: "/classes/:classId/blocks/:userId",
  summary: "Show this person's contributions again",
  access: "member",
});
