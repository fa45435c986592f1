import { readdirSync } from "node:fs";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { format, resolveConfig } from "prettier";
import ts from "typescript";

const FOLDER = join(import.meta.dirname, "../common/src/limits");
export const LIMITS_PAGE = join(import.meta.dirname, "../docs/limits.md");

const INTRODUCTION = `# Limits

Every limit of size, number and rate. The app and the server read the same values from
\`common/src/limits\`, and \`npm run docs:limits\` writes this page from them.

A text or number past its limit gets 400, a file or request that is too large 413, a full collection
409, and too many tries 429. Lengths are in characters. No request has a shape that nests freely, so
deep JSON gets 400, and Node refuses more than 16 kB of headers and URL with 431.`;

const inWords = (name: string) =>
  name
    .replace(/_LIMITS$/, "")
    .replace(/(?<=[a-z])(?=[A-Z])|_/g, " ")
    .toLowerCase()
    .replace(/^./, (first) => first.toUpperCase());

function shown(name: string, value: unknown): string {
  if (typeof value !== "number") {
    return Object.entries(value as object)
      .map(([key, inner]) => `${key}: ${shown(name, inner)}`)
      .join(", ");
  }
  if (/Bytes$/.test(name))
    return value >= 2 ** 20 ? `${value / 2 ** 20} MB` : `${value / 2 ** 10} kB`;
  return value.toLocaleString("en");
}

/** The doc comment of each property in a file, by the property's name. */
function notesIn(file: string): Map<string, string> {
  const notes = new Map<string, string>();
  (function visit(node: ts.Node) {
    if (ts.isPropertyAssignment(node)) {
      const comment = ts.getJSDocCommentsAndTags(node)[0]?.comment;
      notes.set(node.name.getText(), ts.getTextOfJSDocComment(comment)?.replace(/\s+/g, " ") ?? "");
    }
    node.forEachChild(visit);
  })(ts.createSourceFile(file, ts.sys.readFile(file)!, ts.ScriptTarget.Latest, true));
  return notes;
}

async function sectionsOf(name: string): Promise<string[]> {
  const file = join(FOLDER, name);
  const notes = notesIn(file);
  const groups = (await import(pathToFileURL(file).href)) as Record<string, object>;
  return Object.entries(groups).map(([group, limits]) => {
    const rows = Object.entries(limits).map(
      ([limit, value]) => `| ${inWords(limit)} | ${shown(limit, value)} | ${notes.get(limit)} |`,
    );
    return [`## ${inWords(group)}\n`, "| Limit | Value | Note |", "|-|-:|-|", ...rows].join("\n");
  });
}

export async function limitsPage(): Promise<string> {
  const files = readdirSync(FOLDER).filter((name) => !name.endsWith(".test.ts"));
  const sections = await Promise.all(files.sort().map(sectionsOf));
  const text = [INTRODUCTION, ...sections.flat()].join("\n\n");
  return format(text, { ...(await resolveConfig(LIMITS_PAGE)), filepath: LIMITS_PAGE });
}
