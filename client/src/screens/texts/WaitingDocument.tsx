import { mdiPaperclip } from "@mdi/js";
import { Button } from "../../components/buttons/Button";
import { Notice } from "../../components/feedback/Notice";
import { WriteNotices } from "../../components/feedback/WriteNotices";
import type { Upload } from "../../hooks/api/useWrites";
import { useTextsText } from "../../translations/texts";

/** Leads back to the form that was left with a document on its way. */
export function WaitingDocument({ upload, onOpen }: { upload: Upload; onOpen: () => void }) {
  const t = useTextsText();
  if (upload.status === "failed") return <WriteNotices writes={[upload]} />;
  return (
    <Notice icon={mdiPaperclip} text={t("notHandedIn", { name: upload.file.name })}>
      <Button compact variant="outlined" label={t("finish")} onPress={onOpen} />
    </Notice>
  );
}
