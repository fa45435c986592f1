import { mdiClose, mdiFileOutline, mdiImageOutline, mdiTrayArrowDown, mdiUpload } from "@mdi/js";
import { getPrintFile } from "@yearbook/common/endpoints/prints";
import type { PrintFile } from "@yearbook/common/schemas/prints";
import { View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { IconButton } from "../../../components/buttons/IconButton";
import { Card } from "../../../components/cards/Card";
import { Row } from "../../../components/cards/Row";
import { useField } from "../../../components/fields/useField";
import { Labelled } from "../../../components/inputs/Labelled";
import { useDownload } from "../../../hooks/api/useDownload";
import type { usePrintFile } from "../../../hooks/prints/usePrintFile";
import { usePrintsText } from "../../../translations/prints";
import type { PrintForm } from "./usePrintForm";

interface Props {
  form: PrintForm;
  kind: PrintFile["kind"];
  upload: ReturnType<typeof usePrintFile>;
}

export function FileField({ form, kind, upload }: Props) {
  const t = usePrintsText();
  const { value, onChange, error } = useField({ form, name: kind });
  const file = value as PrintFile | null;
  const download = useDownload(getPrintFile);
  const isPicture = kind === "picture";
  async function choose() {
    const uploaded = await upload.choose();
    if (uploaded) onChange(uploaded);
  }
  return (
    <Labelled
      label={t(`editor.${kind}`)}
      optional={!isPicture}
      hint={t(`editor.${kind}Hint`)}
      error={upload.error ?? error}
    >
      {file ? (
        <Card flush>
          <Row
            icon={isPicture ? mdiImageOutline : mdiFileOutline}
            label={file.name}
            detail={isPicture ? `${file.width} × ${file.height} px` : undefined}
            trailing={
              <View className="-mr-3 flex-row">
                <IconButton
                  icon={mdiTrayArrowDown}
                  label={t("editor.download", { name: file.name })}
                  disabled={download.isPending}
                  onPress={() => download.run({ params: { id: file.id } })}
                />
                <IconButton
                  icon={mdiClose}
                  label={t("editor.takeOff", { name: file.name })}
                  onPress={() => onChange(null)}
                />
              </View>
            }
          />
        </Card>
      ) : (
        <Button
          variant="outlined"
          icon={mdiUpload}
          label={t(`editor.${kind}Choose`)}
          busy={upload.isBusy}
          onPress={choose}
        />
      )}
    </Labelled>
  );
}
