import { z } from "zod";
import { classChoice } from "../schemas/basics";
import {
  broadcastInputSchema,
  broadcastReachSchema,
  broadcastSchema,
  pushPlatformSchema,
  pushTokenSchema,
} from "../schemas/broadcasts";
import { pageOf, pageQuerySchema } from "../schemas/paging";
import { endpoint } from "./endpoint";

export const sendBroadcast = endpoint({
  method: "POST",
  path: "/broadcasts",
  summary: "Mail every member, and push to those with a token",
  access: "organiser",
  body: broadcastInputSchema.extend(classChoice),
  output: broadcastSchema,
  creates: true,
});

export const listBroadcasts = endpoint({
  method: "GET",
  path: "/classes/:classId/broadcasts",
  summary: "A page of the broadcasts sent, the newest first",
  access: "member",
  query: pageQuerySchema,
  output: pageOf(broadcastSchema),
});

export const getBroadcastReach = endpoint({
  method: "GET",
  path: "/classes/:classId/broadcasts/reach",
  summary: "How many people a broadcast would reach, and how many more may be sent today",
  access: "organiser",
  output: broadcastReachSchema,
});

export const getBroadcast = endpoint({
  method: "GET",
  path: "/broadcasts/:id",
  summary: "A broadcast",
  access: "member",
  output: broadcastSchema,
});

export const deleteBroadcast = endpoint({
  method: "DELETE",
  path: "/broadcasts/:id",
  summary:
    "Take a broadcast off the list, and stop the mails that still wait. It still counts for its day",
  access: "organiser",
});

export const getPushSupport = endpoint({
  method: "GET",
  path: "/push",
  summary: "The platforms that this server can push to",
  access: "user",
  output: z.object({ platforms: z.array(pushPlatformSchema) }),
});

export const registerPushToken = endpoint({
  method: "POST",
  path: "/me/push-token",
  summary: "Push to this device until it signs out",
  access: "user",
  body: pushTokenSchema,
});
