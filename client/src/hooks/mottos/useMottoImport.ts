import { importMottos } from "@yearbook/common/endpoints/mottos";
import type { ImportPreview } from "@yearbook/common/schemas/mottos";
import { useState } from "react";
import { refreshAfterWrite } from "../../services/storage/queryClient";
import { useUpload, type PickedFile } from "../api/useUpload";

// Systems disagree about the media type of CSV, and the server judges by content anyway.
const ANY_FILE = ["*/*"];

interface State {
  file?: PickedFile;
  preview?: ImportPreview;
  error?: unknown;
}

/** Pick a file, see its preview, apply it. After a failure `check` previews the same file again. */
export function useMottoImport() {
  const { pick, send, progress } = useUpload(importMottos, ANY_FILE);
  const [{ file, preview, error }, setState] = useState<State>({});

  async function check(picked = file) {
    if (!picked) return;
    setState({ file: picked });
    await send(picked, {}).then(
      (preview) => setState({ file: picked, preview }),
      (error: unknown) => setState({ file: picked, error }),
    );
  }

  const choose = () =>
    pick().then(
      (picked) => picked && check(picked),
      (error: unknown) => setState({ error }),
    );

  /** Resolves to whether it was imported. */
  async function apply(): Promise<boolean> {
    if (!file || !preview) return false;
    try {
      await send(file, { body: { apply: preview.version } });
      setState({});
      return true;
    } catch (error) {
      setState({ file, error });
      return false;
    } finally {
      void refreshAfterWrite();
    }
  }

  return { file, preview, error, isBusy: progress !== undefined, choose, check, apply };
}
