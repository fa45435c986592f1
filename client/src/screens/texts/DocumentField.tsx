import { mdiClose, mdiFileDocumentOutline, mdiPaperclip } from "@mdi/js";
import { MEDIA_LIMITS } from "@yearbook/common/limits/media";
import { sizeInWords } from "@yearbook/common/rules/fileSizes";
import { useState } from "react";
import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import { Card } from "../../components/cards/Card";
import { Row } from "../../components/cards/Row";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { Labelled } from "../../components/inputs/Labelled";
import { useErrorText } from "../../hooks/api/useErrorText";
import type { useDocumentUpload } from "../../hooks/yearbook/useTexts";
import { useTextsText } from "../../translations/texts";

export interface Attachment {
  id: string;
  name: string;
}

interface Props {
  upload: ReturnType<typeof useDocumentUpload>;
  value: Attachment | null;
  onChange: (document: Attachment | null) => void;
}

/** Uploads a document as soon as it is picked, so that a wrong one is refused right here. */
export function DocumentField({ upload, value, onChange }: Props) {
  const t = useTextsText();
  const errorText = useErrorText();
  const [error, setError] = useState<string>();
  const isSending = upload.progress !== undefined;

  async function pick() {
    setError(undefined);
    try {
      const file = await upload.pick();
      if (file) onChange(await upload.send(file, { body: { name: file.name } }));
    } catch (failure) {
      setError(errorText(failure));
    }
  }

  const hint = t("documentHint", { size: sizeInWords(MEDIA_LIMITS.documentBytes) });
  return (
    <Labelled label={t("document")} hint={hint} error={error}>
      {value ? (
        <Card flush>
          <Row
            icon={mdiFileDocumentOutline}
            label={value.name}
            trailing={
              <IconButton
                icon={mdiClose}
                label={t("removeDocument")}
                onPress={() => onChange(null)}
              />
            }
          />
        </Card>
      ) : (
        <Button
          variant="outlined"
          icon={mdiPaperclip}
          label={t("pickDocument")}
          busy={isSending}
          onPress={pick}
        />
      )}
      {isSending && (
        <ProgressBar label={t("uploading")} progress={upload.progress ?? 0} track="card" />
      )}
    </Labelled>
  );
}
