import { z } from "zod";
import { googleAccess } from "./googleAccess";
import { GATEWAY_TIMEOUT, type Gateway } from "./pusher";
import type { FcmSettings } from "./settings";

const detailSchema = z.object({
  errorCode: z.string().optional(),
  fieldViolations: z.array(z.object({ field: z.string() })).default([]),
});

const failureSchema = z.object({
  error: z.object({
    status: z.string(),
    message: z.string(),
    details: z.array(detailSchema).default([]),
  }),
});

/** A proxy in front of FCM answers in HTML, which tells no more than its status. */
async function readFailure(response: Response) {
  const error = failureSchema.safeParse(await response.json().catch(() => null)).data?.error;
  const details = error?.details ?? [];
  const fields = details.flatMap((detail) => detail.fieldViolations.map(({ field }) => field));
  return {
    code: details.find((detail) => detail.errorCode)?.errorCode ?? error?.status ?? "",
    blamesToken:
      fields.includes("message.token") || /registration token/i.test(error?.message ?? ""),
  };
}

export function fcmGateway({ FCM_CREDENTIALS_FILE: account, FCM_URL }: FcmSettings): Gateway {
  const url = new URL(`/v1/projects/${account.project_id}/messages:send`, FCM_URL);
  const access = googleAccess(account);
  let pausedUntil = 0;

  return {
    async send({ token, title, body, path }) {
      if (Date.now() < pausedUntil) throw new Error("FCM: asked for a pause");
      const message = { token, notification: { title, body }, data: { path } };
      const response = await fetch(url, {
        method: "POST",
        headers: {
          authorization: `Bearer ${await access.token()}`,
          "content-type": "application/json",
        },
        body: JSON.stringify({ message }),
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT),
      });
      if (response.ok) {
        await response.body?.cancel();
        return "sent";
      }
      const { code, blamesToken } = await readFailure(response);
      if (code === "UNREGISTERED") return "dead";
      if (code === "INVALID_ARGUMENT") return blamesToken ? "dead" : "undeliverable";
      if (response.status === 401) access.forget();
      const pauseSeconds = Number(response.headers.get("retry-after"));
      if (pauseSeconds) pausedUntil = Date.now() + pauseSeconds * 1000;
      throw new Error(`FCM: ${response.status} ${code}`);
    },
    async close() {},
  };
}
