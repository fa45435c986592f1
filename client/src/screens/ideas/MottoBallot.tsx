import { mdiCancel, mdiCheckCircle, mdiTshirtCrewOutline } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import type { MottoVote } from "@yearbook/common/schemas/ideas";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import { Card } from "../../components/cards/Card";
import { Row } from "../../components/cards/Row";
import { Notice } from "../../components/feedback/Notice";
import { Toggle } from "../../components/inputs/Toggle";
import { Screen } from "../../components/screen/Screen";
import { Turnout } from "../../components/polls/Turnout";
import { Heading } from "../../components/text/Typography";
import {
  useChooseMotto,
  useMottoChoice,
  useUpdateMottoVote,
} from "../../hooks/mottos/useClassMotto";
import { useCurrentClass } from "../../hooks/account/useSession";
import { useIdeasText } from "../../translations/ideas";
import { BallotControls } from "../polls/BallotControls";
import { useDiscardVote } from "./useDiscardVote";

export function MottoBallot({ vote, onRefresh }: { vote: MottoVote; onRefresh: () => unknown }) {
  const t = useIdeasText();
  const navigation = useNavigation();
  const { isOrganiser, timeZone } = useCurrentClass();
  const cast = useMottoChoice(vote.id).data?.optionId;
  const choosing = useChooseMotto();
  const update = useUpdateMottoVote();
  const cancel = useDiscardVote(vote);
  const [picked, pick] = useState<string>();
  const optionId = picked ?? cast;
  const question = t(vote.isRunOff ? "vote.runOffQuestion" : "vote.question");
  const send = optionId
    ? () => choosing.run({ params: { id: vote.id }, body: { optionId } })
    : undefined;
  const isChanged = optionId !== cast;

  const footer =
    vote.hasVoted && !isChanged ? (
      <Notice mood="success" icon={mdiCheckCircle} title={t("vote.yours")} />
    ) : (
      <Button
        label={t(vote.hasVoted ? "vote.change" : "vote.cast")}
        disabled={!optionId}
        busy={choosing.isPending}
        onPress={() => send?.()}
      />
    );

  return (
    <Screen footer={footer} onRefresh={onRefresh}>
      <Heading className="pl-1">{question}</Heading>
      <View role="radiogroup" aria-label={question} className="gap-3">
        {vote.options.map(({ id, text, subline }) => (
          <Card
            key={id}
            flush
            surface={id === optionId ? "idea" : "card"}
            className="flex-row items-center py-2 pl-2"
          >
            <IconButton
              icon={mdiTshirtCrewOutline}
              tone="muted"
              label={t("hoodie.preview", { text })}
              onPress={() => navigation.navigate("HoodiePreview", { text, subline })}
            />
            <View className="-ml-2 flex-1">
              <Toggle
                inset
                kind="radio"
                label={text}
                detail={subline}
                value={id === optionId}
                onChange={() => pick(id)}
              />
            </View>
          </Card>
        ))}
      </View>
      <Turnout ballot={vote} timeZone={timeZone} />
      {isOrganiser && (
        <BallotControls ballot={vote} update={update} sendPicks={isChanged ? send : undefined}>
          <Row icon={mdiCancel} tone="accent" {...cancel} />
        </BallotControls>
      )}
    </Screen>
  );
}
