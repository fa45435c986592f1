import { uploadDocument } from "@yearbook/common/endpoints/media";
import { DOCUMENT_FORMATS } from "@yearbook/common/schemas/media";
import { useEffect } from "react";
import { pickFiles } from "../../services/files/pickFiles";
import { queueUpload } from "../../services/writes/writes";
import { discardWrite, useWrites, type Upload } from "../api/useWrites";

/**
 * The document that was picked for a text, or with no `textId` for a new one. It is kept until one
 * of `texts` has it or it is discarded, so the form finds it again after Back or a restart.
 */
export function useDocumentUpload(textId?: string, texts: { fileId: string | null }[] = []) {
  const form = textId ?? "newText";
  const upload = useWrites(uploadDocument, form).at(-1) as Upload | undefined;
  const isHandedIn = texts.some(({ fileId }) => fileId === upload?.savedId);
  useEffect(() => {
    if (upload && isHandedIn) void discardWrite(upload.id);
  }, [upload, isHandedIn]);

  const discard = () => upload && discardWrite(upload.id);

  async function pick() {
    const [file] = await pickFiles(Object.values(DOCUMENT_FORMATS));
    if (!file) return;
    await discard();
    await queueUpload(uploadDocument, file, { body: { name: file.name } }, form);
  }

  return { upload: isHandedIn ? undefined : upload, pick, discard };
}
