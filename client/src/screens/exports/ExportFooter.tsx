import { mdiTrayArrowDown } from "@mdi/js";
import { Button } from "../../components/buttons/Button";
import { Notice } from "../../components/feedback/Notice";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { Caption } from "../../components/text/Typography";
import { SHARES_FILES } from "../../hooks/api/useDownload";
import { useErrorText } from "../../hooks/api/useErrorText";
import type { useExportDownload } from "../../hooks/yearbook/useExportDownload";
import { useExportsText } from "../../translations/exports";
import { useKitText } from "../../translations/kit";

interface Props {
  download: ReturnType<typeof useExportDownload>;
  hasChoice: boolean;
  onStart: () => unknown;
}

const megabytes = (bytes: number) => Math.ceil(bytes / 1_000_000);

/** The export button, or the progress while a download runs, and how the last one ended. */
export function ExportFooter({ download, hasChoice, onStart }: Props) {
  const t = useExportsText();
  const kit = useKitText();
  const errorText = useErrorText();
  const { progress, error } = download;

  if (download.isPending) {
    const status = progress
      ? t("progress", { done: megabytes(progress.bytes), total: megabytes(progress.total) })
      : t("preparing");
    return (
      <>
        <ProgressBar
          progress={progress ? progress.bytes / progress.total : 0}
          label={status}
          track="card"
        />
        <Caption className="text-center">{status}</Caption>
        <Button variant="outlined" label={kit("cancel")} onPress={download.cancel} />
      </>
    );
  }
  return (
    <>
      {error && <Notice mood="warn" text={download.brokeOff ? t("brokeOff") : errorText(error)} />}
      {download.isSuccess && !SHARES_FILES && <Notice mood="success" text={t("started")} />}
      <Button label={t("export")} icon={mdiTrayArrowDown} disabled={!hasChoice} onPress={onStart} />
    </>
  );
}
