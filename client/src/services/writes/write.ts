import type { Endpoint } from "@yearbook/common/endpoints/endpoint";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { ApiError, type RefusalReply } from "../api/apiError";
import type { AnyArgs } from "../api/callArgs";
import type { PickedFile } from "../files/pickFiles";

export type Route = Pick<Endpoint, "method" | "path">;

/** Something that a person has asked the server to do, from the tap until its outcome is known. */
export interface Write extends Route, Pick<Endpoint, "secret"> {
  id: string;
  /** The idempotency key. It changes only once the server is known to have ignored the old one. */
  key: string;
  userId: string;
  classId?: string;
  args: AnyArgs;
  /** Names it in a notice. */
  about?: string;
  /** It may be sent late, and again, without a question. */
  isQueued?: boolean;
  file?: Omit<PickedFile, "file">;
  /** Names the form that needs the file's `savedId`. The write is kept until that has taken it. */
  form?: string;
  /** Rises with each write, which the clock may not. */
  turn: number;
  createdAt: string;
  /**
   * `unconfirmed`: no reply came, and the server is being asked whether it arrived. `recalled`: the
   * same for one that was discarded or edited. `saved` lasts until its list shows it.
   */
  status: "waiting" | "sending" | "unconfirmed" | "recalled" | "saved" | "failed";
  /** When this key last left the device. */
  sentAt?: number;
  savedAt?: number;
  /** The id in the reply. */
  savedId?: string;
  /** What a recalled write is to send instead. */
  replacement?: AnyArgs;
  failure?: { kind: ApiError["kind"]; refusal?: RefusalReply };
}

export type Upload = Write & Required<Pick<Write, "file">>;

export const isUnderWay = ({ status }: Write) => status !== "saved" && status !== "failed";

export const isTo = (route: Route) => (write: Write) =>
  write.method === route.method && write.path === route.path;

/** It is sure not to have reached the server, so it can be changed or dropped on the spot. */
export const isOnlyHere = ({ status, sentAt }: Write) =>
  status === "failed" || (status === "waiting" && sentAt === undefined);

export function failureOf(error: unknown): Write["failure"] {
  if (error instanceof ApiError) return { kind: error.kind, refusal: error.refusal };
  if (!(error instanceof Refusal)) return { kind: "lost" };
  const { status, code, message, details } = error;
  return { kind: "refusal", refusal: { status, code, message, details } };
}

export const errorOf = ({ failure }: Write) =>
  failure && new ApiError(failure.kind, false, failure.refusal);

/** Bad input, something gone, too large, the wrong type. */
const FINAL_STATUSES = [400, 404, 413, 415];

/** False where it would fail again, as over what has changed since, or double what arrived. */
export function canRetry({ failure }: Write) {
  if (!failure?.refusal) return failure?.kind !== "tooLate";
  const { status, code } = failure.refusal;
  return !FINAL_STATUSES.includes(status) && !code.includes("changed");
}
