import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { AwsClient } from "aws4fetch";
import { s3Store, type Bucket } from "../../../src/adapters/files/s3Store";
import { freePorts } from "../../freePorts";

export const WEED = process.env.WEED_PATH ?? "weed";

const KEYS = { accessKeyId: "tests", secretAccessKey: "only-on-loopback", region: "us-east-1" };
const PORT_FLAGS = ["s3", "master", "volume", "filer"].flatMap((part) => [
  `${part}.port`,
  `${part}.port.grpc`,
]);

async function makeBucket(bucket: Bucket): Promise<void> {
  const client = new AwsClient({ ...KEYS, service: "s3", retries: 0 });
  await client.fetch(bucket.url, { method: "PUT" });
  await s3Store(bucket).put("ready", Buffer.from("ready"));
}

/** A SeaweedFS of our own on loopback, with one bucket that demands signed requests. */
export async function startSeaweed() {
  const folder = mkdtempSync(join(tmpdir(), "yearbook-weed-"));
  const credentials = [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }];
  const identities = [{ name: "tests", credentials, actions: ["Admin", "Read", "Write"] }];
  writeFileSync(join(folder, "s3.json"), JSON.stringify({ identities }));
  const ports = await freePorts(PORT_FLAGS.length);
  const flags = {
    ...Object.fromEntries(PORT_FLAGS.map((flag, index) => [flag, ports[index]])),
    dir: folder,
    ip: "127.0.0.1",
    "ip.bind": "127.0.0.1",
    "master.telemetry": false,
    "master.electionTimeout": "1s",
    "master.volumeSizeLimitMB": 512,
    "volume.max": 32,
    "volume.minFreeSpace": "100MiB",
    "filer.localSocket": join(folder, "filer.sock"),
    s3: true,
    "s3.config": join(folder, "s3.json"),
    "s3.localSocket": join(folder, "s3.sock"),
    "s3.port.iceberg": 0,
  };
  const words = Object.entries(flags).map(([flag, value]) => `-${flag}=${value}`);
  const env = { PATH: process.env.PATH, TMPDIR: folder };
  const weed = spawn(WEED, ["server", ...words], { cwd: folder, env, stdio: "ignore" });
  await once(weed, "spawn");
  const exited = once(weed, "exit");
  async function stop() {
    weed.kill("SIGKILL");
    await exited;
    rmSync(folder, { recursive: true, force: true });
  }

  const bucket = { url: `http://127.0.0.1:${ports[0]}/yearbook`, ...KEYS };
  for (let tries = 180; ; tries--) {
    try {
      await makeBucket(bucket);
      return { bucket, stop };
    } catch (cause) {
      if (tries > 0 && weed.exitCode === null) await sleep(500);
      else await stop().then(() => Promise.reject(new Error("SeaweedFS did not start", { cause })));
    }
  }
}
