import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test";
import { getMe } from "@yearbook/common/endpoints/accounts";
import type { Caller } from "../../server/src/standIn/caller";
import type { People } from "../../server/src/standIn/people";
import { startRealServer, type RealServer } from "../../server/test/realServer";

interface Fixtures {
  people: People;
  /** A browser of this person's own, signed in; with null, a signed-out one. */
  open: (person: Caller | null, path?: string, options?: BrowserContextOptions) => Promise<Page>;
}

export async function savedSession(person: Caller) {
  const saved = { token: person.token, user: await person.call(getMe) };
  const localStorage = Object.entries(saved).map(([name, value]) => ({
    name: `yearbook.${name}`,
    value: JSON.stringify(value),
  }));
  return { cookies: [], origins: [{ origin: person.url, localStorage }] };
}

function watch(context: BrowserContext, origin: string, problems: string[]) {
  context.on("weberror", (event) => problems.push(`Page error: ${event.error().stack}`));
  context.on("console", (message) => {
    if (/Content Security Policy/i.test(message.text())) problems.push(message.text());
  });
  context.on("request", (request) => {
    const url = new URL(request.url());
    if (url.protocol !== "data:" && url.origin !== origin) problems.push(`Foreign request: ${url}`);
  });
}

export const test = base.extend<Fixtures, { server: RealServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern
    async ({}, use) => {
      const server = await startRealServer();
      await use(server);
      await server.close();
    },
    { scope: "worker" },
  ],

  people: ({ server }, use) => use(server.people),

  async open({ browser, server }, use) {
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];
    await use(async (person, path = "/", options = {}) => {
      // A person may belong to another server, such as a stand-in that the test has started.
      const baseURL = options.baseURL ?? person?.url ?? server.url;
      const storageState = person ? await savedSession(person) : undefined;
      const context = await browser.newContext({
        baseURL,
        storageState,
        // It would fetch the whole app into each context, and get past `page.route`.
        serviceWorkers: "block",
        ...options,
      });
      contexts.push(context);
      watch(context, baseURL, problems);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(problems).toEqual([]);
  },
});

export { expect };
export { OPERATOR } from "../../server/test/realServer";
export * from "./pages";
