import type { Language } from "@yearbook/common/schemas/basics";
import type { Db } from "../models/database/database";
import type { Folder } from "./folder";
import type { LongTable } from "./table";

export interface ExportContext {
  db: Db;
  classId: string;
  language: Language;
  timeZone: string;
  now: string;
  /** The folder named after this kind, for its photos and documents. */
  folder: Folder;
}

/**
 * Yields the rows of `KIND.csv`, and only reads. The files that it adds to `folder` are read later,
 * one at a time.
 */
export type Exporter = (context: ExportContext) => Promise<LongTable>;
