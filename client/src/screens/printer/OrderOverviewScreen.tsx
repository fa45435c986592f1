import {
  mdiCardAccountPhoneOutline,
  mdiFilePdfBox,
  mdiPackageVariant,
  mdiTableLarge,
  mdiTrayArrowDown,
} from "@mdi/js";
import { spellDay } from "@yearbook/common/rules/printer/changeWords";
import { formatInstant } from "@yearbook/common/rules/timeZones";
import { useEffect, useEffectEvent } from "react";
import { Button } from "../../components/buttons/Button";
import { Row } from "../../components/cards/Row";
import { RowGroup } from "../../components/cards/RowGroup";
import { EmptyState } from "../../components/feedback/EmptyState";
import { QueryView } from "../../components/feedback/QueryView";
import { Screen } from "../../components/screen/Screen";
import { GridCard } from "./GridCard";
import { ListEntry } from "./ListEntry";
import { Caption } from "../../components/text/Typography";
import { useOrdering } from "../../hooks/clothing/useRound";
import { useOverview } from "../../hooks/clothing/usePrinter";
import { useCurrentClass } from "../../hooks/account/useSession";
import type { ScreenProps } from "../../routes/types";
import { useLanguage } from "../../translations/i18n";
import { usePrinterText } from "../../translations/printer";
import { OverviewSummary } from "./OverviewSummary";
import { usePrinterActions } from "./usePrinterActions";

export default function OrderOverviewScreen({ navigation, route }: ScreenProps<"OrderOverview">) {
  const t = usePrinterText();
  const language = useLanguage();
  const { timeZone } = useCurrentClass();
  const query = useOverview(route.params?.roundId);
  const { phase, deadline, query: round } = useOrdering(route.params?.roundId);
  const isClosed = phase === "closed";
  const actions = usePrinterActions(query.data);

  // Orders come in until the last second.
  const refetch = useEffectEvent(() => void query.refetch({ cancelRefetch: false }));
  useEffect(() => {
    if (isClosed) refetch();
  }, [isClosed]);

  const footer = !!query.data?.grids.length && (
    <>
      <Button
        label={t("export.button")}
        icon={mdiTrayArrowDown}
        disabled={!isClosed}
        busy={actions.isExporting}
        onPress={actions.exportAll}
      />
      {!isClosed && phase !== "loading" && (
        <Caption className="text-center">
          {deadline
            ? t("export.notBefore", {
                deadline: formatInstant(deadline, timeZone, language, "short"),
              })
            : t("export.notOpened")}
        </Caption>
      )}
    </>
  );

  return (
    <Screen footer={footer} onRefresh={() => Promise.all([query.refetch(), round.refetch()])}>
      <QueryView query={query}>
        {(overview) => {
          const { roundId, grids, lists, details } = overview;
          if (grids.length === 0) {
            const toCollection = () =>
              navigation.navigate("Tabs", { screen: "Clothing" }, { pop: true });
            return (
              <EmptyState
                icon={mdiTableLarge}
                title={t("overview.emptyTitle")}
                text={t("overview.emptyText")}
                action={{ label: t("overview.emptyAction"), onPress: toCollection }}
              />
            );
          }
          const { contact, deliveryDate } = details;
          const given = [
            contact.split("\n")[0],
            deliveryDate && spellDay(deliveryDate, language),
          ];
          return (
            <>
              <OverviewSummary overview={overview} phase={phase} />
              {grids.map((grid) => (
                <GridCard key={grid.itemId} grid={grid} roundId={roundId} />
              ))}
              <RowGroup title={t("export.title")}>
                <Row
                  icon={mdiCardAccountPhoneOutline}
                  label={t("export.details")}
                  detail={given.filter(Boolean).join(" · ") || t("export.noDetails")}
                  onPress={() => navigation.navigate("PrinterDetails", { roundId })}
                />
                {isClosed && (
                  <Row
                    icon={mdiFilePdfBox}
                    label={t("export.sheet")}
                    detail={t(actions.isSharingSheet ? "export.preparing" : "export.sheetDetail")}
                    onPress={() => actions.isSharingSheet || actions.shareSheet()}
                  />
                )}
                <Row
                  icon={mdiPackageVariant}
                  label={t("export.handOut")}
                  detail={t("export.handOutDetail")}
                  onPress={() => navigation.navigate("HandOut", { roundId })}
                />
              </RowGroup>
              <Caption className="px-1">
                {t("export.contents", { count: overview.backPrintNames })}
              </Caption>
              {lists.length > 0 && (
                <RowGroup title={t("lists.title")}>
                  {lists.map((list) => (
                    <ListEntry key={list.number} list={list} timeZone={timeZone} />
                  ))}
                </RowGroup>
              )}
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
