import { setPrint } from "@yearbook/common/endpoints/prints";
import type { PrintDraft } from "@yearbook/common/schemas/prints";
import sharp from "sharp";
import type { Caller } from "../src/standIn/caller";

export const SOME_SVG = {
  name: "logo.svg",
  bytes: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"><circle r="9"/></svg>\r\n'),
};

export const clearPicture = async (width = 600, height = 400) => ({
  name: "logo.png",
  bytes: await sharp({ create: { width, height, channels: 4, background: "#ff000080" } })
    .png()
    .toBuffer(),
});

export const print = (by: Caller, { id }: { id: string }, position: string, body: PrintDraft) =>
  by.call(setPrint, { params: { id, position }, body });
