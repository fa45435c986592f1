import { MEDIA_LIMITS } from "@yearbook/common/limits/media";
import { Refusal } from "@yearbook/common/refusals/refusal";
import type { PhotoFormat, PhotoSize } from "@yearbook/common/schemas/media";
import pLimit from "p-limit";
import type { Metadata, Sharp } from "sharp";

const PREVIEW_PIXELS = 1600;
const THUMBNAIL_PIXELS = 360;
const PRINT_PREVIEW_PIXELS = 1000;

// Turning a photo upright, or reading a progressive one, takes all its pixels into memory.
const oneAtATime = pLimit(1);

export interface PreparedPhoto {
  format: PhotoFormat;
  width: number;
  height: number;
  sizes: Record<PhotoSize, Buffer>;
}

async function loadSharp() {
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  sharp.concurrency(1);
  return sharp;
}

async function formatOf(bytes: Buffer): Promise<PhotoFormat> {
  if (bytes.length === 0) throw new Refusal("empty_file");
  const { fileTypeFromBuffer } = await import("file-type");
  const extension = (await fileTypeFromBuffer(bytes))?.ext;
  if (extension === "jpg") return "jpeg";
  if (extension === "png" || extension === "apng") return "png";
  throw new Refusal(extension === "heic" ? "photo_is_heic" : "not_a_photo");
}

function requireSaneSize(
  format: PhotoFormat,
  { width, height }: Record<"width" | "height", number>,
) {
  const megapixels = MEDIA_LIMITS.megapixels[format];
  const side = MEDIA_LIMITS.photoSidePixels;
  if (width * height > megapixels * 1e6 || Math.max(width, height) > side) {
    throw new Refusal("too_many_pixels", { width, height, megapixels, side });
  }
}

/** A photo streams through, except to be turned upright and, in several passes, until its last. */
function memoryPerPixel(metadata: Metadata): number {
  const { format, channels, depth, isProgressive, chromaSubsampling, orientation = 1 } = metadata;
  const picture = channels * (depth === "ushort" ? 2 : 1);
  const toTurn = orientation === 1 ? 0 : picture;
  if (!isProgressive) return toTurn;
  if (format === "png") return toTurn + picture;
  return toTurn + 2 * (chromaSubsampling === "4:2:0" ? channels / 2 : channels);
}

function requireMemoryFor(metadata: Metadata): number {
  const perPixel = memoryPerPixel(metadata);
  const bytes = metadata.width * metadata.height * perPixel;
  if (bytes <= MEDIA_LIMITS.photoMemoryBytes) return bytes;
  const megapixels = Math.floor(MEDIA_LIMITS.photoMemoryBytes / perPixel / 1e6);
  throw new Refusal("photo_too_demanding", { megapixels });
}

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

const damaged = () => Promise.reject(new Refusal("photo_damaged"));

/** Upright and in sRGB, with none of the original's metadata: sharp copies none unless asked. */
async function prepare<Derived>(
  bytes: Buffer,
  derive: (full: Buffer, open: (bytes: Buffer) => Sharp, format: PhotoFormat) => Promise<Derived>,
) {
  const format = await formatOf(bytes);
  const sharp = await loadSharp();
  // Many phones write JPEGs with harmless warnings. The pixel limit is ours, to name the cause.
  const image = sharp(bytes, { autoOrient: true, failOn: "error", limitInputPixels: false });
  const metadata = await image.metadata().catch(damaged);
  const upright = metadata.autoOrient;
  requireSaneSize(format, upright);
  const isLarge = requireMemoryFor(metadata) > MEDIA_LIMITS.largePhotoMemoryBytes;
  async function encode() {
    const full = await forPrint(image, format).toBuffer().catch(damaged);
    return { format, ...upright, ...(await derive(full, sharp, format)) };
  }
  return isLarge ? oneAtATime(encode) : encode();
}

export const preparePhoto = (bytes: Buffer): Promise<PreparedPhoto> =>
  prepare(bytes, async (full, open) => {
    const preview = await forScreen(open(full), PREVIEW_PIXELS, "inside");
    const thumbnail = await forScreen(open(preview), THUMBNAIL_PIXELS, "cover");
    return { sizes: { full, preview, thumbnail } };
  });

/** Its preview keeps the format, so that the cloth shows through a PNG's clear parts. */
export const preparePrintPicture = (bytes: Buffer) =>
  prepare(bytes, async (full, open, format) => {
    const size = { width: PRINT_PREVIEW_PIXELS, height: PRINT_PREVIEW_PIXELS };
    const smaller = open(full).resize({ ...size, fit: "inside", withoutEnlargement: true });
    return { full, preview: await smaller.toFormat(format).toBuffer() };
  });

/** For pictures that the server has drawn itself. */
export async function svgToPng(svg: string): Promise<Buffer> {
  const sharp = await loadSharp();
  return sharp(Buffer.from(svg)).png().toBuffer();
}
