import { refusalText } from "@yearbook/common/refusals/refusal";
import { EXPORT_KINDS, type ExportKind } from "@yearbook/common/schemas/exports";
import { useState } from "react";
import { Button } from "../../components/buttons/Button";
import { RowGroup } from "../../components/cards/RowGroup";
import { Toggle } from "../../components/inputs/Toggle";
import { Screen } from "../../components/screen/Screen";
import { Body, Caption } from "../../components/text/Typography";
import { useOrdering } from "../../hooks/clothing/useRound";
import { useExportDownload } from "../../hooks/yearbook/useExportDownload";
import { useOverview } from "../../hooks/clothing/usePrinter";
import { useExportsText } from "../../translations/exports";
import { useLanguage } from "../../translations/i18n";
import { useUnavailableWarning } from "../printer/usePrinterActions";
import { ExportFooter } from "./ExportFooter";

export default function ExportCentreScreen() {
  const t = useExportsText();
  const language = useLanguage();
  const download = useExportDownload();
  const isClosed = useOrdering().phase === "closed";
  const [ticked, setTicked] = useState<readonly ExportKind[]>([]);
  const offered = EXPORT_KINDS.filter((kind) => kind !== "orders" || isClosed);
  const chosen = offered.filter((kind) => ticked.includes(kind));
  const hasOrders = chosen.includes("orders");
  const acceptsUnavailable = useUnavailableWarning(useOverview(undefined, hasOrders).data);
  const hasAll = chosen.length === offered.length;

  function choose(kinds: readonly ExportKind[]) {
    if (!download.isPending) download.reset();
    setTicked(kinds);
  }

  async function start() {
    if (!hasOrders || (await acceptsUnavailable())) download.start(chosen);
  }

  return (
    <Screen
      footer={<ExportFooter download={download} hasChoice={chosen.length > 0} onStart={start} />}
    >
      <Body tone="muted">{t("intro")}</Body>
      <RowGroup
        title={t("choose")}
        action={
          <Button
            compact
            variant="text"
            label={t(hasAll ? "none" : "all")}
            onPress={() => choose(hasAll ? [] : offered)}
          />
        }
      >
        {EXPORT_KINDS.map((kind) => (
          <Toggle
            key={kind}
            inset
            kind="checkbox"
            label={t(`kinds.${kind}`)}
            detail={t(`holds.${kind}`)}
            disabled={!offered.includes(kind)}
            value={chosen.includes(kind)}
            onChange={(isOn) =>
              choose(isOn ? [...chosen, kind] : chosen.filter((other) => other !== kind))
            }
          />
        ))}
      </RowGroup>
      {!isClosed && (
        <Caption className="px-1">{refusalText("export_before_deadline", language)}</Caption>
      )}
    </Screen>
  );
}
