import { mdiCancel, mdiCheckCircle } from "@mdi/js";
import type { BallotState } from "@yearbook/common/schemas/polls";
import { useState, type ComponentProps, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Row } from "../../components/cards/Row";
import { Notice } from "../../components/feedback/Notice";
import { Turnout } from "../../components/polls/Turnout";
import { Screen } from "../../components/screen/Screen";
import { Heading } from "../../components/text/Typography";
import { useCurrentClass } from "../../hooks/account/useSession";
import { usePollsText } from "../../translations/polls";
import { BallotControls } from "./BallotControls";

type Choice = { params: { id: string }; body: { optionId: string } };

interface Props {
  vote: BallotState & { options: { id: string }[] };
  question: string;
  /** The option that the person has voted for. */
  cast: string | null | undefined;
  choosing: { run: (choice: Choice) => Promise<boolean>; isPending: boolean };
  update: ComponentProps<typeof BallotControls>["update"];
  cancel: { label: string; onPress: () => unknown };
  onRefresh: () => unknown;
  /** A button for the header. */
  action?: ReactNode;
  /** Stands above the options. */
  notice?: ReactNode;
  /** The options, each with a radio button. */
  children: (optionId: string | null | undefined, pick: (optionId: string) => void) => ReactNode;
}

/** The screen of an open vote between options. */
export function OneChoiceBallot(props: Props) {
  const { vote, question, cast, choosing, update, cancel, onRefresh, children } = props;
  const t = usePollsText();
  const { isOrganiser, timeZone } = useCurrentClass();
  const [picked, pick] = useState<string>();
  // A picked option may have been removed since.
  const optionId = vote.options.some(({ id }) => id === picked) ? picked : cast;
  const send = optionId
    ? () => choosing.run({ params: { id: vote.id }, body: { optionId } })
    : undefined;
  const isChanged = optionId !== cast;

  const footer =
    vote.hasVoted && cast !== null && !isChanged ? (
      <Notice mood="success" icon={mdiCheckCircle} title={t("ballot.yours")} />
    ) : (
      <Button
        label={t(vote.hasVoted ? "ballot.change" : "ballot.cast")}
        disabled={!optionId}
        busy={choosing.isPending}
        onPress={() => send?.()}
      />
    );

  return (
    <Screen action={props.action} footer={footer} onRefresh={onRefresh}>
      <Heading className="pl-1">{question}</Heading>
      {props.notice}
      <View role="radiogroup" aria-label={question} className="gap-3">
        {children(optionId, pick)}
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
