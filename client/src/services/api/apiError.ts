import type { RefusalCode, RefusalDetails } from "@yearbook/common/refusals/refusal";

export interface RefusalReply {
  status: number;
  code: string;
  message: string;
  details?: RefusalDetails;
}

/** The one error type of a call to the server. */
export class ApiError extends Error {
  constructor(
    /**
     * `lost`: a write is known not to have arrived. `unconfirmed`: the same one may have already.
     * `tooLate`: it arrived before it was discarded or edited.
     */
    readonly kind: "refusal" | "offline" | "timeout" | "lost" | "unconfirmed" | "tooLate",
    /** The request left the device but no reply came, so the server may have acted on it. */
    readonly mayHaveArrived: boolean,
    readonly refusal?: RefusalReply,
  ) {
    super(refusal?.message ?? kind);
    this.name = "ApiError";
  }
}

/** Whether the server refused; with codes, whether it refused for one of those reasons. */
export function isRefusal(
  error: unknown,
  ...codes: RefusalCode[]
): error is ApiError & { refusal: RefusalReply } {
  if (!(error instanceof ApiError) || !error.refusal) return false;
  return codes.length === 0 || codes.some((code) => code === error.refusal?.code);
}

export const isOffline = (error: unknown) => error instanceof ApiError && error.kind === "offline";

export const isUnconfirmed = (error: unknown) => error instanceof ApiError && error.mayHaveArrived;
