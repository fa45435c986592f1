import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join, posix } from "node:path";
import { expect, test } from "vitest";
import { SETTING_NAMES } from "../server/src/config/settings";
import { LIMITS_PAGE, limitsPage } from "./limitsPage";

const ROOT = join(import.meta.dirname, "..");
const GENERATED_FOLDER = /(^|\/)(node_modules|dist|\.git|\.expo)$|^(data|client\/(ios|android))$/;
/** Files that the reader, or a command, makes. */
const NOT_IN_REPOSITORY = ["client/.env", "bench/latest.json", "google-services.json"];

const pathsIn = (folder: string): string[] =>
  readdirSync(join(ROOT, folder), { withFileTypes: true }).flatMap((entry) => {
    const path = posix.join(folder, entry.name);
    if (!entry.isDirectory()) return path;
    return GENERATED_FOLDER.test(path) ? [] : [`${path}/`, ...pathsIn(path)];
  });

const PATHS = pathsIn("");
const FOLDER_NAMES = new Set(PATHS.flatMap((path) => path.split("/").slice(0, -1)));
const PAGES = PATHS.filter((path) => /^((docs|client|server)\/)?[^/]+\.md$/.test(path));

const read = (path: string) => readFileSync(join(ROOT, path), "utf8");
const proseOf = (page: string) => read(page).replace(/```.*?```/gs, "");
const found = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map((hit) => hit[1]!);

const anchorsOf = (page: string) =>
  found(proseOf(page), /^#+ (.+)$/gm).map((heading) =>
    heading
      .toLowerCase()
      .replace(/[^\p{L}\d _-]/gu, "")
      .replaceAll(" ", "-"),
  );

function leadsSomewhere(page: string, link: string): boolean {
  const [file, anchor] = link.split("#");
  const target = file ? posix.join(posix.dirname(page), file) : page;
  return existsSync(join(ROOT, target)) && (!anchor || anchorsOf(target).includes(anchor));
}

/** `a/{b,c}` cites `a/b` and `a/c`. */
function spelledOut(cited: string): string[] {
  const [, before, choices, after] = /^(.*)\{(.+)\}(.*)$/.exec(cited) ?? [];
  return choices?.split(",").map((choice) => before + choice + after) ?? [cited];
}

/** A source file's name, or a path that starts at one of our folders. */
const looksLikePath = (cited: string) =>
  /^(\w|\.\w+\/)[\w./-]*$/.test(cited) &&
  (/\w\.(tsx?|m?js|json|md|yaml)$/.test(cited) ||
    (cited.includes("/") && FOLDER_NAMES.has(cited.split("/")[0]!)));

/** A page may leave out the folders above, and a module's extension. */
const exists = (cited: string) =>
  PATHS.some((path) =>
    ["", "/", ".ts", ".tsx"].some((ending) => `/${path}`.endsWith(`/${cited}${ending}`)),
  );

test("docs/limits.md is current", async () => {
  expect(readFileSync(LIMITS_PAGE, "utf8"), "Run npm run docs:limits").toBe(await limitsPage());
});

test("docs/running.md names every setting", () => {
  const manual = read("docs/running.md");
  expect(SETTING_NAMES.filter((name) => !manual.includes(`\`${name}\``))).toEqual([]);
});

test.each(PAGES)("every relative link in %s leads to a file and a heading", (page) => {
  const links = found(proseOf(page), /(?:\]\(|src=")(?!\w+:)([^)"]+)/g);
  expect(links.filter((link) => !leadsSomewhere(page, link))).toEqual([]);
});

test.each(PAGES)("every path that %s cites exists", (page) => {
  const cited = found(proseOf(page), /`([^`]+)`/g).flatMap(spelledOut);
  const paths = cited.filter((path) => looksLikePath(path) && !NOT_IN_REPOSITORY.includes(path));
  expect(paths.filter((path) => !exists(path))).toEqual([]);
});

test("every page that the code cites exists", () => {
  const sources = PATHS.filter((path) => /\.(tsx?|m?js|yaml)$/.test(path));
  const cited = sources.flatMap((path) => found(read(path), /\b(docs\/[\w-]+\.md)/g));
  expect(cited.filter((page) => !PAGES.includes(page))).toEqual([]);
});
