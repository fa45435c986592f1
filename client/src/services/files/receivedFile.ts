import type { AxiosResponse } from "axios";
import { parse } from "content-disposition";

export interface ReceivedFile {
  name: string;
  mediaType: string;
  bytes: ArrayBuffer;
}

export interface LinkOptions {
  signal?: AbortSignal;
  onProgress?: (bytes: number) => void;
}

const fileNameIn = (disposition?: string) =>
  (disposition && parse(disposition).parameters.filename) || "download";

export const receivedFile = ({ data, headers }: AxiosResponse): ReceivedFile => ({
  name: fileNameIn(headers["content-disposition"] as string | undefined),
  mediaType: String(headers["content-type"]).replace(/;.*/, ""),
  bytes: data as ArrayBuffer,
});

/** A refusal also arrives as bytes when a file was asked for. */
export function refusalBody({ data, headers }: AxiosResponse): unknown {
  const isJsonBytes = data instanceof ArrayBuffer && /json/.test(String(headers["content-type"]));
  return isJsonBytes ? JSON.parse(new TextDecoder().decode(data)) : data;
}
