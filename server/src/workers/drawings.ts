import { PRINT_LIMITS } from "@yearbook/common/limits/prints";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { HOUR } from "@yearbook/common/rules/durations";
import { sumOf } from "@yearbook/common/rules/arrays";
import type { Drawing } from "@yearbook/common/schemas/prints";
import { LRUCache } from "lru-cache";
import { takingTurns } from "../adapters/turns";
import type { Plan } from "../views/prints";
import { withWorker, type RunTask } from "./pool";

const CACHE_BYTES = 24 * 2 ** 20;
const BYTES_PER_NUMBER = 16;

const drawings = new LRUCache<string, Drawing>({
  maxSize: CACHE_BYTES,
  ttl: HOUR,
  sizeCalculation: ({ artwork, names }) =>
    1000 +
    sumOf([...names, ...(artwork?.shapes ?? [])], ({ length }) => length) +
    (artwork?.places.length ?? 0) * BYTES_PER_NUMBER,
});

/** Those that are being drawn for a screen, so that a whole class waits for the same one. */
const underWay = new Map<string, Promise<Drawing>>();

// A class's previews wait here, where there is more room than in the queue for its exports.
const turns = takingTurns({
  running: { each: 1, all: 4 },
  admitted: {
    each: PRINT_LIMITS.drawingsAtOncePerClass,
    all: PRINT_LIMITS.drawingsAtOncePerProcess,
  },
  refusal: () => new Refusal("files_busy", { retryAfterSeconds: 5 }),
});

/** For a caller that holds a worker. */
export async function drawWith(run: RunTask, { recipe, lack, drawingKey }: Plan): Promise<Drawing> {
  if (!recipe) return { artwork: null, names: [], problem: lack };
  const drawing = drawings.get(drawingKey) ?? (await run("draw", recipe));
  drawings.set(drawingKey, drawing);
  return drawing;
}

/** For a caller that holds neither a worker nor a transaction. */
export async function drawFor(classId: string, plan: Plan): Promise<Drawing> {
  const { recipe, lack, drawingKey } = plan;
  if (!recipe) return { artwork: null, names: [], problem: lack };
  const known = drawings.get(drawingKey) ?? underWay.get(drawingKey);
  if (known) return known;
  const drawing = turns(classId, (inTurn) =>
    inTurn(() => withWorker(classId, (run) => drawWith(run, plan))),
  );
  underWay.set(drawingKey, drawing);
  return drawing.finally(() => underWay.delete(drawingKey));
}
