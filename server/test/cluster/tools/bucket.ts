import { randomUUID } from "node:crypto";
import { inject } from "vitest";
import type { Bucket } from "../../../src/adapters/files/s3Store";

declare module "vitest" {
  interface ProvidedContext {
    bucket: Bucket;
  }
}

/** A folder of its own in the test run's bucket. */
export function scratchBucket(): Bucket {
  const bucket = inject("bucket");
  return { ...bucket, url: `${bucket.url}/${randomUUID()}` };
}

export const bucketSettings = (bucket = scratchBucket()) => ({
  S3_URL: bucket.url,
  S3_ACCESS_KEY_ID: bucket.accessKeyId,
  S3_SECRET_ACCESS_KEY: bucket.secretAccessKey,
});
