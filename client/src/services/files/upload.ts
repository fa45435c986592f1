import type { Endpoint, OutputOf } from "@yearbook/common/endpoints/endpoint";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { sizeInWords } from "@yearbook/common/rules/fileSizes";
import { ApiError } from "../api/apiError";
import { withClass, type AnyArgs, type CallArgs } from "../api/callArgs";
import { send, type CallOptions } from "../api/http";
import type { PickedFile } from "./pickFiles";
import { currentClass } from "../account/session";

export type UploadEndpoint = Endpoint & Required<Pick<Endpoint, "upload">>;

/** An upload may take any time, as long as it moves. */
const STALL_MS = 90_000;

export function requireSizeFor({ upload: { maxBytes } }: UploadEndpoint, { size = 0 }: PickedFile) {
  if (size > maxBytes) throw new Refusal("too_large", { limit: sizeInWords(maxBytes) });
}

function formOf(fields: object, { file, uri, name, mimeType }: PickedFile): FormData {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(field, String(value));
  }
  if (file) form.append("file", file, name);
  else {
    // React Native's XMLHttpRequest reads such a part from the disk itself.
    const part = { uri, name, type: mimeType ?? "application/octet-stream" };
    form.append("file", part as unknown as Blob);
  }
  return form;
}

/** `call` for an endpoint that takes a file. */
export async function upload<E extends UploadEndpoint>(
  endpoint: E,
  file: PickedFile,
  args: CallArgs<E> & Pick<CallOptions, "idempotencyKey" | "onProgress">,
): Promise<OutputOf<E>> {
  requireSizeFor(endpoint, file);
  const { body = {}, ...rest } = withClass(endpoint, args as AnyArgs, currentClass()?.id);
  const stalled = new AbortController();
  const watch = () => setTimeout(() => stalled.abort(), STALL_MS);
  let timer = watch();
  function onProgress(share: number) {
    clearTimeout(timer);
    timer = watch();
    args.onProgress?.(share);
  }
  try {
    const options = { ...args, onProgress, signal: stalled.signal, timeoutMs: 0 };
    return (await send(endpoint, { ...rest, body: formOf(body, file) }, options)) as OutputOf<E>;
  } catch (error) {
    throw stalled.signal.aborted ? new ApiError("timeout", true) : error;
  } finally {
    clearTimeout(timer);
  }
}
