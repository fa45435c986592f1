import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { expect, test } from "vitest";
import listed from "../client/src/screens/about/licences.json";

test("the app's licence list is current, and names a licence for each library", () => {
  const script = join(import.meta.dirname, "../client/tooling/listLicences.mjs");
  const installed = JSON.parse(execFileSync(process.execPath, [script], { encoding: "utf8" }));
  expect(listed, "Run npm run licences").toEqual(installed);
  expect(listed.filter(({ licence }) => licence === "n/a")).toEqual([]);
}, 60_000);
