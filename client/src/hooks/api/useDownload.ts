import { useMutation } from "@tanstack/react-query";
import type { Endpoint } from "@yearbook/common/endpoints/endpoint";
import { showToast } from "../prompts/toast";
import type { CallArgs } from "../../services/api/callArgs";
import { callForFile } from "../../services/api/http";
import { refreshAfterWrite } from "../../services/storage/queryClient";
import { saveBytes } from "../../services/files/saveFile";
import { useErrorText } from "./useErrorText";

export { SHARES_FILES } from "../../services/files/saveFile";

/**
 * Fetches a file that fits in memory, then opens the share sheet or, in a browser, saves it.
 * `run` shows a failure as a toast and resolves to whether it worked.
 */
export function useDownload<E extends Endpoint & { download: string }>(endpoint: E) {
  const errorText = useErrorText();
  const { mutateAsync, isPending, variables } = useMutation({
    mutationFn: async (args: CallArgs<E>) => saveBytes(await callForFile(endpoint, args)),
    onError: (error) => showToast(errorText(error), "warn"),
    onSettled: () => void refreshAfterWrite(),
  });
  const run = (args: CallArgs<E>) =>
    mutateAsync(args).then(
      () => true,
      () => false,
    );
  return { run, isPending, variables };
}
