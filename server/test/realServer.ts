import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { People } from "../src/standIn/people";
import { startSmtpSink } from "./smtpSink";

export const BUILT_SERVER = join(import.meta.dirname, "../../dist/server/main.js");
export const OPERATOR = "operator@example.org";

type Environment = Record<string, string>;

/** Runs the built command to its end, with only these settings. */
export function runCommand(words: string[], settings: Environment = {}) {
  const env = { PATH: process.env.PATH, PORT: "0", ...settings };
  return new Promise<{ status: unknown; stdout: string; stderr: string }>((resolve) => {
    execFile(
      process.execPath,
      [BUILT_SERVER, ...words],
      { env, timeout: 90_000 },
      (error, stdout, stderr) => resolve({ status: error ? error.code : 0, stdout, stderr }),
    );
  });
}

/** Starts the built server with only these settings. Rejects with its output if it does not come up. */
export async function spawnServer(
  settings: Environment,
  command = [process.execPath, BUILT_SERVER],
) {
  const env = { PATH: process.env.PATH, PORT: "0", ...settings };
  const child = spawn(command[0]!, command.slice(1), { env, stdio: ["ignore", "pipe", "pipe"] });
  const closed = once(child, "close");
  let output = "";
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on("data", (chunk) => {
        output += chunk;
        const announced = /is running at (\S+)/.exec(chunk)?.[1];
        if (announced) resolve(announced);
      });
    }
    closed.then(() => reject(new Error(output.trim())), reject);
  });
  return {
    url,
    pid: child.pid!,
    output: () => output,
    async stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      return (await closed)[0] as number | null;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;

/** The built server on a scratch folder, sending its mail to an SMTP server on loopback. */
export async function startRealServer(settings: Environment = {}, command?: string[]) {
  const smtp = await startSmtpSink();
  const dataDir = mkdtempSync(join(tmpdir(), "yearbook-"));
  const defaults = { DATA_DIR: dataDir, SMTP_URL: smtp.url, OPERATOR_EMAILS: OPERATOR };
  const server = await spawnServer({ ...defaults, ...settings }, command);
  return {
    ...server,
    settings: { ...defaults, ...settings },
    smtp,
    dataDir,
    people: new People(server.url, smtp.codeFor),
    async close() {
      await server.stop();
      await smtp.close();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

export type RealServer = Awaited<ReturnType<typeof startRealServer>>;
