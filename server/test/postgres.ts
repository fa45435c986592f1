import { randomUUID } from "node:crypto";
import pg from "pg";

async function run(statement: string) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement);
  await client.end();
}

/** An empty schema of its own on the test server, as a DATABASE_URL. */
export async function scratchPostgres() {
  if (!process.env.TEST_DATABASE_URL) throw new Error("Set TEST_DATABASE_URL");
  const schema = `test_${randomUUID().replaceAll("-", "")}`;
  await run(`create schema ${schema}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.searchParams.set("options", `-c search_path=${schema}`);
  return { url: url.href, drop: () => run(`drop schema ${schema} cascade`) };
}
