import * as api from "@yearbook/common/endpoints/accounts";
import { DAY, MINUTE } from "@yearbook/common/rules/durations";
import fc from "fast-check";
import { beforeEach, expect, test } from "vitest";
import { readSettings } from "../../src/config/settings";
import { startWorld } from "../world";

let issued = 100_000;
const world = await startWorld({
  settings: readSettings({ TRUST_PROXY: "loopback" }),
  newSignInCode: () => String(++issued),
});
const visitor = world.people.stranger();
const email = "lena@example.org";
const [HOME, MOBILE, PRANKSTER] = [1, 2, 3];
beforeEach(() => world.advance(DAY));

const from = (network: number, body) => ({
  body: { email, ...body },
  headers: { "x-forwarded-for": `198.51.100.${network}` },
});

/** Asks for a code, and returns what the newest mail holds. */
async function ask(network: number) {
  await visitor.send(api.requestCode, from(network, {}));
  await world.runJobs();
  const link = new URLSearchParams(/#(\S+)/.exec(world.mails.at(-1)!.text)![1]);
  return { code: link.get("code"), linkKey: link.get("key") };
}

const verify = async (network: number, body) =>
  (await (await visitor.send(api.verifyCode, from(network, body))).json()).code ?? "signed in";

async function prank(network: number) {
  for (let round = 0; round < 6; round++) {
    await ask(network);
    for (let guess = 0; guess < 5; guess++) await verify(network, { code: "999999" });
  }
}

test("a slow mail's code works, from another network too, and using one ends them all", async () => {
  const [first, second] = [await ask(HOME), await ask(MOBILE)];
  expect(await verify(MOBILE, { code: first.code })).toBe("signed in");
  expect(await verify(MOBILE, { code: second.code })).toBe("wrong_code");
  expect(await verify(MOBILE, second)).toBe("wrong_code");
});

test("after a prank, the owner's fresh code works, even after a slip", async () => {
  await prank(PRANKSTER);
  const { code } = await ask(HOME);
  expect(await verify(HOME, { code: "999999" })).toBe("wrong_code");
  expect(await verify(HOME, { code })).toBe("signed in");
});

test("a prank does not end the code that the owner is waiting for", async () => {
  const { code } = await ask(HOME);
  await prank(PRANKSTER);
  expect(await verify(HOME, { code })).toBe("signed in");
});

test("after pranks from many networks, the link works from any of them, once", async () => {
  for (let network = 10; network < 16; network++) await prank(network);
  const link = await ask(10);
  expect(await verify(HOME, { code: link.code })).toBe("too_many_guesses");
  expect(await verify(10, { ...link, linkKey: "guessed" })).toBe("wrong_code");
  expect(await verify(10, link)).toBe("signed in");
  expect(await verify(10, link)).toBe("wrong_code");

  await world.advance(DAY);
  expect(await verify(10, { code: (await ask(10)).code })).toBe("signed in");
});

test("a made-up key does not let a code be tried for free", async () => {
  const { code } = await ask(HOME);
  expect(await verify(HOME, { code, linkKey: "guessed" })).toBe("wrong_code");
});

test("a link ends with its code's ten minutes", async () => {
  const link = await ask(HOME);
  await world.advance(10 * MINUTE);
  expect(await verify(HOME, link)).toBe("wrong_code");
});

test("whatever a guesser does, at most 30 codes a day are held against a guess", async () => {
  const step = fc.tuple(fc.integer({ min: 1, max: 6 }), fc.boolean());
  const steps = fc.array(step, { minLength: 40, maxLength: 60 });
  await fc.assert(
    fc.asyncProperty(steps, async (moves) => {
      await world.advance(DAY);
      for (const [network, asks] of moves) {
        await (asks ? ask(network) : verify(network, { code: "999999" }));
      }
      const live = (await world.dump()).mailedCodes.filter((row) => row.expiresAt > world.now());
      const held = live.reduce((sum, row) => sum + row.wrongTries + row.wrongTriesElsewhere, 0);
      expect(held).toBeGreaterThan(0);
      expect(held).toBeLessThanOrEqual(30);
    }),
    { numRuns: 5 },
  );
});
