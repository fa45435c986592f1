import { MEDIA_LIMITS } from "@yearbook/common/limits/media";
import { Refusal } from "@yearbook/common/refusals/refusal";
import type { PhotoFormat } from "@yearbook/common/schemas/media";
import type { Metadata } from "sharp";
import { encodeApart } from "./encodeApart";
import { encode, openImage, type Purpose } from "./encoders";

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

const damaged = () => Promise.reject(new Refusal("photo_damaged"));

/** Checks an upload, and gives it in the sizes that its purpose needs. */
export async function prepareImage<For extends Purpose>(bytes: Buffer, purpose: For) {
  const format = await formatOf(bytes);
  const metadata = await (await openImage(bytes)).metadata().catch(damaged);
  const upright = metadata.autoOrient;
  requireSaneSize(format, upright);
  const isLarge = requireMemoryFor(metadata) > MEDIA_LIMITS.largePhotoMemoryBytes;
  const sizes = await (isLarge ? encodeApart : encode)({ bytes, format, purpose });
  return sizes ? { format, ...upright, sizes } : damaged();
}
