import pLimit, { type LimitFunction } from "p-limit";

interface Bounds {
  /** For one owner, such as a person or a class. */
  each: number;
  all: number;
}

interface Rules {
  running: Bounds;
  /** Running and waiting together. */
  admitted: Bounds;
  refusal(passed: keyof Bounds): Error;
}

type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/**
 * Shares something scarce. A request counts for as long as `use` runs, or is refused. An owner's
 * requests queue among themselves first, so that another's single one does not wait for them all.
 */
export function takingTurns({ running, admitted, refusal }: Rules) {
  const sharedTurn = pLimit(running.all);
  const owners = new Map<string, { requests: number; ownTurn: LimitFunction }>();
  let requests = 0;

  return async <Result>(id: string, use: (inTurn: InTurn) => Promise<Result>): Promise<Result> => {
    const owner = owners.get(id) ?? { requests: 0, ownTurn: pLimit(running.each) };
    if (owner.requests >= admitted.each) throw refusal("each");
    if (requests >= admitted.all) throw refusal("all");
    owners.set(id, owner);
    owner.requests++;
    requests++;
    try {
      return await use((work) => owner.ownTurn(() => sharedTurn(work)));
    } finally {
      requests--;
      if (--owner.requests === 0) owners.delete(id);
    }
  };
}
