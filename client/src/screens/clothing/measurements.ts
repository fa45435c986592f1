import { optionKey } from "@yearbook/common/rules/clothing/options";
import type { SizeTable } from "@yearbook/common/schemas/clothing";

export const MEASURES = ["chest", "length"] as const;

export const rowFor = (table: SizeTable | null | undefined, size: string) =>
  table?.rows.find((row) => optionKey("size", row.size) === optionKey("size", size));
