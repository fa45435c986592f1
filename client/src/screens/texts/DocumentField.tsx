import { mdiClose, mdiFileDocumentOutline, mdiPaperclip } from "@mdi/js";
import { MEDIA_LIMITS } from "@yearbook/common/limits/media";
import { sizeInWords } from "@yearbook/common/rules/fileSizes";
import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import { Card } from "../../components/cards/Card";
import { Row } from "../../components/cards/Row";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { WriteNotices } from "../../components/feedback/WriteNotices";
import { Labelled } from "../../components/inputs/Labelled";
import { useErrorText } from "../../hooks/api/useErrorText";
import { isUnderWay, useUploadProgress, type Upload } from "../../hooks/api/useWrites";
import { showToast } from "../../hooks/prompts/toast";
import { useTextsText } from "../../translations/texts";

interface Props {
  /** Of the document that the text has. */
  name?: string;
  upload?: Upload;
  onPick: () => Promise<void>;
  onRemove: () => void;
}

/** Uploads a document as soon as it is picked, so that a wrong one is refused right here. */
export function DocumentField({ name, upload, onPick, onRemove }: Props) {
  const t = useTextsText();
  const errorText = useErrorText();
  const coming = upload && isUnderWay(upload) ? upload : undefined;
  const progress = useUploadProgress(coming?.id ?? "");
  const shownName = coming?.file.name ?? name;

  const hint = t("documentHint", { size: sizeInWords(MEDIA_LIMITS.documentBytes) });
  return (
    <Labelled label={t("document")} hint={hint}>
      {shownName === undefined ? (
        <Button
          variant="outlined"
          icon={mdiPaperclip}
          label={t("pickDocument")}
          onPress={() => onPick().catch((error: unknown) => showToast(errorText(error), "warn"))}
        />
      ) : (
        <Card flush>
          <Row
            icon={mdiFileDocumentOutline}
            label={shownName}
            detail={coming && t(coming.status === "waiting" ? "waiting" : "uploading")}
            trailing={<IconButton icon={mdiClose} label={t("removeDocument")} onPress={onRemove} />}
          />
        </Card>
      )}
      {coming && <ProgressBar label={t("uploading")} progress={progress} track="card" />}
      {upload?.status === "failed" && <WriteNotices writes={[upload]} />}
    </Labelled>
  );
}
