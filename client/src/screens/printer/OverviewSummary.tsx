import { mdiCheck, mdiClockOutline, mdiHistory, mdiLockOutline } from "@mdi/js";
import { formatEuros } from "@yearbook/common/rules/money";
import type { Overview } from "@yearbook/common/schemas/printer";
import { View } from "react-native";
import { Badge } from "../../components/feedback/Badge";
import { Notice } from "../../components/feedback/Notice";
import { ChangeLines } from "../../components/printer/ChangeLines";
import { Body, Caption, Display } from "../../components/text/Typography";
import { useLanguage } from "../../translations/i18n";
import { usePrinterText } from "../../translations/printer";
import { unavailablePieces } from "./usePrinterActions";

interface Props {
  overview: Overview;
  /** Undefined until it is known. */
  deadline: string | null | undefined;
  isClosed: boolean;
}

/** The totals, and whatever an organiser must know before sending anything to the printer. */
export function OverviewSummary({ overview, deadline, isClosed }: Props) {
  const t = usePrinterText();
  const value = formatEuros(overview.valueCents, useLanguage());
  const [newest] = overview.lists;
  const changes = overview.changesSinceLastList;
  const lacking = unavailablePieces(overview);
  const state = isClosed ? "closed" : deadline ? "open" : "notOpened";
  return (
    <>
      <View className="gap-1 px-1">
        <Display>{t("pieces", { count: overview.pieces })}</Display>
        <Body tone="muted">{`${t("people", { count: overview.people })} · ${value}`}</Body>
        <View className="mt-1 flex-row flex-wrap gap-2">
          {deadline !== undefined && (
            <Badge
              icon={isClosed ? mdiLockOutline : mdiClockOutline}
              label={t(`overview.${state}`)}
            />
          )}
          {newest && !changes && (
            <Badge
              mood="success"
              icon={mdiCheck}
              label={t("lists.currentTitle", { number: newest.number })}
            />
          )}
        </View>
      </View>
      {lacking > 0 && (
        <Notice
          mood="warn"
          title={t("unavailable.title", { count: lacking })}
          text={t("unavailable.text")}
        />
      )}
      {newest && changes && (
        <Notice icon={mdiHistory} title={t("lists.outdatedTitle", { number: newest.number })}>
          <ChangeLines changes={changes} />
          <Caption>{t("lists.next", { number: newest.number + 1 })}</Caption>
        </Notice>
      )}
    </>
  );
}
