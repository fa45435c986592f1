import {
  mdiAlert,
  mdiAlertCircleOutline,
  mdiFileDocumentOutline,
  mdiAccountMultipleOutline,
  mdiTrayArrowDown,
  mdiTshirtCrewOutline,
  mdiVectorCurve,
} from "@mdi/js";
import { createPrinterPack } from "@yearbook/common/endpoints/prints";
import type { Checked } from "@yearbook/common/schemas/prints";
import { Button } from "../../components/buttons/Button";
import { Row } from "../../components/cards/Row";
import { RowGroup } from "../../components/cards/RowGroup";
import { Notice } from "../../components/feedback/Notice";
import { QueryView } from "../../components/feedback/QueryView";
import { Screen } from "../../components/screen/Screen";
import { Caption } from "../../components/text/Typography";
import { SHARES_FILES, useDownload } from "../../hooks/api/useDownload";
import { useOrdering } from "../../hooks/clothing/useRound";
import { usePrinterCheck } from "../../hooks/prints/usePrints";
import { showToast } from "../../hooks/prompts/toast";
import type { ScreenProps } from "../../routes/types";
import { usePrintsText } from "../../translations/prints";
import { useMending } from "./useMending";

const CONTENTS = [
  ["sheet", mdiFileDocumentOutline],
  ["proof", mdiTshirtCrewOutline],
  ["artwork", mdiVectorCurve],
  ["texts", mdiAccountMultipleOutline],
] as const;

export default function PrinterFilesScreen({ route }: ScreenProps<"PrinterFiles">) {
  const t = usePrintsText();
  const roundId = route.params?.roundId;
  const check = usePrinterCheck(roundId);
  const { phase, query: round } = useOrdering(roundId);
  const pack = useDownload(createPrinterPack);
  const mend = useMending(roundId);
  const isBlocked = check.data?.items.some(({ blocks }) => blocks);
  const isEarly = phase === "open" || phase === "notOpened";

  async function download() {
    const isSaved = await pack.run({ query: { roundId: round.data?.id } });
    if (isSaved && !SHARES_FILES) showToast(t("files.done"));
  }

  const group = (title: string, findings: Checked[]) =>
    findings.length > 0 && (
      <RowGroup title={title}>
        {findings.map((finding) => {
          const { code, itemId, itemName, position, message, blocks } = finding;
          const subject = [itemName, position && t(`positions.${position}`)].filter(Boolean);
          return (
            <Row
              key={`${code} ${itemId} ${position} ${message}`}
              icon={blocks ? mdiAlert : mdiAlertCircleOutline}
              tone={blocks ? "warn" : undefined}
              label={subject.join(" · ") || message}
              detail={subject.length > 0 ? message : undefined}
              onPress={() => mend(finding)}
            />
          );
        })}
      </RowGroup>
    );

  const footer = check.data && (
    <>
      <Button
        icon={mdiTrayArrowDown}
        label={t(SHARES_FILES ? "files.share" : "files.download")}
        disabled={phase !== "closed" || isBlocked}
        busy={pack.isPending}
        onPress={download}
      />
      {(isBlocked || isEarly) && (
        <Caption className="text-center">{t(isBlocked ? "files.blocked" : "files.early")}</Caption>
      )}
    </>
  );

  return (
    <Screen footer={footer} onRefresh={check.refetch}>
      <QueryView query={check}>
        {({ items }) => (
          <>
            {items.length === 0 && (
              <Notice mood="success" title={t("files.fine")} text={t("files.fineText")} />
            )}
            {group(
              t("files.mend"),
              items.filter(({ blocks }) => blocks),
            )}
            {group(
              t("files.doubtful"),
              items.filter(({ blocks }) => !blocks),
            )}
            <RowGroup title={t("files.contents")}>
              {CONTENTS.map(([file, icon]) => (
                <Row
                  key={file}
                  icon={icon}
                  label={t(`files.${file}`)}
                  detail={t(`files.${file}Detail`)}
                />
              ))}
            </RowGroup>
            <Caption className="px-1">{t("files.private")}</Caption>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
