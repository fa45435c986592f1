import { Refusal } from "@yearbook/common/refusals/refusal";
import type { FastifyRequest } from "fastify";
import type { Upload } from "../controllers/call";

export const sizeInWords = (bytes: number): string =>
  bytes >= 2 ** 20 ? `${bytes / 2 ** 20} MB` : `${bytes / 2 ** 10} kB`;

const unreadable = (cause: string) => new Refusal("invalid_input", { cause });

/** Reads a multipart request up to the start of its file. */
export async function openUpload(request: FastifyRequest, maxBytes: number) {
  if (!request.isMultipart()) {
    throw new Refusal("wrong_content_type", { expected: "multipart/form-data" });
  }
  const part = await request
    .file({ limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 4096 } })
    .catch((error: Error) => Promise.reject(unreadable(error.message)));
  if (part?.fieldname !== "file") throw unreadable("file: is missing");

  const fields = Object.fromEntries(
    Object.values(part.fields)
      .flat()
      .flatMap((field) => (field?.type === "field" ? [[field.fieldname, field.value]] : [])),
  );
  const file: Upload = {
    name: part.filename,
    read: () =>
      part.toBuffer().catch(() => {
        throw part.file.truncated
          ? new Refusal("too_large", { limit: sizeInWords(maxBytes) })
          : unreadable("file: the upload broke off");
      }),
  };
  // A refused upload is read to its end, or the client would see a reset instead of the reason.
  return { fields, file, discardRest: () => void part.file.resume() };
}
