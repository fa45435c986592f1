import { once } from "node:events";
import { writeFileSync } from "node:fs";
import { Agent, request } from "node:http";
import { connect } from "node:net";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import { getMe } from "@yearbook/common/endpoints/accounts";
import { expect, test } from "vitest";
import { BUILT_SERVER } from "../realServer";
import { PATIENT, scratchFolder, scratchProcess, scratchServer } from "../scratch";

test.each(["SIGTERM", "SIGINT"] as const)("%s lets a request in hand finish", async (signal) => {
  const server = await scratchServer();
  const person = await server.people.signIn();
  const slow = request(`${server.url}/me`, {
    method: "PATCH",
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${person.token}`,
      "content-type": "application/json",
      expect: "100-continue",
    },
  });
  await once(slow, "continue");

  const stopped = server.stop(signal);
  const reply = () =>
    fetch(`${server.url}/health`).then(
      ({ status }) => status,
      () => "closed",
    );
  await expect.poll(reply, PATIENT).toBe("closed");
  process.kill(server.pid, signal);
  slow.end(JSON.stringify({ firstName: "Last", surname: "Minute" }));
  const [response] = await once(slow, "response");
  expect(await json(response)).toMatchObject({ displayName: "Last Minute" });
  expect(await stopped).toBe(0);
  expect(server.output()).not.toContain("stopped before");

  person.url = (await scratchProcess(server.settings)).url;
  expect((await person.call(getMe)).displayName).toBe("Last Minute");
});

test("a connection that never asked for anything does not hold up the stop", async () => {
  const server = await scratchServer();
  await once(connect(Number(new URL(server.url).port), "127.0.0.1"), "connect");
  await fetch(`${server.url}/health`);
  expect(await server.stop()).toBe(0);
  expect(server.output()).not.toContain("stopped before");
});

test("ending npm start ends the server", async () => {
  const folder = scratchFolder();
  const scripts = { start: `node --version && node "${BUILT_SERVER}"` };
  writeFileSync(join(folder, "package.json"), JSON.stringify({ scripts }));
  const npm = ["npm", "start", "--prefix", folder, "--no-update-notifier"];
  const server = await scratchProcess({ DATA_DIR: folder }, npm);
  // This waits until the server has closed its output too.
  await server.stop();
  await expect(fetch(`${server.url}/health`)).rejects.toThrow();
});
