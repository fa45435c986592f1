import { fork } from "node:child_process";
import { once } from "node:events";
import pLimit from "p-limit";
import type { Encoding, Purpose, Sizes } from "./encoders";

// Turning a photo upright, or reading a progressive one, takes all its pixels into memory.
const oneAtATime = pLimit(1);

/** In a process of its own, because the C library keeps much of a large photo's memory for good. */
export const encodeApart = <For extends Purpose>(encoding: Encoding<For>) =>
  oneAtATime(async () => {
    const script = new URL("./photoProcess.js", import.meta.url);
    const child = fork(script, { execArgv: [], serialization: "advanced" });
    let reply: { sizes: Sizes<For> | null } | undefined;
    // Its first message says that it listens.
    child.once("message", () => {
      child.once("message", (message) => {
        reply = message as typeof reply;
        child.kill();
      });
      child.send(encoding);
    });
    const [code, signal] = await once(child, "exit");
    if (!reply) throw new Error(`A photo's process ended with ${signal ?? code}`);
    return reply.sizes;
  });
