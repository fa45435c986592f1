import { Readable } from "node:stream";
import { AwsClient } from "aws4fetch";
import { StoreError, type FileStore } from "./fileStore";

export interface Bucket {
  /** The bucket's address, perhaps followed by a folder within it. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const REPLY_TIMEOUT = 60_000;

export function s3Store({ url, ...credentials }: Bucket): FileStore {
  const client = new AwsClient({ ...credentials, service: "s3", retries: 2 });
  const base = url.replace(/\/+$/, "");

  async function send(method: string, key: string, body?: Buffer): Promise<Response> {
    const address = [base, ...key.split("/").map(encodeURIComponent)].join("/");
    // Only the wait for the reply is timed: its body flows at the pace of whoever downloads it.
    const waiting = new AbortController();
    const timer = setTimeout(() => waiting.abort(new Error("no answer")), REPLY_TIMEOUT);
    const response = await client
      .fetch(address, { method, body, signal: waiting.signal, redirect: "error" })
      .catch((error: Error) => {
        throw new StoreError(((error.cause ?? error) as Error).message);
      })
      .finally(() => clearTimeout(timer));
    if (response.ok) return response;
    const code = /<Code>(\w+)</.exec(await response.text())?.[1] ?? response.statusText;
    if (method === "DELETE" && code === "NoSuchKey") return response;
    throw new StoreError(`the store answered ${response.status} ${code}`);
  }

  return {
    put: async (key, bytes) => void (await send("PUT", key, bytes)),
    open: async (key) => Readable.fromWeb((await send("GET", key)).body!),
    remove: async (key) => void (await send("DELETE", key)),
  };
}
