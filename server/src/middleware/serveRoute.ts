import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import { breathe } from "../adapters/breathe";
import type { Download, Services } from "../controllers/call";
import { finishDeletion } from "../controllers/deletions/inSteps";
import { asLongRead } from "../controllers/longReads";
import type { Db } from "../models/database/database";
import type { Deletion } from "../models/deletions";
import type { Route } from "../routes/route";
import { assertGuarded, authenticate, authorise, type Caller, type Claim } from "./access";
import { recorded } from "./changes";
import { idempotency } from "./idempotency";
import { sendDownload, sendJson } from "./replies";
import { seenCheck } from "./seen";
import { openUpload } from "./upload";
import { preferredLanguage, validate } from "./validation";

/** Wires one route: access, then validation, then its controller, then the reply's schema. */
export function serveRoute(
  app: FastifyInstance,
  services: Services,
  route: Route,
  routes: readonly Route[],
): void {
  assertGuarded(route);
  const { endpoint } = route;
  const { database } = services;
  const controller = route.controller as (call: object) => Promise<unknown>;

  const { once, repeat } = idempotency(route, routes);
  const requireAsSeen = seenCheck(route, routes);

  // Parsing drops every field that the schema does not name, so no stored column leaks.
  const output = endpoint.output && z.compile(endpoint.output);
  const encode = (result: unknown) => (output ? JSON.stringify(output.parse(result)) : "");

  async function admit(request: FastifyRequest, claim: Claim, db: Db, writes: boolean) {
    const caller = await authorise(services, db, route, claim, writes);
    return {
      services,
      db,
      now: services.clock(),
      language: preferredLanguage(request.headers["accept-language"]),
      networkAddress: request.ip,
      unfinished: [] as Deletion[],
      ...(caller as Required<Caller>),
      ...validate(endpoint, claim),
    };
  }

  async function startUpload(request: FastifyRequest, maxBytes: number) {
    const { userId } = await authenticate(database.read, request.headers.authorization);
    return openUpload(request, userId, maxBytes);
  }

  async function runSlow(request: FastifyRequest, claim: Claim) {
    const upload = endpoint.upload && (await startUpload(request, endpoint.upload.maxBytes));
    if (upload) claim.body = upload.fields;
    const write = (work: (call: object) => Promise<unknown>) =>
      database.write(async (db) => {
        const call = await admit(request, claim, db, true);
        const act = () => recorded(route, call, () => work(call));
        return upload ? once(request, call, act) : act();
      });
    try {
      const call = await admit(request, claim, database.read, false);
      const repeated = upload && (await repeat(request, call));
      return repeated ?? (await controller({ ...call, write, file: upload?.file }));
    } finally {
      upload?.discardRest();
    }
  }

  const readLong = (call: { classId: string }) =>
    asLongRead(call.classId, async () => {
      const result = await controller(call);
      await breathe();
      const json = encode(result);
      await breathe();
      return json;
    });

  async function runWrite(request: FastifyRequest, claim: Claim) {
    const { json, unfinished } = await database.write(async (db) => {
      const call = await admit(request, claim, db, true);
      async function act() {
        await requireAsSeen(call, claim);
        return recorded(route, call, () => controller(call));
      }
      return { json: encode(await once(request, call, act)), unfinished: call.unfinished };
    });
    for (const deletion of unfinished) await finishDeletion(services, deletion);
    return json;
  }

  async function handler(request: FastifyRequest, reply: FastifyReply) {
    const { params, query, body, headers } = request;
    const claim = { authorization: headers.authorization, params, query, body } as Claim;
    let json: string;
    if (route.slow || endpoint.method === "GET") {
      await breathe();
      const call = route.slow ? undefined : await admit(request, claim, database.read, false);
      if (call && route.isLong?.(call as never)) return sendJson(reply, await readLong(call));
      const result = await (call ? controller(call) : runSlow(request, claim));
      if (endpoint.download) return sendDownload(reply, result as Download, endpoint.download);
      json = encode(result);
    } else {
      json = await runWrite(request, claim);
    }
    if (!json) return reply.code(204).send();
    return sendJson(reply.code(endpoint.creates ? 201 : 200), json);
  }

  // HEAD would run a download's controller, and so use up a single-use link.
  app.route({
    method: endpoint.method,
    url: endpoint.path,
    exposeHeadRoute: !endpoint.download,
    handler,
  });
}
