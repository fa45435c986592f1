import { open, rm, writeFile, type FileHandle } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Multipart, MultipartFile } from "@fastify/multipart";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { sizeInWords } from "@yearbook/common/rules/fileSizes";
import type { FastifyRequest } from "fastify";
import { randomToken } from "../adapters/secrets";
import type { Upload } from "../controllers/call";
import { inUploadQueue } from "./uploadQueue";

const unreadable = (cause: string) => new Refusal("invalid_input", { cause });

/** A file without a name, so that not even a crash leaves half an upload behind. */
async function openSpool(): Promise<FileHandle> {
  const path = join(tmpdir(), `yearbook-upload-${randomToken(16)}`);
  const spool = await open(path, "wx+", 0o600);
  await rm(path);
  return spool;
}

async function* chunksOf({ file }: MultipartFile, maxBytes: number): AsyncGenerator<Buffer> {
  // Past the limit the parser falls silent until the part ends, however long that takes.
  file.once("limit", () => file.destroy());
  try {
    if (!file.truncated) yield* file;
  } catch {
    if (!file.truncated) throw unreadable("file: the upload broke off");
  }
  if (file.truncated) throw new Refusal("too_large", { limit: sizeInWords(maxBytes) });
}

async function nextFile(parts: AsyncIterator<Multipart>): Promise<MultipartFile | undefined> {
  try {
    let part = await parts.next();
    while (!part.done && part.value.type !== "file") part = await parts.next();
    return part.value;
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw code === "FST_FILES_LIMIT" ? new Refusal("one_file_per_request") : unreadable(message);
  }
}

/** Reads a multipart request up to the start of its file. */
export async function openUpload(request: FastifyRequest, userId: string, maxBytes: number) {
  if (!request.isMultipart()) {
    throw new Refusal("wrong_content_type", { expected: "multipart/form-data" });
  }
  // A refused upload is read to its end, or the client would see a reset instead of the reason.
  const discardRest = () => void request.raw.unpipe().resume();
  const parts = request.parts({
    limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 4096 },
  });
  const part = await nextFile(parts)
    .then((first) => {
      if (first?.fieldname !== "file") throw unreadable("file: is missing");
      return first;
    })
    .catch((error: unknown) => {
      discardRest();
      throw error;
    });

  const fields = Object.fromEntries(
    Object.values(part.fields)
      .flat()
      .flatMap((field) => (field?.type === "field" ? [[field.fieldname, field.value]] : [])),
  );

  // The file waits on disk, so a slow sender holds neither memory nor a turn.
  const use: Upload["use"] = (work) =>
    inUploadQueue(userId, async (inTurn) => {
      const spool = await openSpool();
      try {
        await writeFile(spool, chunksOf(part, maxBytes));
        // Reaches the end of the form, or refuses a second file.
        await nextFile(parts);
        return await inTurn(async () => {
          const bytes = Buffer.alloc((await spool.stat()).size);
          await spool.read({ buffer: bytes, position: 0 });
          return work(bytes);
        });
      } finally {
        await spool.close();
      }
    });

  const file: Upload = { name: part.filename ?? "", use };
  return { fields, file, discardRest };
}
