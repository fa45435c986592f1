import { getMe } from "@yearbook/common/endpoints/accounts";
import { fillPath, type Endpoint, type OutputOf } from "@yearbook/common/endpoints/endpoint";
import { getHealth } from "@yearbook/common/endpoints/service";
import axios from "axios";
import { currentLanguage } from "../../translations/i18n";
import { ApiError, isRefusal, type RefusalReply } from "./apiError";
import { withClass, type AnyArgs, type CallArgs } from "./callArgs";
import { connectionStore, noteReachability } from "./connection";
import { queryClient } from "../storage/queryClient";
import { receivedFile, refusalBody, type ReceivedFile } from "../files/receivedFile";
import { noteServerTime } from "./serverClock";
import { SERVER_URL } from "./serverUrl";
import { currentClass, endSession, tokenStore, wasSignedOutStore } from "../account/session";

const TIMEOUT_MS = 15_000;
const PROBE_TIMEOUT_MS = 5000;
const FILE_TIMEOUT_MS = 10 * 60_000;

// There are no cookies, and a browser makes each request wait while axios looks for one.
export const http = axios.create({
  baseURL: SERVER_URL,
  validateStatus: null,
  withXSRFToken: false,
});

export interface CallOptions {
  idempotencyKey?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
  /** The share of the request that has been sent, from 0 to 1. */
  onProgress?: (share: number) => void;
}

/** Also for uploads, downloads and images, which do not go through `call`. */
export function requestHeaders(): Record<string, string> {
  const token = tokenStore.get();
  return {
    "Accept-Language": currentLanguage(),
    ...(token && { Authorization: `Bearer ${token}` }),
  };
}

function failIfDisconnected() {
  if (connectionStore.get() === "disconnected") throw new ApiError("offline", false);
}

/** The error for a reply of 400 or more. One that is not ours comes from a proxy in between. */
function errorFromReply(status: number, body: unknown): ApiError {
  const { code, message, details } = (body ?? {}) as Partial<RefusalReply>;
  if (!code || !message) return new ApiError("offline", true);
  return new ApiError("refusal", false, { status, code, message, details });
}

function errorFromFailure(failure: unknown): unknown {
  if (!axios.isAxiosError(failure) || axios.isCancel(failure)) return failure;
  return new ApiError(failure.code === "ETIMEDOUT" ? "timeout" : "offline", true);
}

/** `call` without the types, for requests that were checked when they were queued. */
export async function send(
  { method, path }: Pick<Endpoint, "method" | "path">,
  { params, query, body }: AnyArgs,
  options: CallOptions & { asFile?: true } = {},
): Promise<unknown> {
  const { idempotencyKey, signal, timeoutMs = TIMEOUT_MS, asFile, onProgress } = options;
  failIfDisconnected();
  const token = tokenStore.get();
  const contentType = body instanceof FormData ? "multipart/form-data" : "application/json";
  try {
    const reply = await http.request<unknown>({
      method,
      url: fillPath(path, params),
      params: query,
      data: body,
      signal,
      timeout: timeoutMs,
      responseType: asFile && "arraybuffer",
      onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
      transitional: { clarifyTimeoutError: true },
      headers: {
        ...requestHeaders(),
        "Idempotency-Key": idempotencyKey,
        // Without a body axios would still name a form as the content type.
        "Content-Type": body ? contentType : false,
      },
    });
    const serverTime: unknown = reply.headers["server-time"];
    if (typeof serverTime === "string") noteServerTime(serverTime);
    if (reply.status >= 400) throw errorFromReply(reply.status, refusalBody(reply));
    noteReachability(true);
    if (asFile) return receivedFile(reply);
    return reply.status === 204 ? undefined : reply.data;
  } catch (failure) {
    const error = errorFromFailure(failure);
    if (error instanceof ApiError && error.kind !== "timeout") {
      noteReachability(error.kind === "refusal");
    }
    if (isRefusal(error, "not_signed_in") && token && token === tokenStore.get()) {
      wasSignedOutStore.set(true);
      void endSession();
    }
    if (isRefusal(error, "not_a_member", "organisers_only"))
      void queryClient.invalidateQueries({ queryKey: [getMe.path] });
    throw error;
  }
}

/** Calls the server. Rejects with an `ApiError`, and at once when the device is offline. */
export function call<E extends Endpoint>(endpoint: E, args: CallArgs<E> & CallOptions) {
  const filled = withClass(endpoint, args as AnyArgs, currentClass()?.id);
  return send(endpoint, filled, args) as Promise<OutputOf<E>>;
}

/** Asks the server even where the device reports no network: iOS can miss the network's return. */
export async function probeServer() {
  const reply = await http.get(getHealth.path, { timeout: PROBE_TIMEOUT_MS }).catch(() => null);
  if (reply?.status === 200) connectionStore.set("online");
}

/** Rejects with "offline" unless the server is, or has just become, within reach. */
export async function requireConnection() {
  if (connectionStore.get() === "unreachable") await probeServer();
  if (connectionStore.get() !== "online") throw new ApiError("offline", false);
}

/** `call` for an endpoint that replies with a file. */
export function callForFile<E extends Endpoint>(endpoint: E, args: CallArgs<E>) {
  const filled = withClass(endpoint, args as AnyArgs, currentClass()?.id);
  const options = { asFile: true, timeoutMs: FILE_TIMEOUT_MS } as const;
  return send(endpoint, filled, options) as Promise<ReceivedFile>;
}
