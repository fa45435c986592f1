import { mdiCallMerge } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { inOneLine } from "@yearbook/common/rules/ideas";
import { LOOK_ALIKE, likeness } from "@yearbook/common/rules/mottos/likeness";
import type { Idea } from "@yearbook/common/schemas/ideas";
import { useMemo, useState } from "react";
import { Button } from "../../components/buttons/Button";
import { Card } from "../../components/cards/Card";
import { Row } from "../../components/cards/Row";
import { RowGroup } from "../../components/cards/RowGroup";
import { Badge } from "../../components/feedback/Badge";
import { EmptyState } from "../../components/feedback/EmptyState";
import { Notice } from "../../components/feedback/Notice";
import { showToast } from "../../hooks/prompts/toast";
import { SearchBox } from "../../components/inputs/SearchBox";
import { Toggle } from "../../components/inputs/Toggle";
import { ListScreen } from "../../components/screen/ListScreen";
import { Sheet } from "../../components/overlays/Sheet";
import { Body } from "../../components/text/Typography";
import { useIdeas, useMergeIdea } from "../../hooks/mottos/useIdeas";
import { useErrorText } from "../../hooks/api/useErrorText";
import { useIdeaSearch } from "../../hooks/mottos/useIdeaList";
import type { ScreenProps } from "../../routes/types";
import { useIdeasText } from "../../translations/ideas";
import { IdeaLoader } from "./IdeaLoader";

interface SheetProps {
  pair: [Idea, Idea];
  onMerged: () => void;
  onClose: () => void;
}

function MergeSheet({ pair, onMerged, onClose }: SheetProps) {
  const t = useIdeasText();
  const errorText = useErrorText();
  const merging = useMergeIdea();
  const [one, other] = pair;
  const [keepsFirst, setKeepsFirst] = useState(one.likeCount > other.likeCount);
  const [kept, merged] = keepsFirst ? [one, other] : [other, one];
  // A failure shows in the sheet, which would cover a toast.
  const merge = () =>
    merging
      .mutateAsync({ params: { id: merged.id }, body: { intoId: kept.id } })
      .then(onMerged, () => {});
  return (
    <Sheet
      title={t("merge.keepTitle")}
      onClose={onClose}
      footer={<Button label={t("merge.action")} busy={merging.isPending} onPress={merge} />}
    >
      <Body>{t("merge.keepText")}</Body>
      <RowGroup>
        {pair.map((idea) => (
          <Toggle
            key={idea.id}
            inset
            kind="radio"
            label={inOneLine(idea)}
            detail={t("shortlist.likes", { count: idea.likeCount })}
            value={idea === kept}
            onChange={() => setKeepsFirst(idea === one)}
          />
        ))}
      </RowGroup>
      {merging.error && <Notice mood="warn" text={errorText(merging.error)} />}
    </Sheet>
  );
}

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
        .filter(({ id, hidden }) => id !== idea.id && !hidden)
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
