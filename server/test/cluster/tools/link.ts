import type { ChildProcess } from "node:child_process";

type Handlers = Record<string, (...args: any[]) => unknown>;

/** Lets a parent and its child call each other's handlers. Errors keep their message and code. */
export function link(peer: ChildProcess | NodeJS.Process, handlers: Handlers) {
  const waiting = new Map<number, (reply: any) => void>();
  let lastId = 0;
  peer.on("message", async ({ id, name, args, ...reply }: any) => {
    if (!name) return waiting.get(id)!(reply);
    try {
      peer.send!({ id, result: await handlers[name]!(...args) });
    } catch (error: any) {
      peer.send!({ id, error: { message: error.message, code: error.code } });
    }
  });
  return async (name: string, ...args: unknown[]): Promise<any> => {
    const id = ++lastId;
    const { result, error } = await new Promise<any>((resolve) => {
      waiting.set(id, resolve);
      peer.send!({ id, name, args });
    });
    waiting.delete(id);
    if (error) throw Object.assign(new Error(error.message), error);
    return result;
  };
}
