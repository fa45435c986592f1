import { mdiAccountSearchOutline, mdiCheckAll, mdiPackageVariant } from "@mdi/js";
import type { HandOut } from "@yearbook/common/schemas/printer";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { WriteNotices } from "../../components/feedback/WriteNotices";
import { ChoiceChips } from "../../components/inputs/ChoiceChips";
import { SearchBox } from "../../components/inputs/SearchBox";
import { ListScreen } from "../../components/screen/ListScreen";
import { searchPeople } from "../../components/pickers/searchPeople";
import { listedName, ParcelCard } from "./ParcelCard";
import { Caption, Label } from "../../components/text/Typography";
import { isHandedOut, useHandOuts, type Line } from "../../hooks/clothing/useHandOuts";
import { useOverview } from "../../hooks/clothing/usePrinter";
import { useRoundName } from "../../hooks/clothing/useRounds";
import { ignoreSecondTap } from "../../hooks/screen/secondTap";
import { useLasts } from "../../hooks/screen/useLasts";
import type { ScreenProps } from "../../routes/types";
import { useKitText } from "../../translations/kit";
import { usePrinterText } from "../../translations/printer";

const FILTERS = ["all", "waiting", "done"] as const;

export default function HandOutScreen({ route }: ScreenProps<"HandOut">) {
  const t = usePrinterText();
  const kit = useKitText();
  const roundId = route.params?.roundId;
  const { query, people = [], setHandedOut, unsent, failed } = useHandOuts(roundId);
  const overview = useOverview(roundId).data;
  const roundName = useRoundName(overview?.roundId);
  const isPartDelivery = overview?.grids.some(({ ready }) => ready);
  const awaited = isPartDelivery ? overview?.grids.filter(({ ready }) => !ready) : undefined;
  const awaitedIds = awaited?.map(({ itemId }) => itemId) ?? [];
  const isLate = useLasts(unsent > 0);
  const [typed, setTyped] = useState("");
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>("all");
  // A tapped card stays where it is until the list is asked for anew, or the next would slide under
  // the finger.
  const [tapped, setTapped] = useState<string[]>([]);
  const [lastTicked, setLastTicked] = useState<string[]>([]);

  const save = (person: HandOut, lines: Line[], handedOut: boolean) =>
    setHandedOut(lines, handedOut, t("handOut.tickFor", { name: listedName(person) }));

  function tick(person: HandOut, lines: Line[], handedOut: boolean) {
    ignoreSecondTap();
    setTapped([...tapped, person.id]);
    setLastTicked(lines.filter((line) => handedOut && !line.handedOut).map(({ id }) => id));
    return save(person, lines, handedOut);
  }

  const isLastTick = ({ id, handedOut }: Line) => handedOut && lastTicked.includes(id);
  const ticked = people.find(({ orders }) => orders.some(isLastTick));
  const undo = () => ticked && save(ticked, ticked.orders.filter(isLastTick), false);

  function show(nextTyped: string, nextFilter: typeof filter) {
    setTyped(nextTyped);
    setFilter(nextFilter);
    setTapped([]);
  }

  const done = people.filter(isHandedOut).length;
  const progress = t("handOut.progress", { done, count: people.length });
  const shown = searchPeople(people, typed, listedName).filter(
    (person) =>
      filter === "all" || tapped.includes(person.id) || isHandedOut(person) === (filter === "done"),
  );

  const nothingHere = typed.trim() ? "noMatch" : filter === "done" ? "noneDone" : "allDone";
  const empty =
    people.length === 0 ? (
      <EmptyState
        icon={mdiPackageVariant}
        title={t("handOut.emptyTitle")}
        text={t("handOut.emptyText")}
      />
    ) : (
      <EmptyState
        icon={nothingHere === "allDone" ? mdiCheckAll : mdiAccountSearchOutline}
        title={t(`handOut.${nothingHere}`)}
        action={{
          label: t("handOut.showAll"),
          variant: "outlined",
          onPress: () => show("", "all"),
        }}
      />
    );

  const pinned = people.length > 0 && (
    <>
      <View className="gap-1.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Label>{progress}</Label>
          {!!roundName && (
            <Caption numberOfLines={1} className="shrink">
              {roundName}
            </Caption>
          )}
        </View>
        <ProgressBar progress={done / people.length} label={progress} tone="success" track="card" />
      </View>
      <SearchBox
        label={kit("people.search")}
        value={typed}
        onChange={(next) => show(next, filter)}
      />
    </>
  );

  const header = people.length + failed.length > 0 && (
    <>
      <WriteNotices writes={failed} />
      <ChoiceChips
        hideLabel
        label={t("handOut.show")}
        choices={FILTERS.map((value) => ({ value, label: t(`handOut.${value}`) }))}
        value={filter}
        onChange={(next) => show(typed, next)}
      />
    </>
  );

  // Always there, so that it never appears under a finger.
  const footer = people.length > 0 && (
    <View className="flex-row items-center gap-3">
      <View aria-live="polite" className="flex-1">
        <Caption numberOfLines={2}>
          {ticked ? t("handOut.ticked", { name: listedName(ticked) }) : t("handOut.hint")}
        </Caption>
        {isLate && (
          <Caption tone="warn" className="font-bold">
            {t("handOut.unsent", { count: unsent })}
          </Caption>
        )}
      </View>
      <Button
        compact
        variant="outlined"
        label={t("handOut.undo")}
        disabled={!ticked}
        onPress={undo}
      />
    </View>
  );

  return (
    <ListScreen
      query={query}
      items={shown}
      keyOf={(person) => person.id}
      renderItem={(person) => (
        <ParcelCard
          person={person}
          awaitedIds={awaitedIds}
          onTick={(lines, handedOut) => tick(person, lines, handedOut)}
        />
      )}
      pinned={pinned}
      header={header}
      empty={empty}
      footer={footer}
    />
  );
}
