import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { chmodSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import { freePorts } from "./freePorts";
import { scratchFolder } from "./scratch";

// Debian keeps it off an ordinary user's PATH.
const PROGRAM = ["pgbouncer", "/usr/sbin/pgbouncer"].find(
  (path) => spawnSync(path, ["--version"]).status === 0,
);
export const hasPgBouncer = PROGRAM !== undefined;

/** PgBouncer in transaction mode, for one test. Gives the URL of the same database through it. */
export async function behindPgBouncer(databaseUrl: string): Promise<string> {
  const url = new URL(databaseUrl);
  const [port] = await freePorts(1);
  const folder = scratchFolder();
  chmodSync(folder, 0o755);
  const file = join(folder, "pgbouncer.ini");
  const settings = [
    "[databases]",
    `* = host=${url.hostname} port=${url.port} user=${url.username}`,
    "[pgbouncer]",
    "listen_addr = 127.0.0.1",
    `listen_port = ${port}`,
    "unix_socket_dir =",
    "auth_type = any",
    "pool_mode = transaction",
    // Fewer than the server opens, so that its connections have to share them.
    "default_pool_size = 3",
  ];
  writeFileSync(file, settings.join("\n"));
  // It refuses to run as root.
  const asUser = process.getuid?.() === 0 ? ["--user", "postgres"] : [];
  const child = spawn(PROGRAM!, [...asUser, file], { stdio: ["ignore", "ignore", "pipe"] });
  const closed = once(child, "close");
  onTestFinished(async () => {
    child.kill("SIGKILL");
    await closed;
  });
  await new Promise((resolve, reject) => {
    let log = "";
    child.stderr.on("data", (chunk) => (log += chunk).includes("process up") && resolve(log));
    closed.then(() => reject(new Error(log)), reject);
  });
  url.port = String(port);
  return url.href;
}
