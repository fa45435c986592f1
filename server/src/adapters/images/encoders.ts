import type { PhotoFormat } from "@yearbook/common/schemas/media";
import type { Sharp } from "sharp";

const PREVIEW_PIXELS = 1600;
const THUMBNAIL_PIXELS = 360;
const PRINT_PREVIEW_PIXELS = 1000;

async function loadSharp() {
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  sharp.concurrency(1);
  return sharp;
}

/** Many phones write JPEGs with harmless warnings. The pixel limit is ours, to name the cause. */
export const openImage = async (bytes: Buffer) =>
  (await loadSharp())(bytes, { autoOrient: true, failOn: "error", limitInputPixels: false });

const forPrint = (image: Sharp, format: PhotoFormat) =>
  format === "png"
    ? image.png({ adaptiveFiltering: true })
    : // Optimised coding would hold the whole picture in memory to save a few per cent.
      image.jpeg({ quality: 92, chromaSubsampling: "4:4:4", optimiseCoding: false });

const forScreen = (image: Sharp, width: number, fit: "inside" | "cover") =>
  image
    .resize({ width, height: width, fit, withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 80 })
    .toBuffer();

const SMALLER_COPIES = {
  async photo(full: Buffer) {
    const sharp = await loadSharp();
    const preview = await forScreen(sharp(full), PREVIEW_PIXELS, "inside");
    return { preview, thumbnail: await forScreen(sharp(preview), THUMBNAIL_PIXELS, "cover") };
  },
  /** Its preview keeps the format, so that the cloth shows through a PNG's clear parts. */
  async printPicture(full: Buffer, format: PhotoFormat) {
    const sharp = await loadSharp();
    const size = { width: PRINT_PREVIEW_PIXELS, height: PRINT_PREVIEW_PIXELS };
    const smaller = sharp(full).resize({ ...size, fit: "inside", withoutEnlargement: true });
    return { preview: await smaller.toFormat(format).toBuffer() };
  },
};

export type Purpose = keyof typeof SMALLER_COPIES;
export type Sizes<For extends Purpose> = { full: Buffer } & Awaited<
  ReturnType<(typeof SMALLER_COPIES)[For]>
>;

export interface Encoding<For extends Purpose> {
  bytes: Buffer;
  format: PhotoFormat;
  purpose: For;
}

/** Upright, in sRGB and without metadata, which sharp copies only if asked. Null if it is damaged. */
export async function encode<For extends Purpose>({ bytes, format, purpose }: Encoding<For>) {
  const full = await forPrint(await openImage(bytes), format)
    .toBuffer()
    .catch(() => null);
  return full && ({ full, ...(await SMALLER_COPIES[purpose](full, format)) } as Sizes<For>);
}

/** For pictures that the server has drawn itself. */
export async function svgToPng(svg: string): Promise<Buffer> {
  const sharp = await loadSharp();
  return sharp(Buffer.from(svg)).png().toBuffer();
}
