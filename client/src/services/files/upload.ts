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

type UploadOptions = Pick<CallOptions, "idempotencyKey" | "onProgress">;

/** `send` for an endpoint that takes a file. */
export async function sendFile(
  route: Pick<Endpoint, "method" | "path">,
  file: PickedFile,
  { body = {}, ...rest }: AnyArgs,
  options: UploadOptions,
): Promise<unknown> {
  const stalled = new AbortController();
  const watch = () => setTimeout(() => stalled.abort(), STALL_MS);
  let timer = watch();
  function onProgress(share: number) {
    clearTimeout(timer);
    timer = watch();
    options.onProgress?.(share);
  }
  try {
    const watched = { ...options, onProgress, signal: stalled.signal, timeoutMs: 0 };
    return await send(route, { ...rest, body: formOf(body, file) }, watched);
  } catch (error) {
    throw stalled.signal.aborted ? new ApiError("timeout", true) : error;
  } finally {
    clearTimeout(timer);
  }
}

/** `call` for an endpoint that takes a file. */
export async function upload<E extends UploadEndpoint>(
  endpoint: E,
  file: PickedFile,
  args: CallArgs<E> & UploadOptions,
) {
  requireSizeFor(endpoint, file);
  const filled = withClass(endpoint, args as AnyArgs, currentClass()?.id);
  return (await sendFile(endpoint, file, filled, args)) as OutputOf<E>;
}
