import { mdiCallMerge } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { LOOK_ALIKE, likeness } from "@yearbook/common/rules/mottos/likeness";
import type { Idea } from "@yearbook/common/schemas/ideas";
import { useMemo, useState } from "react";
import { Card } from "../../components/cards/Card";
import { Row } from "../../components/cards/Row";
import { Badge } from "../../components/feedback/Badge";
import { EmptyState } from "../../components/feedback/EmptyState";
import { showToast } from "../../hooks/prompts/toast";
import { SearchBox } from "../../components/inputs/SearchBox";
import { ListScreen } from "../../components/screen/ListScreen";
import { Body } from "../../components/text/Typography";
import { useIdeas } from "../../hooks/mottos/useIdeas";
import { useIdeaSearch } from "../../hooks/mottos/useIdeaList";
import type { ScreenProps } from "../../routes/types";
import { useIdeasText } from "../../translations/ideas";
import { IdeaLoader } from "./IdeaLoader";
import { MergeSheet } from "./MergeSheet";

function Candidates({ idea }: { idea: Idea }) {
  const t = useIdeasText();
  const navigation = useNavigation();
  const query = useIdeas();
  const [typed, setTyped] = useState("");
  const [other, setOther] = useState<Idea>();
  const all = query.data?.items;
  const closestFirst = useMemo(
    () =>
      (all ?? [])
        .filter(({ id, hidden, awaitsApproval }) => id !== idea.id && !hidden && !awaitsApproval)
        .map((each) => ({ each, score: likeness(idea.text, each.text) }))
        .sort((a, b) => b.score - a.score)
        .map(({ each }) => each),
    [all, idea],
  );

  function onMerged() {
    setOther(undefined);
    showToast(t("merge.done"));
    navigation.navigate("Ideas", undefined, { pop: true });
  }

  return (
    <>
      <ListScreen
        query={query}
        items={useIdeaSearch(closestFirst, typed)}
        keyOf={({ id }) => id}
        pinned={<SearchBox label={t("list.search")} value={typed} onChange={setTyped} />}
        header={<Body>{t("merge.intro", { text: idea.text })}</Body>}
        empty={<EmptyState icon={mdiCallMerge} title={t("merge.emptyTitle")} />}
        renderItem={(each) => (
          <Card flush>
            <Row
              label={each.text}
              detail={each.subline}
              trailing={
                likeness(idea.text, each.text) >= LOOK_ALIKE ? (
                  <Badge mood="idea" label={t("merge.similar")} />
                ) : undefined
              }
              onPress={() => setOther(each)}
            />
          </Card>
        )}
      />
      {other && (
        <MergeSheet pair={[idea, other]} onMerged={onMerged} onClose={() => setOther(undefined)} />
      )}
    </>
  );
}

export default function MergeIdeaScreen({ route }: ScreenProps<"MergeIdea">) {
  return <IdeaLoader id={route.params.id}>{(idea) => <Candidates idea={idea} />}</IdeaLoader>;
}
