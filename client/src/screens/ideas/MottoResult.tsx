import { mdiDeleteOutline, mdiScaleBalance, mdiStarOutline } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { inOneLine, sameWords } from "@yearbook/common/rules/ideas";
import { leaders, runOffEntries } from "@yearbook/common/rules/polls";
import type { MottoVote, Words } from "@yearbook/common/schemas/ideas";
import { useState } from "react";
import { Button } from "../../components/buttons/Button";
import { Card } from "../../components/cards/Card";
import { Row } from "../../components/cards/Row";
import { RowGroup } from "../../components/cards/RowGroup";
import { Section } from "../../components/cards/Section";
import { Notice } from "../../components/feedback/Notice";
import { Screen } from "../../components/screen/Screen";
import { ResultChart } from "../../components/polls/ResultChart";
import { Turnout } from "../../components/polls/Turnout";
import { Caption } from "../../components/text/Typography";
import { useOpenRunOff } from "../../hooks/mottos/useClassMotto";
import { useCurrentClass } from "../../hooks/account/useSession";
import type { ScreenProps } from "../../routes/types";
import { useIdeasText } from "../../translations/ideas";
import { ClosingTimeSheet } from "../polls/ClosingTimeSheet";
import { HoodiePreview } from "./HoodiePreview";
import { LetteredPoster } from "./LetteredPoster";
import { ShareButton } from "./ShareButton";
import { useDiscardVote } from "./useDiscardVote";
import { useMottoDecision } from "./useMottoDecision";

interface Props {
  vote: MottoVote;
  result: NonNullable<MottoVote["result"]>;
  motto: Words | null;
  /** No motto has been decided since this vote. */
  isPending: boolean;
}

export function MottoResult({ vote, result, motto, isPending }: Props) {
  const t = useIdeasText();
  const navigation = useNavigation<ScreenProps<"MottoVote">["navigation"]>();
  const { isOrganiser, timeZone } = useCurrentClass();
  const decision = useMottoDecision();
  const runOff = useOpenRunOff();
  const discard = useDiscardVote(vote);
  const [isOpening, setOpening] = useState(false);
  const first = leaders(result);
  const count = first.length;
  const winner = count === 1 ? first[0] : undefined;
  const isMotto = !!winner && !!motto && sameWords(winner, motto);
  // Two options may differ in their second line only.
  const labelOf = (option: Words) =>
    result.filter(({ text }) => text === option.text).length > 1 ? inOneLine(option) : option.text;

  const contenders = runOffEntries(result).length;

  const nextSteps = (contenders > 0 || winner) && (
    <>
      {contenders > 0 && <Button label={t("vote.runOff")} onPress={() => setOpening(true)} />}
      {winner && (
        <Button
          variant={contenders > 0 ? "outlined" : "filled"}
          label={t("decide.action")}
          busy={decision.isPending}
          onPress={() => decision.decide(winner)}
        />
      )}
    </>
  );

  return (
    <Screen
      action={winner && <ShareButton shows={isMotto ? "motto" : "winner"} words={winner} />}
      footer={isOrganiser && isPending && nextSteps}
    >
      {winner && (
        <LetteredPoster
          words={winner}
          kicker={t(isMotto ? "banner.motto" : "vote.winner")}
          height={contenders > 0 && isPending ? 110 : 190}
        />
      )}
      {winner && isPending && contenders > 0 && (
        <Notice
          mood="idea"
          icon={mdiScaleBalance}
          title={t("vote.noMajority")}
          text={t("vote.noMajorityText")}
        />
      )}
      {winner && isPending && contenders === 0 && !isMotto && !isOrganiser && (
        <Caption className="text-center">{t("vote.awaits")}</Caption>
      )}
      {count > 1 && (
        <Notice
          mood="idea"
          icon={mdiScaleBalance}
          title={t("vote.tie")}
          text={t("vote.tieText", { count })}
        />
      )}
      {count === 0 ? (
        <Notice title={t(vote.withdrawnCount > 0 ? "vote.noneLeft" : "vote.nobody")} />
      ) : (
        <Section title={t("vote.result")}>
          <Card>
            <ResultChart places={result.map((option) => ({ ...option, label: labelOf(option) }))} />
          </Card>
        </Section>
      )}
      {vote.withdrawnCount > 0 && (
        <Caption className="px-1">{t("vote.withdrawn", { count: vote.withdrawnCount })}</Caption>
      )}
      <Turnout ballot={vote} timeZone={timeZone} />
      {winner && <HoodiePreview text={winner.text} subline={winner.subline} />}
      {isOrganiser && (
        <RowGroup title={t("idea.organisers")}>
          <Row
            icon={mdiStarOutline}
            label={t("vote.again")}
            onPress={() => navigation.replace("Shortlist")}
          />
          <Row icon={mdiDeleteOutline} tone="accent" trailing={null} {...discard} />
        </RowGroup>
      )}
      {isOpening && (
        <ClosingTimeSheet
          title={t("vote.runOff")}
          text={t("vote.runOffText", { count: contenders })}
          action={t("vote.openRunOff")}
          onSubmit={(body) => runOff.mutateAsync({ params: { id: vote.id }, body })}
          onClose={() => setOpening(false)}
        />
      )}
    </Screen>
  );
}
