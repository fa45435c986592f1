import { mdiAccountSearchOutline, mdiCheckAll, mdiPackageVariant } from "@mdi/js";
import { fullName } from "@yearbook/common/rules/names";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { Notice } from "../../components/feedback/Notice";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { ChoiceChips } from "../../components/inputs/ChoiceChips";
import { SearchBox } from "../../components/inputs/SearchBox";
import { ListScreen } from "../../components/screen/ListScreen";
import { searchPeople } from "../../components/pickers/searchPeople";
import { listedName, ParcelCard } from "./ParcelCard";
import { Caption, Label } from "../../components/text/Typography";
import { useErrorText } from "../../hooks/api/useErrorText";
import { isHandedOut, useHandOuts } from "../../hooks/clothing/useHandOuts";
import { useIsOnline } from "../../hooks/api/useIsOnline";
import { useKitText } from "../../translations/kit";
import { usePrinterText } from "../../translations/printer";

const FILTERS = ["all", "waiting", "done"] as const;

export default function HandOutScreen() {
  const t = usePrinterText();
  const kit = useKitText();
  const errorText = useErrorText();
  const isOnline = useIsOnline();
  const { query, people = [], toggle, unsent, refused, discard } = useHandOuts();
  const [typed, setTyped] = useState("");
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>("all");

  const done = people.filter(isHandedOut).length;
  const progress = t("handOut.progress", { done, count: people.length });
  const shown = searchPeople(people, typed.replace(/,/g, " "), fullName).filter(
    (person) => filter === "all" || isHandedOut(person) === (filter === "done"),
  );

  function showEveryone() {
    setTyped("");
    setFilter("all");
  }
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
        action={{ label: t("handOut.showAll"), variant: "outlined", onPress: showEveryone }}
      />
    );

  const pinned = people.length > 0 && (
    <>
      <View className="gap-1.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Label>{progress}</Label>
          {!isOnline && unsent > 0 && <Caption>{t("handOut.unsent", { count: unsent })}</Caption>}
        </View>
        <ProgressBar progress={done / people.length} label={progress} tone="success" track="card" />
      </View>
      <SearchBox label={kit("people.search")} value={typed} onChange={setTyped} />
    </>
  );

  const header = people.length + refused.length > 0 && (
    <>
      {refused.map(({ id, error, person }) => (
        <Notice
          key={id}
          mood="warn"
          title={
            person ? t("handOut.refusedFor", { name: listedName(person) }) : t("handOut.refused")
          }
          text={errorText(error)}
        >
          <Button compact variant="outlined" label={kit("close")} onPress={() => discard(id)} />
        </Notice>
      ))}
      <ChoiceChips
        hideLabel
        label={t("handOut.show")}
        choices={FILTERS.map((value) => ({ value, label: t(`handOut.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </>
  );

  return (
    <ListScreen
      query={query}
      items={shown}
      keyOf={(person) => person.id}
      renderItem={(person) => (
        <ParcelCard person={person} isDone={isHandedOut(person)} onToggle={() => toggle(person)} />
      )}
      pinned={pinned}
      header={header}
      empty={empty}
    />
  );
}
