import { promisify } from "node:util";
import { gzip } from "node:zlib";
import contentDisposition from "content-disposition";
import type { FastifyReply } from "fastify";
import type { Download } from "../controllers/call";

/** A shorter reply fits a connection's first flight of packets, so compressing it saves no time. */
const COMPRESS_FROM = 14_000;

const compress = promisify(gzip);

export function sendJson(reply: FastifyReply, json: string) {
  reply.type("application/json; charset=utf-8");
  const accepted = reply.request.headers["accept-encoding"];
  if (json.length < COMPRESS_FROM || !accepted?.includes("gzip")) return reply.send(json);
  return compress(json).then((bytes) => reply.header("content-encoding", "gzip").send(bytes));
}

export function sendDownload(reply: FastifyReply, download: Download, mediaType: string) {
  const type = download.inline ? "inline" : "attachment";
  reply.header("content-disposition", contentDisposition(download.fileName, { type }));
  // nginx would spool a large file and then stop reading, which looks like a client that has gone.
  reply.header("x-accel-buffering", "no");
  if (download.size !== undefined) reply.header("content-length", download.size);
  return reply.type(download.contentType ?? mediaType).send(download.body);
}
