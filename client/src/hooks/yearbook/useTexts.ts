import * as api from "@yearbook/common/endpoints/media";
import type { TextEntry } from "@yearbook/common/schemas/media";
import type { ReplyCache } from "../../services/storage/replyCache";
import { useApiMutation } from "../api/useApiMutation";
import { useApiQuery } from "../api/useApiQuery";
import { useDownload } from "../api/useDownload";

const SAVING = {
  onSuccess: (text: TextEntry, cache: ReplyCache) =>
    cache.set(api.getText, { params: { id: text.id } }, text),
};

export const useTexts = () => useApiQuery(api.listTexts, {});

export const useText = (id: string) => useApiQuery(api.getText, { params: { id } });

export const useCreateText = () => useApiMutation(api.createText, SAVING);

export const useUpdateText = () => useApiMutation(api.updateText, SAVING);

export const useDeleteText = () => useApiMutation(api.deleteText);

export const useDocumentDownload = () => useDownload(api.getDocumentFile);
