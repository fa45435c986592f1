#!/usr/bin/env node
import { version } from "../../package.json";
import { StartError } from "./config/startError";

const HELP = `Usage: yearbook-planner [COMMAND]

  serve          Serve the API and the web app (the default)
  backup FILE    Copy the database and the uploads into FILE, also while serving
  restore FILE   Bring a backup into an empty DATA_DIR, or into PostgreSQL and S3
  close-votes    If the secret is lost: end the votes that were opened under it
  help           Show this text
  version        Show the version

Settings are environment variables, such as HOST, PORT, PUBLIC_URL, DATA_DIR and SMTP_URL.
docs/running.md lists them all.`;

interface Command {
  takesFile?: true;
  run(file: string): unknown;
}

// Loaded on demand, so that help and a backup do not wait for the whole server to load.
const COMMANDS = new Map<string, Command>([
  ["serve", { run: async () => (await import("./commands/serve")).serve(import.meta.dirname) }],
  [
    "backup",
    { takesFile: true, run: async (file) => (await import("./commands/backup")).backUp(file) },
  ],
  [
    "restore",
    { takesFile: true, run: async (file) => (await import("./commands/restore")).restore(file) },
  ],
  ["close-votes", { run: async () => (await import("./commands/closeVotes")).closeVotes() }],
  ["help", { run: () => console.log(HELP) }],
  ["version", { run: () => console.log(version) }],
]);

async function run(words: string[]): Promise<unknown> {
  if (words.includes("--help") || words.includes("-h")) return console.log(HELP);
  if (words.includes("--version") || words.includes("-v")) return console.log(version);
  const [name = "serve", ...rest] = words;
  const command = COMMANDS.get(name);
  if (!command) throw new StartError(`There is no command "${name}"; see yearbook-planner help.`);
  if (rest.length !== (command.takesFile ? 1 : 0)) {
    throw new StartError(`Usage: yearbook-planner ${name}${command.takesFile ? " FILE" : ""}`);
  }
  return command.run(rest[0] ?? "");
}

run(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof StartError ? error.message : error);
  process.exit(1);
});
