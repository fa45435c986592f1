import { Refusal } from "@yearbook/common/refusals/refusal";
import type { DocumentFormat } from "@yearbook/common/schemas/media";

const UTF_16_MARKS = ["fffe", "feff"];

// Text has no signature, and may begin like another type: "BMW" like a bitmap.
const isText = (bytes: Buffer) =>
  UTF_16_MARKS.includes(bytes.toString("hex", 0, 2)) || !bytes.includes(0);

export async function documentFormatOf(bytes: Buffer): Promise<DocumentFormat> {
  if (bytes.length === 0) throw new Refusal("empty_file");
  const { fileTypeFromBuffer } = await import("file-type");
  // It throws on a ZIP that it cannot read, which is then no .docx.
  const extension = (await fileTypeFromBuffer(bytes).catch(() => undefined))?.ext;
  if (extension === "docx" || extension === "pdf") return extension;
  if (extension !== "rtf" && isText(bytes)) return "txt";
  throw new Refusal("not_a_document");
}
