import { availableParallelism } from "node:os";
import { MEDIA_LIMITS } from "@yearbook/common/limits/media";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { takingTurns } from "../adapters/turns";

// Leaves a core, and half of Node's four worker threads, to every other request.
const AT_ONCE = availableParallelism() > 2 ? 2 : 1;
const retryAfterSeconds = 10;
const limit = MEDIA_LIMITS.uploadsAtOncePerPerson;

/** By person. */
export const inUploadQueue = takingTurns({
  running: { each: AT_ONCE, all: AT_ONCE },
  admitted: { each: limit, all: MEDIA_LIMITS.uploadsAtOncePerProcess },
  refusal: (passed) =>
    passed === "each"
      ? new Refusal("too_many_uploads", { limit, retryAfterSeconds })
      : new Refusal("uploads_busy", { retryAfterSeconds }),
});
