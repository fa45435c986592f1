import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { parse } from "csv-parse/sync";

/** Public sample files, kept beside the checkout. Tests that need them are skipped without. */
export const PUBLIC_DATA = join(import.meta.dirname, "../../../shared/data");
export const hasPublicData = existsSync(PUBLIC_DATA);

function namesIn(file: string): string[] {
  const rows = parse<Record<string, string>>(readFileSync(join(PUBLIC_DATA, "names", file)), {
    bom: true,
    columns: true,
  });
  return [...new Set(rows.map((row) => row["Localized Name"] || row["Romanized Name"] || ""))];
}

/** Names in many scripts, spread evenly over the public lists. */
export function publicNames(count: number) {
  const spread = (names: string[], index: number) =>
    names[Math.floor((index * names.length) / count)] || "Muster";
  const [firstNames, surnames] = [namesIn("forenames.csv"), namesIn("surnames.csv")];
  return Array.from({ length: count }, (_, index) => ({
    firstName: spread(firstNames, index),
    surname: spread(surnames, index),
  }));
}
