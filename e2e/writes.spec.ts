import type { Page, Request, Route } from "@playwright/test";
import { PATH_PARAM } from "@yearbook/common/endpoints/endpoint";
import { settleRequest } from "@yearbook/common/endpoints/requests";
import fc from "fast-check";
import { expect, expectAccessible, shot, shown, tap, test } from "./support/fixtures";
import { WRITE_KINDS } from "./support/writeKinds";

const SEED = Number(process.env.WRITES_SEED ?? 2027);

/** A request that hangs reaches the server only after the app has given up on it. */
const FAULTS = ["a lost request", "a lost reply", "a hang"];
const MOVES = ["staying", "Back", "a reload"];

const UNCONFIRMED = /^Not confirmed yet/;
const FAILED = /did not reach the server|^Not saved|not uploaded/;

// Each kind meets each fault and each move once. The seed says which go together.
const names = Object.keys(WRITE_KINDS);
const movesByKind = fc.sample(fc.shuffledSubarray(MOVES, { minLength: MOVES.length }), {
  seed: SEED,
  numRuns: names.length,
});

/** Holds the write's requests until `cut`, and lets nothing about it through until `mend`. */
async function breakNetwork(page: Page, { method, path }) {
  const address = new RegExp(`${path.replace(PATH_PARAM, "[^/]+")}$`);
  const held: Route[] = [];
  let state = "holding";
  await page.route(`**${settleRequest.path}`, (route) =>
    state === "mended" ? route.fallback() : route.abort(),
  );
  await page.route(address, (route) => {
    if (state === "mended" || route.request().method() !== method) return route.fallback();
    return state === "holding" ? void held.push(route) : route.abort();
  });
  return {
    async firstRequest() {
      await expect.poll(() => held.length).toBeGreaterThan(0);
      return held[0].request();
    },
    async cut(reason: string) {
      state = "cut";
      // A reload has ended the request already.
      await Promise.allSettled(held.map((route) => route.abort(reason)));
    },
    async mend() {
      state = "mended";
      await page.context().setOffline(true);
      await page.context().setOffline(false);
    },
  };
}

async function arrive(request: Request, me, kind) {
  const headers = request.headers();
  if (!kind.argsOf) {
    return fetch(request.url(), { method: request.method(), headers, body: request.postData() });
  }
  const key = { "idempotency-key": headers["idempotency-key"] };
  await Promise.allSettled([me.call(kind.endpoint, { ...kind.argsOf(), headers: key })]);
}

async function goBack(page: Page) {
  const sheet = page.getByRole("dialog");
  if (await sheet.isVisible()) await sheet.getByRole("button", { name: "Close" }).click();
  await tap(page, "Back");
}

async function tryAgain(page: Page, isFormOpen: boolean) {
  const review = page.getByRole("button", { name: /Review$/ });
  if (await review.isVisible()) await review.click();
  await expectAccessible(page);
  await tap(page, isFormOpen ? /^(Order ·.*|Send now|Add quote|Try again)$/ : "Try again");
}

for (const [kindIndex, name] of names.entries()) {
  for (const [faultIndex, fault] of FAULTS.entries()) {
    const move = movesByKind[kindIndex][faultIndex];

    test(`${name}: ${fault}, and ${move}`, async ({ people, open }) => {
      const { organiser: me } = await people.newClass([]);
      const kind = await WRITE_KINDS[name](me);
      const page = await open(me, kind.start);
      const network = await breakNetwork(page, kind.endpoint);
      await kind.write(page);
      const request = await network.firstRequest();
      const writtenAt = page.url();
      const hasArrived = fault === "a lost reply";
      if (hasArrived) await arrive(request, me, kind);

      if (move === "Back") await goBack(page);
      if (move === "a reload") await page.reload();
      await network.cut(fault === "a hang" ? "timedout" : "connectionreset");

      // No false success. A queued write is in doubt on its own screen, any other on each.
      if (!kind.isQueued) await expect(shown(page, UNCONFIRMED).first()).toBeVisible();
      else if (move !== "Back" && !hasArrived) await expect(shown(page, kind.doubt)).toBeVisible();
      await shot(page, `write-${name}-${faultIndex}-in-doubt`);
      expect(await kind.saved()).toBe(Number(hasArrived));

      await network.mend();
      if (!kind.isQueued && !hasArrived) {
        // Not lost without a word, and not sent behind the person's back.
        await expect(shown(page, FAILED).first()).toBeVisible();
        await shot(page, `write-${name}-${faultIndex}-failed`);
        if (fault === "a hang") await arrive(request, me, kind);
        expect(await kind.saved()).toBe(0);
        await tryAgain(page, move === "staying");
      }
      await expect.poll(kind.saved).toBe(1);
      for (const notice of [UNCONFIRMED, FAILED, kind.doubt ?? /^Sending/]) {
        await expect(shown(page, notice)).toHaveCount(0);
      }

      // Nothing doubled, in the database or on the screen.
      if (fault === "a hang") await arrive(request, me, kind);
      if (kind.isQueued || name === "photo") await page.goto(writtenAt);
      else if (move === "a reload") await page.goto(kind.start);
      await expect(kind.onScreen(page)).toHaveCount(1);
      expect(await kind.saved()).toBe(1);
    });
  }
}
