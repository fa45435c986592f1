import {
  mdiDownload,
  mdiFileDelimitedOutline,
  mdiFileExcelOutline,
  mdiFileUploadOutline,
} from "@mdi/js";
import { Button } from "../../components/buttons/Button";
import { Row } from "../../components/cards/Row";
import { RowGroup } from "../../components/cards/RowGroup";
import { Section } from "../../components/cards/Section";
import { Notice } from "../../components/feedback/Notice";
import { showToast } from "../../hooks/prompts/toast";
import { Icon } from "../../components/icons/Icon";
import { Screen } from "../../components/screen/Screen";
import { ImportFindings } from "./ImportFindings";
import { Body, Label } from "../../components/text/Typography";
import { useMottoExport } from "../../hooks/mottos/useCuration";
import { isRefusal, useErrorText } from "../../hooks/api/useErrorText";
import { useMottoImport } from "../../hooks/mottos/useMottoImport";
import { useOperatorText } from "../../translations/operator";

const FORMAT_ICONS = { xlsx: mdiFileExcelOutline, csv: mdiFileDelimitedOutline };

export function MottoFilesScreen() {
  const t = useOperatorText();
  const errorText = useErrorText();
  const download = useMottoExport();
  const { file, preview, error, isBusy, choose, check, apply } = useMottoImport();
  const count = preview?.counts.wrong === 0 ? preview.counts.added + preview.counts.changed : 0;
  const mayWorkNextTime = !isRefusal(error) || isRefusal(error, "import_outdated");

  async function importAll() {
    if (await apply()) showToast(t("import.done", { count }));
  }

  return (
    <Screen
      footer={
        count > 0 && (
          <Button label={t("import.apply", { count })} busy={isBusy} onPress={importAll} />
        )
      }
    >
      <RowGroup title={t("export.title")}>
        {(["xlsx", "csv"] as const).map((format) => (
          <Row
            key={format}
            icon={FORMAT_ICONS[format]}
            label={t(`export.${format}`)}
            trailing={<Icon path={mdiDownload} tone="muted" />}
            onPress={() => download.isPending || download.run({ query: { format } })}
          />
        ))}
      </RowGroup>
      <Section title={t("import.title")}>
        {file ? <Label>{file.name}</Label> : <Body tone="muted">{t("import.text")}</Body>}
        <Button
          variant={file ? "outlined" : "filled"}
          icon={mdiFileUploadOutline}
          label={t(file ? "import.chooseAgain" : "import.choose")}
          busy={isBusy && !preview}
          disabled={isBusy && !!preview}
          onPress={choose}
        />
      </Section>
      {error !== undefined && (
        <Notice mood="warn" text={errorText(error)}>
          {file && mayWorkNextTime && (
            <Button
              compact
              variant="outlined"
              label={t("import.recheck")}
              onPress={() => check()}
            />
          )}
        </Notice>
      )}
      {preview && <ImportFindings preview={preview} />}
    </Screen>
  );
}
