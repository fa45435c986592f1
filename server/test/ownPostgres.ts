import { execFile } from "node:child_process";
import { chmodSync, existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { freePorts } from "./freePorts";

// Debian keeps the server's programs off the PATH.
const DEBIAN = "/usr/lib/postgresql";
const debianVersion = existsSync(DEBIAN) ? readdirSync(DEBIAN).sort().at(-1) : undefined;

function run(program: string, args: string[], cwd: string) {
  const path = debianVersion ? join(DEBIAN, debianVersion, "bin", program) : program;
  // PostgreSQL refuses to run as root.
  const prefix = process.getuid?.() === 0 ? ["runuser", "-u", "postgres", "--"] : [];
  const [command = path, ...rest] = [...prefix, path, ...args];
  return promisify(execFile)(command, rest, { cwd });
}

/** A PostgreSQL server with stock settings, on loopback and a scratch folder. */
export async function startOwnPostgres() {
  const folder = mkdtempSync(join(tmpdir(), "yearbook-pg-"));
  chmodSync(folder, 0o777);
  const [port] = await freePorts(1);
  const options = `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1`;
  const control = (...args: string[]) => run("pg_ctl", ["-D", "data", "-w", ...args], folder);
  const start = () => control("-l", "log", "-o", options, "start");
  const stop = (mode: "fast" | "immediate" = "immediate") => control("-m", mode, "stop");
  await run("initdb", ["-A", "trust", "-U", "postgres", "-E", "UTF8", "-D", "data"], folder);
  await start();
  const server = ["-h", "127.0.0.1", "-p", String(port), "-U", "postgres"];

  return {
    start,
    /** By default, as if it had crashed. */
    stop,
    async newDatabase(name: string): Promise<string> {
      await run("createdb", [...server, name], folder);
      return `postgres://postgres@127.0.0.1:${port}/${name}`;
    },
    async close() {
      await stop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
