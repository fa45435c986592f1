import { promisify } from "node:util";
import { gzip } from "node:zlib";
import contentDisposition from "content-disposition";
import type { FastifyReply } from "fastify";
import Negotiator from "negotiator";
import type { Download } from "../controllers/call";
import { holdUntilRead } from "./unread";

/** A shorter reply fits a connection's first flight of packets, so compressing it saves no time. */
const COMPRESS_FROM = 14_000;

/** What a stored file's stream reads ahead. */
const STREAM_BYTES = 1024 * 1024;

const compress = promisify(gzip);

export function sendJson(reply: FastifyReply, json: string) {
  reply.type("application/json; charset=utf-8");
  if (json.length < COMPRESS_FROM) return reply.send(json);
  const bytes = Buffer.from(json);
  holdUntilRead(reply, bytes.length);
  if (!new Negotiator(reply.request).encoding(["gzip"])) return reply.send(bytes);
  return compress(bytes).then((packed) => reply.header("content-encoding", "gzip").send(packed));
}

export function sendDownload(reply: FastifyReply, download: Download, mediaType: string) {
  const type = download.inline ? "inline" : "attachment";
  reply.header("content-disposition", contentDisposition(download.fileName, { type }));
  // nginx would spool a large file and then stop reading, which looks like a client that has gone.
  reply.header("x-accel-buffering", "no");
  if (download.size !== undefined) reply.header("content-length", download.size);
  const { body, heldBytes = Math.min(download.size ?? 0, STREAM_BYTES) } = download;
  holdUntilRead(reply, Buffer.isBuffer(body) ? body.length : heldBytes);
  return reply.type(download.contentType ?? mediaType).send(body);
}
