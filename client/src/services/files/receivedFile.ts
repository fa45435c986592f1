import type { AxiosResponse } from "axios";

export interface ReceivedFile {
  name: string;
  mediaType: string;
  bytes: ArrayBuffer;
}

export interface LinkOptions {
  signal?: AbortSignal;
  onProgress?: (bytes: number) => void;
}

function fileNameIn(disposition: string): string {
  const encoded = /filename\*=UTF-8''([^;]+)$/i.exec(disposition)?.[1];
  if (encoded) return decodeURIComponent(encoded);
  const plain = /filename="?(.+?)"?$/.exec(disposition)?.[1];
  return plain?.replace(/\\(.)/g, "$1") ?? "download";
}

export const receivedFile = ({ data, headers }: AxiosResponse): ReceivedFile => ({
  name: fileNameIn(String(headers["content-disposition"])),
  mediaType: String(headers["content-type"]).replace(/;.*/, ""),
  bytes: data as ArrayBuffer,
});

/** A refusal also arrives as bytes when a file was asked for. */
export function refusalBody({ data, headers }: AxiosResponse): unknown {
  const isJsonBytes = data instanceof ArrayBuffer && /json/.test(String(headers["content-type"]));
  return isJsonBytes ? JSON.parse(new TextDecoder().decode(data)) : data;
}
