import { Refusal } from "@yearbook/common/refusals/refusal";
import type { OriginalFormat } from "@yearbook/common/schemas/prints";

/** Room for an XML declaration, comments and a document type with entities. */
const HEAD_BYTES = 16_384;
const EPS_WITH_PREVIEW = "c5d0d3c6";

/** Judged by how it begins. The file is never parsed or rendered. */
export function originalFormatOf(bytes: Buffer, name: string): OriginalFormat {
  if (bytes.length === 0) throw new Refusal("empty_file");
  const head = bytes.toString("latin1", 0, HEAD_BYTES);
  const isPdf = head.slice(0, 1024).includes("%PDF-");
  const isPostScript = head.startsWith("%!PS") || bytes.toString("hex", 0, 4) === EPS_WITH_PREVIEW;
  // Illustrator saves as one of these two, and only the name tells.
  if ((isPdf || isPostScript) && /\.ai$/i.test(name)) return "ai";
  if (isPostScript) return "eps";
  if (isPdf) return "pdf";
  // Without its zero bytes, UTF-16 reads like the other encodings.
  const markup = head.replaceAll("\0", "").replace(/<!--.*?(-->|$)/gs, "");
  const firstElement = /<([a-z][\w:]*)/i.exec(markup)?.[1];
  if (firstElement === "svg" || firstElement === "svg:svg") return "svg";
  throw new Refusal("not_an_original");
}
