import { getDocumentAsync } from "expo-document-picker";

export interface PickedFile {
  name: string;
  uri: string;
  size?: number;
  mimeType?: string;
  /** In the browser only. */
  file?: Blob;
}

/** Opens the system's file picker for these media types. Empty if it is cancelled. */
export async function pickFiles(types: string[], multiple = false): Promise<PickedFile[]> {
  return (await getDocumentAsync({ type: types, multiple, base64: false })).assets ?? [];
}
