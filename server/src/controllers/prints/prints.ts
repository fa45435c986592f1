import type * as api from "@yearbook/common/endpoints/prints";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { doubtsAbout } from "@yearbook/common/rules/prints/doubts";
import { findingText } from "@yearbook/common/rules/prints/findings";
import { INKS } from "@yearbook/common/rules/prints/inks";
import { positionsOf } from "@yearbook/common/rules/prints/positions";
import type { Language } from "@yearbook/common/schemas/basics";
import { positionSchema, type Print } from "@yearbook/common/schemas/prints";
import { newId } from "../../adapters/ids";
import { itemsOf, offerOf, type Item } from "../../models/clothing/items";
import type { Db } from "../../models/database/database";
import { deletePrint, printsOn, roundOfPrint, savePrint } from "../../models/prints/prints";
import { printsOfItems } from "../../views/printMaterial";
import { positionsOn, printKeyOf } from "../../views/prints";
import { roundOf, type PlacedRound } from "../../views/rounds";
import { found, type Call, type Context, type Controller, type MemberContext } from "../call";
import { roundMeant } from "../clothing/roundMeant";
import { designOf } from "./design";
import { eraseSpareFiles, takeUpFile } from "./files";

async function printsInRound(
  { db, language }: Context & { language: Language },
  round: PlacedRound,
): Promise<Print[]> {
  const items = await itemsOf(db, round.id);
  const prints = await printsOfItems(db, round, items);
  const keys = prints.map(printKeyOf);
  return prints.map((print, index) => {
    const { garment, colourOptions: colours } = found(items.find(({ id }) => id === print.itemId));
    const doubts = doubtsAbout(print, {
      garment,
      colours,
      positions: positionsOn(print.itemId, prints),
    });
    return {
      ...print,
      roundId: round.id,
      alsoOn: prints.flatMap((other, at) =>
        at !== index && keys[at] === keys[index] ? other.itemId : [],
      ),
      warnings: [...(print.lack ? [print.lack] : []), ...doubts].map((finding) => ({
        ...finding,
        message: findingText(finding, language),
      })),
    };
  });
}

export async function roundOfPrintWith({ db, classId }: MemberContext, id: string) {
  const { roundId, itemId } = found(await roundOfPrint(db, id));
  return { round: await roundOf(db, classId, found(roundId)), itemId };
}

async function printWith(call: MemberContext & { language: Language }, id: string): Promise<Print> {
  const { round } = await roundOfPrintWith(call, id);
  return found((await printsInRound(call, round)).find((print) => print.id === id));
}

export const listPrints: Controller<typeof api.listPrints> = async (call) => ({
  items: await printsInRound(call, await roundMeant(call)),
});

export const getPrint: Controller<typeof api.getPrint> = (call) => printWith(call, call.params.id);

/** A write names a print by its item and position, and not by its id. */
export const rereadPrint = async (call: Call<typeof api.setPrint>) => {
  const { id, position } = call.params;
  const print = (await printsOn(call.db, [id])).find((each) => each.position === position);
  return print && printWith(call, print.id);
};

function positionOn({ name, garment }: Item, wanted: string) {
  const positions = positionsOf(garment);
  const position = positions.find((each) => each === wanted);
  if (!position)
    throw new Refusal("no_such_position", { item: name, positions: positions.join(", ") });
  return position;
}

function inksOf({ body: { source, ink, inkOnLight }, language }: Call<typeof api.setPrint>) {
  if (ink || source === "picture")
    return { ink: ink ?? "", inkOnLight: (ink && inkOnLight) || null };
  const [white, black] = INKS;
  return { ink: white[language], inkOnLight: inkOnLight || black[language] };
}

export const setPrint: Controller<typeof api.setPrint> = async (call) => {
  const { db, classId, params, body } = call;
  const { item } = found(await offerOf(db, classId, params.id));
  const position = positionOn(item, params.position);
  const inRound = await itemsOf(db, item.roundId);
  const others = [...new Set(body.alsoOn)].filter((id) => id !== item.id);
  for (const id of others) {
    const other = inRound.find((each) => each.id === id);
    if (!other) throw new Refusal("unknown_item");
    positionOn(other, position);
  }

  const before = (await printsOn(db, [item.id])).find((print) => print.position === position);
  const { pictureId = before?.pictureId } = body;
  // An original belongs to its picture, and does not outlast it unless it is named again.
  const { originalId = pictureId === before?.pictureId ? before?.originalId : null } = body;
  const isPicture = body.source === "picture";
  const print = {
    classId,
    ...(await designOf(call, { ...body, position })),
    ...inksOf(call),
    pictureId: await takeUpFile(call, "picture", isPicture ? pictureId : null),
    originalId: await takeUpFile(call, "original", isPicture ? originalId : null),
  };
  const id = await savePrint(db, { ...print, id: newId(), itemId: item.id });
  for (const itemId of others) await savePrint(db, { ...print, id: newId(), itemId });
  await eraseSpareFiles(call, classId);
  return printWith(call, id);
};

export const removePrint: Controller<typeof api.removePrint> = async (call) => {
  const { db, classId, params } = call;
  await deletePrint(db, params.id, found(positionSchema.safeParse(params.position).data));
  await eraseSpareFiles(call, classId);
};

export async function copyPrints(db: Db, fromItemId: string, itemId: string): Promise<void> {
  for (const print of await printsOn(db, [fromItemId]))
    await savePrint(db, { ...print, id: newId(), itemId });
}
