import {
  mdiCardAccountPhoneOutline,
  mdiFilePdfBox,
  mdiPackageVariant,
  mdiPrinterOutline,
  mdiTableLarge,
  mdiTrayArrowDown,
} from "@mdi/js";
import { spellDay } from "@yearbook/common/rules/printer/changeWords";
import { useEffect, useEffectEvent } from "react";
import { Button } from "../../components/buttons/Button";
import { Row } from "../../components/cards/Row";
import { RowGroup } from "../../components/cards/RowGroup";
import { Section } from "../../components/cards/Section";
import { EmptyState } from "../../components/feedback/EmptyState";
import { QueryView } from "../../components/feedback/QueryView";
import { Screen } from "../../components/screen/Screen";
import { GridCard } from "./GridCard";
import { ListEntry } from "./ListEntry";
import { Caption } from "../../components/text/Typography";
import { useOrdering } from "../../hooks/clothing/useRound";
import { useOverview } from "../../hooks/clothing/usePrinter";
import { useClassTime } from "../../hooks/account/useClassTime";
import { useCollection } from "../../hooks/clothing/useCollection";
import { useScreenLink } from "../../hooks/screen/useScreenLink";
import type { ScreenProps } from "../../routes/types";
import { useDateLocale } from "../../translations/dateLocale";
import { usePrinterText } from "../../translations/printer";
import { NotMadeItems } from "./NotMadeItems";
import { OverviewSummary } from "./OverviewSummary";
import { usePrinterActions } from "./usePrinterActions";

export default function OrderOverviewScreen({ navigation, route }: ScreenProps<"OrderOverview">) {
  const t = usePrinterText();
  const locale = useDateLocale();
  const when = useClassTime();
  const items = useCollection(route.params?.roundId).data ?? [];
  const query = useOverview(route.params?.roundId);
  const { phase, deadline, query: round } = useOrdering(route.params?.roundId);
  const linkTo = useScreenLink();
  const isClosed = phase === "closed";
  const actions = usePrinterActions(query.data);

  // Orders come in until the last second.
  const refetch = useEffectEvent(() => void query.refetch({ cancelRefetch: false }));
  useEffect(() => {
    if (isClosed) refetch();
  }, [isClosed]);

  // With every item dropped, the printer may still need a list that says so.
  const isEmpty = !query.data?.grids.length && !items.some(({ notMade }) => notMade);
  const footer = query.data && !isEmpty && (
    <Button
      label={linkTo("PrinterFiles").label}
      icon={mdiPrinterOutline}
      onPress={() => navigation.navigate("PrinterFiles", { roundId: query.data.roundId })}
    />
  );
  const notYet = deadline
    ? t("export.notBefore", { deadline: when(deadline) })
    : t("export.notOpened");

  return (
    <Screen footer={footer} onRefresh={() => Promise.all([query.refetch(), round.refetch()])}>
      <QueryView query={query}>
        {(overview) => {
          const { roundId, grids, lists, details } = overview;
          if (isEmpty) {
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
          const given = [contact.split("\n")[0], deliveryDate && spellDay(deliveryDate, locale)];
          return (
            <>
              <OverviewSummary overview={overview} phase={phase} />
              {grids.map((grid) => (
                <GridCard
                  key={grid.itemId}
                  grid={grid}
                  roundId={roundId}
                  closedItem={isClosed ? items.find(({ id }) => id === grid.itemId) : undefined}
                />
              ))}
              <NotMadeItems items={items} />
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
              </RowGroup>
              <Section title={t("export.ours")}>
                <RowGroup>
                  <Row
                    icon={mdiPackageVariant}
                    label={t("export.handOut")}
                    detail={t("export.handOutDetail")}
                    onPress={() => navigation.navigate("HandOut", { roundId })}
                  />
                </RowGroup>
                <Button
                  variant="outlined"
                  label={t("export.button")}
                  icon={mdiTrayArrowDown}
                  disabled={!isClosed}
                  busy={actions.isExporting}
                  onPress={actions.exportAll}
                />
                {phase !== "loading" && (
                  <Caption className="px-1">{isClosed ? t("export.contents") : notYet}</Caption>
                )}
              </Section>
              {lists.length > 0 && (
                <RowGroup title={t("lists.title")}>
                  {lists.map((list) => (
                    <ListEntry key={list.number} list={list} />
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
