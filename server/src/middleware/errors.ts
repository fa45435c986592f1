import { GENERAL_LIMITS } from "@yearbook/common/limits/general";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { sizeInWords } from "@yearbook/common/rules/fileSizes";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { StoreError } from "../adapters/files/fileStore";

const DISK_FULL = /^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/;
const DATABASE_AWAY = /^(ECONNREFUSED|ECONNRESET|EPIPE|SQLITE_(BUSY|IOERR).*|57P0.|08...|53300)$/;
const CONNECTION_LOST = /connection (terminated|error)|timeout exceeded when trying to connect/i;

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (DISK_FULL.test(error.code)) return new Refusal("storage_full");
  if (error.statusCode === 413) {
    return new Refusal("too_large", { limit: sizeInWords(GENERAL_LIMITS.jsonBodyBytes) });
  }
  if (error.statusCode === 415) {
    return new Refusal("wrong_content_type", { expected: "application/json" });
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal("invalid_input", { cause: error.message });
  }
  if (
    error instanceof StoreError ||
    DATABASE_AWAY.test(error.code) ||
    CONNECTION_LOST.test(error.message)
  ) {
    return new Refusal("storage_unavailable");
  }
  return new Refusal("server_fault");
}

export function sendRefusal(reply: FastifyReply, { status, code, message, details }: Refusal) {
  if (details?.retryAfterSeconds) reply.header("retry-after", details.retryAfterSeconds);
  return reply
    .code(status)
    .removeHeader("content-disposition")
    .type("application/json; charset=utf-8")
    .send({ code, message, details });
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const refusal = asRefusal(error);
  // The route's pattern, never its URL, which may hold an invitation code.
  const where = { method: request.method, route: request.routeOptions.url, code: refusal.code };
  if (refusal.status >= 500) request.log.error({ ...where, err: error }, "request failed");
  else request.log.debug(where, "request refused");
  return sendRefusal(reply, refusal);
}
