import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { SETTING_NAMES } from "../server/src/config/settings";
import { LIMITS_PAGE, limitsPage } from "./limitsPage";

test("docs/limits.md is current", async () => {
  expect(readFileSync(LIMITS_PAGE, "utf8"), "Run npm run docs:limits").toBe(await limitsPage());
});

test("docs/running.md names every setting", () => {
  const manual = readFileSync(new URL("../docs/running.md", import.meta.url), "utf8");
  expect(SETTING_NAMES.filter((name) => !manual.includes(`\`${name}\``))).toEqual([]);
});
