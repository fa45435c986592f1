import { mdiBookOpenPageVariantOutline, mdiLightbulbOnOutline, mdiMagnify, mdiPlus } from "@mdi/js";
import { sameWords } from "@yearbook/common/rules/ideas";
import { LIKE_ORDERS, type LikeOrder } from "@yearbook/common/rules/likes";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { IdeaCard } from "./IdeaCard";
import { Chip } from "../../components/inputs/Chip";
import { ChoiceChips } from "../../components/inputs/ChoiceChips";
import { SearchBox } from "../../components/inputs/SearchBox";
import { ListScreen } from "../../components/screen/ListScreen";
import { useClassMotto } from "../../hooks/mottos/useClassMotto";
import { useIdeaList, useIdeaSearch, type IdeaFilter } from "../../hooks/mottos/useIdeaList";
import type { ScreenProps } from "../../routes/types";
import { useIdeasText } from "../../translations/ideas";
import { useCurrentClass } from "../../hooks/account/useSession";
import { Approval } from "./Approval";
import { IdeasHead } from "./IdeasHead";

const SEARCHABLE_FROM = 12;

export default function IdeasScreen({ navigation, route }: ScreenProps<"Ideas">) {
  const t = useIdeasText();
  const motto = useClassMotto();
  const { isOrganiser } = useCurrentClass();
  const [order, setOrder] = useState<LikeOrder>("likes");
  const [filter, setFilter] = useState<IdeaFilter>(route.params?.filter);
  const [typed, setTyped] = useState("");
  const { query, ideas, like } = useIdeaList(order, filter);
  const found = useIdeaSearch(ideas, typed);
  const all = query.data?.items ?? [];
  const hasHidden = filter === "hidden" || all.some((idea) => idea.hidden);
  const hasAwaiting =
    filter === "awaiting" || all.some((idea) => idea.awaitsApproval && !idea.hidden);
  const toArchive = () => navigation.navigate("Mottos", undefined, { pop: true });

  function showAll() {
    setFilter(undefined);
    setTyped("");
  }
  const filterChip = (own: "mine" | "hidden" | "awaiting") => (
    <Chip
      label={t(`list.${own}`)}
      selected={filter === own}
      onPress={() => setFilter(filter === own ? undefined : own)}
    />
  );

  const controls = all.length > 0 && (
    <View className="flex-row flex-wrap justify-between gap-2">
      <ChoiceChips
        hideLabel
        label={t("list.sort")}
        choices={LIKE_ORDERS.map((value) => ({ value, label: t(`list.${value}`) }))}
        value={order}
        onChange={setOrder}
      />
      <View className="shrink flex-row flex-wrap gap-2">
        {filterChip("mine")}
        {hasAwaiting && filterChip("awaiting")}
        {hasHidden && filterChip("hidden")}
      </View>
    </View>
  );

  return (
    <ListScreen
      query={query}
      sortedBy={order}
      items={found}
      keyOf={(idea) => idea.id}
      pinned={
        (all.length >= SEARCHABLE_FROM || typed !== "") && (
          <SearchBox label={t("list.search")} value={typed} onChange={setTyped} />
        )
      }
      header={
        <>
          {!typed && <IdeasHead ideas={all} />}
          {controls}
        </>
      }
      renderItem={(idea) => (
        <IdeaCard
          idea={idea}
          isMotto={motto !== null && sameWords(motto, idea)}
          onLike={like}
          onOpen={() => navigation.navigate("Idea", { id: idea.id })}
        >
          {isOrganiser && <Approval idea={idea} />}
        </IdeaCard>
      )}
      empty={
        filter || typed ? (
          <EmptyState
            icon={mdiMagnify}
            title={t("list.noMatchTitle")}
            text={t("list.noMatchText")}
            action={{ label: t("list.showAll"), variant: "outlined", onPress: showAll }}
          />
        ) : (
          <EmptyState
            icon={mdiLightbulbOnOutline}
            title={t("list.emptyTitle")}
            text={t("list.emptyText")}
            action={{ label: t("list.browse"), variant: "outlined", onPress: toArchive }}
          />
        )
      }
      footer={
        <View className="flex-row gap-2">
          <Button
            variant="outlined"
            icon={mdiBookOpenPageVariantOutline}
            label={t("list.archive")}
            onPress={toArchive}
          />
          <Button
            className="flex-1"
            icon={mdiPlus}
            label={t("list.add")}
            onPress={() => navigation.navigate("IdeaForm")}
          />
        </View>
      }
    />
  );
}
