import { z } from "zod";
import { GENERAL_LIMITS } from "../limits/general";
import { endpoint } from "./endpoint";

export const settleRequest = endpoint({
  method: "POST",
  path: "/requests/settle",
  summary: "Whether one's write with this Idempotency-Key took effect. If not, it no longer can",
  access: "user",
  body: z.object({ key: z.string().min(1).max(GENERAL_LIMITS.idempotencyKeyLength) }),
  output: z.object({ arrived: z.boolean() }),
});
