import { mdiLightbulbOnOutline } from "@mdi/js";
import { IDEA_LIMITS } from "@yearbook/common/limits/ideas";
import { nearEqualPairs } from "@yearbook/common/rules/ideas";
import { useState } from "react";
import { Button } from "../../components/buttons/Button";
import { Card } from "../../components/cards/Card";
import { EmptyState } from "../../components/feedback/EmptyState";
import { Notice } from "../../components/feedback/Notice";
import { Toggle } from "../../components/inputs/Toggle";
import { ListScreen } from "../../components/screen/ListScreen";
import { Body } from "../../components/text/Typography";
import { useMottoState, useOpenMottoVote } from "../../hooks/mottos/useClassMotto";
import { useMarkIdea } from "../../hooks/mottos/useIdeas";
import { useIdeaList } from "../../hooks/mottos/useIdeaList";
import type { ScreenProps } from "../../routes/types";
import { useIdeasText } from "../../translations/ideas";
import { ClosingTimeSheet } from "../polls/ClosingTimeSheet";
import { NearEqualSheet } from "./NearEqualSheet";

const { shortlistMin: min, shortlistMax: max } = IDEA_LIMITS;

export default function ShortlistScreen({ navigation }: ScreenProps<"Shortlist">) {
  const t = useIdeasText();
  const { query, ideas } = useIdeaList("likes", "approved");
  const isVoting = useMottoState().data?.vote?.status === "open";
  const mark = useMarkIdea();
  const opening = useOpenMottoVote();
  const [step, setStep] = useState<"nearEqual" | "opening">();
  const shortlist = ideas.filter((idea) => idea.shortlisted);
  const pairs = nearEqualPairs(shortlist);
  const ideaIds = shortlist.map(({ id }) => id);
  const count = ideaIds.length;
  const toVote = () => navigation.replace("MottoVote");

  return (
    <>
      <ListScreen
        sortedBy="likes"
        query={query}
        items={ideas}
        keyOf={({ id }) => id}
        header={
          isVoting ? (
            <Notice title={t("shortlist.running")} text={t("shortlist.runningText")} />
          ) : (
            <Body tone="muted">{t("shortlist.intro", { min, max })}</Body>
          )
        }
        empty={
          <EmptyState
            icon={mdiLightbulbOnOutline}
            title={t("list.emptyTitle")}
            text={t("list.emptyText")}
          />
        }
        renderItem={({ id, text, subline, likeCount, shortlisted }) => (
          <Card flush surface={shortlisted ? "idea" : "card"} className="py-2">
            <Toggle
              inset
              kind="checkbox"
              label={text}
              detail={[subline, t("shortlist.likes", { count: likeCount })]
                .filter(Boolean)
                .join("\n")}
              value={shortlisted}
              disabled={!shortlisted && count >= max}
              onChange={(ticked) => mark.run({ params: { id }, body: { shortlisted: ticked } })}
            />
          </Card>
        )}
        footer={
          isVoting ? (
            <Button label={t("shortlist.toVote")} onPress={toVote} />
          ) : (
            <Button
              label={count < min ? t("shortlist.tooFew", { min }) : t("shortlist.next", { count })}
              disabled={count < min}
              onPress={() => setStep(pairs.length > 0 ? "nearEqual" : "opening")}
            />
          )
        }
      />
      {step === "nearEqual" && (
        <NearEqualSheet
          pairs={pairs}
          onKeep={() => setStep("opening")}
          onClose={() => setStep(undefined)}
        />
      )}
      {step === "opening" && (
        <ClosingTimeSheet
          title={t("shortlist.openTitle")}
          text={t("shortlist.openText")}
          action={t("shortlist.open")}
          onSubmit={({ closesAt }) =>
            opening.mutateAsync({ body: { ideaIds, closesAt } }).then(toVote)
          }
          onClose={() => setStep(undefined)}
        />
      )}
    </>
  );
}
