import { sql, type ColumnDefinitionBuilder } from "kysely";
import type { Db } from "../database/database";
import { addIndex, linkedTo, ownedBy, required } from "./columns";

const startingAs = (value: string | number) => (column: ColumnDefinitionBuilder) =>
  column.notNull().defaultTo(value);

const COLUMNS = [
  ["classes", "currency", "text", startingAs("EUR")],
  ["classes", "schoolYears", "integer"],
  ["clothingItems", "minimumGroup", "text"],
  ["clothingItems", "personalText", "text"],
  ["clothingItems", "sizeTable", "text"],
  ["clothingItems", "notMade", "integer", startingAs(0)],
  ["clothingItems", "readyAt", "text"],
  ["orders", "personalText", "text"],
  ["orders", "cancellationUntold", "integer", startingAs(0)],
  ["printerLists", "facts", "text", startingAs("[]")],
] as const;

interface LastList {
  id: string;
  roundId: string;
  deliveryDate: string | null;
  printerNote: string;
  text: string | null;
  subline: string | null;
}

interface Item {
  id: string;
  name: string;
  articleNumber: string;
  printNote: string;
  minimum: number | null;
}

/** What no item could have then. */
const NEW_FACTS = {
  textLabel: "",
  frontPrint: "",
  backPrint: "",
  chestPrint: "",
  leftSleevePrint: "",
  rightSleevePrint: "",
};

/** Lists kept only quantities. Each last one gets today's facts, so that the next change shows. */
async function addFactsToLastLists(db: Db) {
  const lists = await sql<LastList>`
    select l.id, l."roundId", r."deliveryDate", r."printerNote", m.text, m.subline
    from "printerLists" l
    join rounds r on r.id = l."roundId"
    left join "classMottos" m on m."classId" = l."classId"
    where l.number = (select max(number) from "printerLists" where "roundId" = r.id)`.execute(db);
  for (const list of lists.rows) {
    const items = await sql<Item>`
      select id, name, "articleNumber", "printNote", minimum
      from "clothingItems" where "roundId" = ${list.roundId}`.execute(db);
    const facts = [
      { kind: "motto", value: [list.text, list.subline].filter(Boolean).join("\n") },
      { kind: "deliveryDate", value: list.deliveryDate ?? "" },
      { kind: "note", value: list.printerNote },
      ...items.rows.flatMap(({ id, name, articleNumber, printNote, minimum }) =>
        Object.entries({ articleNumber, printNote, minimum, ...NEW_FACTS }).map(
          ([kind, value]) => ({ kind, subjectId: id, subject: name, value: String(value ?? "") }),
        ),
      ),
    ];
    await sql`update "printerLists" set facts = ${JSON.stringify(facts)} where id = ${list.id}`.execute(
      db,
    );
  }
}

async function forgetGuestsWithoutOrders(db: Db) {
  await sql`update orders set "guestId" = null where "guestId" is not null and status = 'cancelled'`.execute(
    db,
  );
  await sql`delete from guests where not exists (select 1 from orders where "guestId" = guests.id)`.execute(
    db,
  );
}

export async function addQuote(db: Db): Promise<void> {
  for (const [table, name, type, build] of COLUMNS) {
    await db.schema.alterTable(table).addColumn(name, type, build).execute();
  }

  await db.schema
    .createTable("listTexts")
    .addColumn("listId", "text", ownedBy("printerLists"))
    .addColumn("orderId", "text", linkedTo("orders"))
    .addColumn("itemId", "text", required)
    .addColumn("sizeId", "text", required)
    .addColumn("colourId", "text", required)
    .addColumn("quantity", "integer", required)
    .addColumn("text", "text")
    .execute();
  await addIndex(db, "listTexts", "listId", "orderId");
  await addIndex(db, "listTexts", "orderId");
  await addFactsToLastLists(db);

  // Sums are read from this index alone, and in its order.
  await db.schema.dropTable("orderCounts").execute();
  await db.schema.dropIndex("orders_itemId").execute();
  await db.schema
    .createIndex("orders_counted")
    .on("orders")
    .columns([
      "itemId",
      "status",
      "sizeId",
      "colourId",
      "quantity",
      "personalText",
      "userId",
      "guestId",
    ])
    .execute();
  await forgetGuestsWithoutOrders(db);
}
