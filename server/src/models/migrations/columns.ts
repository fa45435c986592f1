import type { ColumnDefinitionBuilder } from "kysely";
import type { Db } from "../database/database";

// Both databases get the same few types: ids, ISO instants and JSON are text, flags are 0 or 1.

export const required = (column: ColumnDefinitionBuilder) => column.notNull();

/** The row goes when its parent goes. */
export const ownedBy = (table: string) => (column: ColumnDefinitionBuilder) =>
  column.notNull().references(`${table}.id`).onDelete("cascade");

/** The row may have no parent, and goes with the one it has. */
export const maybeOwnedBy = (table: string) => (column: ColumnDefinitionBuilder) =>
  column.references(`${table}.id`).onDelete("cascade");

/** The row stays when its parent goes, and loses the link. */
export const linkedTo = (table: string) => (column: ColumnDefinitionBuilder) =>
  column.references(`${table}.id`).onDelete("set null");

export const recordTable = (db: Db, name: string) =>
  db.schema.createTable(name).addColumn("id", "text", (column) => column.notNull().primaryKey());

/** A table of records that belong to a class. The access module relies on these two columns. */
export const classRecordTable = (db: Db, name: string) =>
  recordTable(db, name).addColumn("classId", "text", ownedBy("classes"));

/** Every foreign key needs one, or deleting its parent scans the table. */
export const addIndex = (db: Db, table: string, ...columns: string[]) =>
  db.schema
    .createIndex([table, ...columns].join("_"))
    .on(table)
    .columns(columns)
    .execute();
