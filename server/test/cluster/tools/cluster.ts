import { fork } from "node:child_process";
import { once } from "node:events";
import { request as forward } from "node:http";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import type { FastifyReply, FastifyRequest } from "fastify";
import { startStandIn, type StandIn } from "../../../src/standIn/standIn";
import { scratchBucket } from "./bucket";
import { link } from "./link";

type Options = NonNullable<Parameters<typeof startStandIn>[0]>;

const PROCESSES = 3;

async function startWorker({ services }: StandIn, place: object) {
  const child = fork(join(import.meta.dirname, "dist/worker.js"), {
    execArgv: [],
    serialization: "advanced",
  });
  const exited = once(child, "exit");
  await once(child, "message");
  const call = link(child, {
    mail: (mail) => services.mailer.send(mail),
    push: (push) => services.pusher.send(push),
    put: (key, bytes) => services.files.put(key, bytes),
    open: async (key) => void (await services.files.open(key)).destroy(),
    remove: (key) => services.files.remove(key),
  });
  const { settings, secret, demoAccounts } = services;
  const { platforms } = services.pusher;
  const url: string = await call("start", { ...place, settings, secret, demoAccounts, platforms });
  return { url, call, stop: () => (child.kill("SIGKILL"), exited) };
}

function relay(url: string, { raw, method, headers }: FastifyRequest, reply: FastifyReply) {
  let answered = false;
  const onward = forward(url, { path: raw.url, method, headers }, (response) => {
    answered = true;
    // The rest of a refused upload would block the next request on this connection.
    response.once("end", () => raw.unpipe(onward).resume());
    void reply.code(response.statusCode!).headers(response.headers).send(response);
  });
  // A worker may refuse a request and hang up before all of it was sent.
  onward.on("error", () => answered || raw.destroy());
  raw.on("error", () => onward.destroy());
  // JSON goes in one write, as clients send it: a second write after the hang-up would lose the refusal.
  if (headers["content-type"] !== "application/json") raw.pipe(onward);
  else
    buffer(raw).then(
      (body) => onward.end(body),
      () => {},
    );
}

/**
 * A stand-in that answers nothing itself: it hands each request to the next of three processes,
 * which share its PostgreSQL, its clock and an S3 bucket. Runs of the jobs go round in the same way.
 */
export async function startCluster(databaseUrl: string, options: Options): Promise<StandIn> {
  let turn = 0;
  const front = await startStandIn({
    ...options,
    intercept: (request, reply) => relay(workers[turn++ % PROCESSES]!.url, request, reply),
  });
  const place = { databaseUrl, bucket: scratchBucket() };
  const workers = await Promise.all(
    Array.from({ length: PROCESSES }, () => startWorker(front, place)),
  );
  const callAll = async (name: string, ...args: unknown[]) =>
    void (await Promise.all(workers.map(({ call }) => call(name, ...args))));

  return {
    ...front,
    async setClock(instant) {
      const offset = Date.parse(instant) - Date.now();
      await Promise.all([front.setClock(instant), callAll("setClockOffset", offset)]);
    },
    runJobs: async () => void (await workers[turn++ % PROCESSES]!.call("runJobs")),
    async close() {
      await Promise.all(workers.map(({ stop }) => stop()));
      await front.close();
    },
  };
}
