import type * as api from "@yearbook/common/endpoints/clothing";
import { CLOTHING_LIMITS } from "@yearbook/common/limits/clothing";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { guessGarment } from "@yearbook/common/rules/clothing/garments";
import { reviseOptions } from "@yearbook/common/rules/clothing/options";
import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import { newId } from "../../adapters/ids";
import { randomToken } from "../../adapters/secrets";
import { countsOf } from "../../models/clothing/counts";
import {
  deleteItemRow,
  insertItem,
  itemsOf,
  offerOf,
  saveItem,
  setPosition,
  type Item,
} from "../../models/clothing/items";
import { usesOfItem, wasEverOrdered } from "../../models/clothing/orders";
import { found, type Controller, type MemberContext } from "../call";
import { requireUsedOptionsKept, tellOfItemChange } from "./itemChanges";

// Unique within an item is enough, and every order stores two.
const newOptionId = () => randomToken(6);

/** Returns the function that turns this class's items into replies. */
export async function itemReplies({ db, classId }: MemberContext) {
  const ordered = new Map<string, number>();
  for (const { itemId, quantity } of await countsOf(db, { classId })) {
    ordered.set(itemId, (ordered.get(itemId) ?? 0) + quantity);
  }
  return (item: Item): ClothingItem => ({
    ...item,
    sizes: item.sizeOptions.map(({ name }) => name),
    colours: item.colourOptions.map(({ name }) => name),
    orderedQuantity: ordered.get(item.id) ?? 0,
  });
}

const collection = async (call: MemberContext) => ({
  items: (await itemsOf(call.db, call.classId)).map(await itemReplies(call)),
});

export const listItems: Controller<typeof api.listItems> = collection;

export const getItem: Controller<typeof api.getItem> = async (call) => {
  const { item } = found(await offerOf(call.db, call.classId, call.params.id));
  return (await itemReplies(call))(item);
};

export const createItem: Controller<typeof api.createItem> = async (call) => {
  const { db, classId } = call;
  const { sizes, colours, ...fields } = call.body;
  const others = await itemsOf(db, classId);
  const limit = CLOTHING_LIMITS.itemsPerClass;
  if (others.length >= limit) throw new Refusal("too_many_items", { limit });
  const item: Item = {
    garment: guessGarment(fields.name),
    fitNote: "",
    articleNumber: "",
    printNote: "",
    minimum: null,
    ...fields,
    id: newId(),
    classId,
    sizeOptions: reviseOptions("size", [], sizes, newOptionId),
    colourOptions: reviseOptions("colour", [], colours, newOptionId),
    withdrawn: false,
    position: (others.at(-1)?.position ?? 0) + 1,
    version: 1,
  };
  await insertItem(db, item);
  return (await itemReplies(call))(item);
};

export const updateItem: Controller<typeof api.updateItem> = async (call) => {
  const { db, classId, params } = call;
  const { item: before } = found(await offerOf(db, classId, params.id));
  const { sizes, colours, version = before.version, ...fields } = call.body;
  if (version !== before.version) throw new Refusal("item_changed");
  const after: Item = { ...before, ...fields, version: version + 1 };
  if (sizes) after.sizeOptions = reviseOptions("size", before.sizeOptions, sizes, newOptionId);
  if (colours) {
    after.colourOptions = reviseOptions("colour", before.colourOptions, colours, newOptionId);
  }
  const uses = await usesOfItem(db, before.id);
  requireUsedOptionsKept(before, after, uses);
  await saveItem(db, after);
  await tellOfItemChange(call, before, after, uses);
  return (await itemReplies(call))(after);
};

export const deleteItem: Controller<typeof api.deleteItem> = async ({ db, params }) => {
  if (await wasEverOrdered(db, params.id)) throw new Refusal("item_has_orders");
  await deleteItemRow(db, params.id);
};

export const reorderItems: Controller<typeof api.reorderItems> = async (call) => {
  const { db, classId, body } = call;
  const current = (await itemsOf(db, classId)).map(({ id }) => id);
  if (body.itemIds.some((id) => !current.includes(id))) throw new Refusal("unknown_item");
  const ids = [...new Set([...body.itemIds, ...current])];
  for (const [position, id] of ids.entries()) await setPosition(db, { id, position });
  return collection(call);
};
