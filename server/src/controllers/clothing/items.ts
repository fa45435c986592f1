import type * as api from "@yearbook/common/endpoints/clothing";
import { CLOTHING_LIMITS } from "@yearbook/common/limits/clothing";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { guessGarment } from "@yearbook/common/rules/clothing/garments";
import { partnersOf, piecesTowardsMinimum } from "@yearbook/common/rules/clothing/minimums";
import { findOption, reviseOptions } from "@yearbook/common/rules/clothing/options";
import type { ClothingItem, ItemOption } from "@yearbook/common/schemas/clothing";
import { newId } from "../../adapters/ids";
import { randomToken } from "../../adapters/secrets";
import {
  countedItemsOf,
  deleteItemRow,
  insertItem,
  itemsOf,
  offerOf,
  saveItem,
  setPosition,
  type Item,
} from "../../models/clothing/items";
import { roundOf } from "../../views/rounds";
import { found, type Context, type Controller, type MemberContext } from "../call";
import { eraseSpareFiles } from "../prints/files";
import { carryOrdersAlong } from "./itemChanges";
import { newestRoundMeant, roundMeant } from "./roundMeant";
import { shareMinimum } from "./sharedMinimums";

// Unique within an item is enough, and every order stores two.
const newOptionId = () => randomToken(6);

async function collection({ db }: Context, roundId: string): Promise<ClothingItem[]> {
  const items = await countedItemsOf(db, roundId);
  return items.map((item) =>
    Object.assign(item, {
      sizes: item.sizeOptions.map(({ name }) => name),
      colours: item.colourOptions.map(({ name }) => name),
      sharesMinimumWith: partnersOf(item, items).map(({ id }) => id),
      piecesTowardsMinimum: piecesTowardsMinimum(item, items),
    }),
  );
}

export const itemReply = async (context: Context, item: Item) =>
  found((await collection(context, item.roundId)).find(({ id }) => id === item.id));

const itemMeant = async ({ db, classId }: MemberContext, id: string) =>
  found(await offerOf(db, classId, id)).item;

export const listItems: Controller<typeof api.listItems> = async (call) => ({
  items: await collection(call, (await roundMeant(call)).id),
});

export const getItem: Controller<typeof api.getItem> = async (call) =>
  itemReply(call, await itemMeant(call, call.params.id));

export const createItem: Controller<typeof api.createItem> = async (call) => {
  const { db, classId } = call;
  const { sizes, colours, sharesMinimumWith, ...fields } = call.body;
  const { id: roundId } = await newestRoundMeant(call);
  const others = await itemsOf(db, roundId);
  const limit = CLOTHING_LIMITS.itemsPerRound;
  if (others.length >= limit) throw new Refusal("too_many_items", { limit });
  const item: Item = {
    garment: guessGarment(fields.name),
    fitNote: "",
    articleNumber: "",
    printNote: "",
    minimum: null,
    personalText: null,
    sizeTable: null,
    notMade: false,
    ...fields,
    id: newId(),
    classId,
    roundId,
    sizeOptions: reviseOptions("size", [], sizes, newOptionId),
    colourOptions: reviseOptions("colour", [], colours, newOptionId),
    minimumGroup: null,
    withdrawn: false,
    readyAt: null,
    position: (others.at(-1)?.position ?? 0) + 1,
    version: 1,
  };
  await insertItem(db, await shareMinimum(call, item, { sharesMinimumWith }));
  return itemReply(call, item);
};

/** The rows of a size table follow their sizes to a new name. */
function renamedTable({ sizeTable, sizeOptions }: Item, revised: ItemOption[]): Item["sizeTable"] {
  const rows = sizeTable?.rows.map((row) => {
    const before = findOption("size", sizeOptions, row.size);
    const after = revised.find(({ id }) => id === before?.id);
    return after && after.name !== before?.name ? { ...row, size: after.name } : row;
  });
  return sizeTable && rows ? { ...sizeTable, rows } : null;
}

export const updateItem: Controller<typeof api.updateItem> = async (call) => {
  const { db, classId, params } = call;
  const before = await itemMeant(call, params.id);
  const { sizes, colours, sharesMinimumWith, version = before.version, ...fields } = call.body;
  if (version !== before.version) throw new Refusal("item_changed");
  const revised: Item = { ...before, version: version + 1 };
  if (sizes) {
    revised.sizeOptions = reviseOptions("size", before.sizeOptions, sizes, newOptionId);
    revised.sizeTable = renamedTable(before, revised.sizeOptions);
  }
  if (colours) {
    revised.colourOptions = reviseOptions("colour", before.colourOptions, colours, newOptionId);
  }
  const sharing = { minimum: fields.minimum, sharesMinimumWith };
  const after = await shareMinimum(call, { ...revised, ...fields }, sharing);
  const round = await roundOf(db, classId, before.roundId);
  await carryOrdersAlong(call, round, { from: before, to: after });
  await saveItem(db, after);
  return itemReply(call, after);
};

export const deleteItem: Controller<typeof api.deleteItem> = async (call) => {
  const { id, everOrdered } = await itemReply(call, await itemMeant(call, call.params.id));
  if (everOrdered) throw new Refusal("item_has_orders");
  await deleteItemRow(call.db, id);
  await eraseSpareFiles(call, call.classId);
};

export const reorderItems: Controller<typeof api.reorderItems> = async (call) => {
  const { db, body } = call;
  const { id: roundId } = await roundMeant(call);
  const current = (await itemsOf(db, roundId)).map(({ id }) => id);
  if (body.itemIds.some((id) => !current.includes(id))) throw new Refusal("unknown_item");
  const ids = [...new Set([...body.itemIds, ...current])];
  for (const [position, id] of ids.entries()) await setPosition(db, { id, position });
  return { items: await collection(call, roundId) };
};
