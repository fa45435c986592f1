import { CONNECTION_LIMITS } from "@yearbook/common/limits/connections";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { takingTurns } from "../adapters/turns";

const turns = takingTurns({
  running: { each: 1, all: 4 },
  admitted: { each: CONNECTION_LIMITS.longReadsPerClass, all: Infinity },
  refusal: () => new Refusal("too_often", { minutes: 1, retryAfterSeconds: 5 }),
});

/**
 * For a read of all a class's orders. It gives way to other requests while it holds its rows, so many
 * side by side would fill the memory. Never in a transaction.
 */
export const asLongRead = <Result>(classId: string, read: () => Promise<Result>) =>
  turns(classId, (inTurn) => inTurn(read));
