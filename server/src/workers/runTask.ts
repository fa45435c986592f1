import { deserialize, serialize } from "node:v8";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { TASKS, type TaskName } from "./tasks";

export interface TaskOutcome {
  result?: unknown;
  refusal?: Pick<Refusal, "code" | "details">;
}

async function outcomeOf([name, args]: [TaskName, unknown[]]): Promise<TaskOutcome> {
  const task = (await TASKS[name]()) as (...args: unknown[]) => unknown;
  try {
    return { result: await task(...args) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: { code: error.code, details: error.details } };
  }
}

/** Runs in a worker thread. Unlike a plain message, `serialize` keeps a Buffer a Buffer. */
export default async (message: Uint8Array) => serialize(await outcomeOf(deserialize(message)));
