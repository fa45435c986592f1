import { tagLabel } from "@yearbook/common/rules/mottos/themes";
import type { Language } from "@yearbook/common/schemas/basics";
import type { Motto } from "@yearbook/common/schemas/mottos";
import { flagWord, type Table } from "./table";

/** Each column's English and German heading, then other headings that an import understands. */
export const MOTTO_COLUMNS = {
  title: ["Title", "Titel", "Motto", "Abimotto", { lastResort: "Name" }],
  description: ["Description", "Beschreibung"],
  tags: ["Tags", "Themen", "Tag", "Themes", "Theme", "Thema", "Schlagwörter", "Schlagworte"],
  keywords: ["Keywords", "Suchbegriffe", "Keyword", "Stichwörter", "Stichworte", "Suchwörter"],
  language: ["Language", "Sprache"],
  trademark: ["Trademark", "Marke"],
  classic: ["Classic", "Klassiker"],
  id: ["ID", "ID"],
} as const satisfies Record<keyof Motto, readonly unknown[]>;

export function mottoCell(motto: Motto, field: keyof Motto, language: Language): string {
  if (field === "tags") return motto.tags.map((tag) => tagLabel(tag, language)).join(", ");
  const value = motto[field];
  if (typeof value === "boolean") return flagWord(value, language);
  return typeof value === "string" ? value : value.join(", ");
}

export function mottoTable(mottos: readonly Motto[], language: Language): Table {
  const fields = Object.keys(MOTTO_COLUMNS) as (keyof Motto)[];
  return {
    columns: fields.map((field) => MOTTO_COLUMNS[field][language === "en" ? 0 : 1]),
    rows: mottos.map((motto) => fields.map((field) => mottoCell(motto, field, language))),
  };
}
