import type { RefusalCatalogue } from "./definition";

export const mottosRefusals = {
  archive_full: {
    status: 409,
    en: "The archive holds at most {entries} mottos and {megabytes} MB, so that phones can keep it. Remove some first.",
    de: "Das Archiv fasst höchstens {entries} Mottos und {megabytes} MB, damit es auf Handys passt. Entferne zuerst einige.",
  },
  import_outdated: {
    status: 409,
    en: "The archive has changed since the preview. Nothing was imported; check the file again.",
    de: "Das Archiv hat sich seit der Vorschau geändert. Nichts wurde importiert; prüfe die Datei noch einmal.",
  },
  import_wrong_type: {
    status: 415,
    en: "This file is neither CSV nor a readable XLSX workbook. Save it as XLSX, without a password, or as CSV UTF-8.",
    de: "Diese Datei ist weder CSV noch eine lesbare XLSX-Mappe. Speichere sie als XLSX ohne Passwort oder als CSV UTF-8.",
  },
  import_too_big: {
    status: 413,
    en: "A file may have {rows} rows, {columns} columns and {sheets} sheets, and unpack to {megabytes} MB. This one has more.",
    de: "Eine Datei darf {rows} Zeilen, {columns} Spalten und {sheets} Blätter haben und entpackt {megabytes} MB groß sein. Diese hat mehr.",
  },
  import_not_utf8: {
    status: 400,
    en: "Row {row} has letters that are not UTF-8. Save the file as CSV UTF-8 or as XLSX.",
    de: "Zeile {row} enthält Zeichen, die nicht UTF-8 sind. Speichere die Datei als CSV UTF-8 oder als XLSX.",
  },
  import_stray_quote: {
    status: 400,
    en: "Row {row} has a quotation mark that is not closed, or that stands inside a cell without being doubled.",
    de: "In Zeile {row} ist ein Anführungszeichen nicht geschlossen oder steht unverdoppelt in einer Zelle.",
  },
  import_no_header: {
    status: 400,
    en: "None of the first {rows} rows names the columns. Add a row with Title, Description and Tags above the mottos.",
    de: "Keine der ersten {rows} Zeilen benennt die Spalten. Setze eine Zeile mit Titel, Beschreibung und Themen über die Mottos.",
  },
  import_column_twice: {
    status: 400,
    en: "Row {row} names the column “{column}” twice. Keep one of them.",
    de: "Zeile {row} nennt die Spalte „{column}“ zweimal. Behalte eine davon.",
  },
  import_several_sheets: {
    status: 400,
    en: "Several sheets list mottos ({sheets}). Put them on one sheet, or import one at a time.",
    de: "Mehrere Blätter enthalten Mottos ({sheets}). Fasse sie auf einem Blatt zusammen oder importiere sie einzeln.",
  },
  import_row_empty: {
    status: 400,
    en: "Row {row}: “{column}” is empty.",
    de: "Zeile {row}: „{column}“ ist leer.",
  },
  import_row_too_long: {
    status: 400,
    en: "Row {row}: “{column}” is longer than {limit} characters.",
    de: "Zeile {row}: „{column}“ ist länger als {limit} Zeichen.",
  },
  import_row_tags: {
    status: 400,
    en: "Row {row}: “{column}” takes up to {count} entries of 1 to {limit} characters, parted by commas.",
    de: "Zeile {row}: „{column}“ nimmt bis zu {count} Einträge mit 1 bis {limit} Zeichen auf, getrennt durch Kommas.",
  },
  import_row_language: {
    status: 400,
    en: "Row {row}: the language “{value}” is neither German (de) nor English (en).",
    de: "Zeile {row}: Die Sprache „{value}“ ist weder Deutsch (de) noch Englisch (en).",
  },
  import_row_flag: {
    status: 400,
    en: "Row {row}: “{column}” must be yes or no, not “{value}”.",
    de: "Zeile {row}: „{column}“ muss ja oder nein sein, nicht „{value}“.",
  },
  import_row_date: {
    status: 400,
    en: "Row {row}: the spreadsheet turned “{column}” into a date. Format the cell as text and type it again.",
    de: "Zeile {row}: Die Tabelle hat aus „{column}“ ein Datum gemacht. Formatiere die Zelle als Text und gib sie neu ein.",
  },
  import_row_extra_cells: {
    status: 400,
    en: "Row {row} has text beyond the last named column. In CSV, text with a separator needs quotation marks.",
    de: "Zeile {row} hat Text hinter der letzten benannten Spalte. In CSV braucht Text mit Trennzeichen Anführungszeichen.",
  },
  import_row_repeated: {
    status: 400,
    en: "Row {row} is the same motto as row {first}.",
    de: "Zeile {row} ist dasselbe Motto wie Zeile {first}.",
  },
  import_row_ambiguous: {
    status: 400,
    en: "Row {row}: several mottos in the archive have this title. Add the ID from an export.",
    de: "Zeile {row}: Mehrere Mottos im Archiv haben diesen Titel. Ergänze die ID aus einem Export.",
  },
} satisfies RefusalCatalogue;
