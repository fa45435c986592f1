import { mdiAccountOutline, mdiClose } from "@mdi/js";
import { hasName } from "@yearbook/common/rules/members";
import type { Member } from "@yearbook/common/schemas/accounts";
import type { Ballot, Poll, Question } from "@yearbook/common/schemas/polls";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import { Notice } from "../../components/feedback/Notice";
import { QueryView } from "../../components/feedback/QueryView";
import { Labelled } from "../../components/inputs/Labelled";
import { Screen } from "../../components/screen/Screen";
import { PersonSheet } from "../../components/pickers/PersonPicker";
import { PickerButton } from "../../components/pickers/PickerButton";
import { Turnout } from "../../components/polls/Turnout";
import { Body } from "../../components/text/Typography";
import { useBallot, useCastBallot, useUpdatePoll } from "../../hooks/yearbook/usePolls";
import { useLeaveGuard } from "../../hooks/forms/useLeaveGuard";
import { useMembers } from "../../hooks/account/useMembers";
import { useCurrentClass, useMe } from "../../hooks/account/useSession";
import { useKitText } from "../../translations/kit";
import { usePollsText } from "../../translations/polls";
import { BallotControls } from "./BallotControls";

interface Props {
  poll: Poll;
  sent: Ballot;
  classmates: Member[];
}

function BallotForm({ poll, sent, classmates }: Props) {
  const t = usePollsText();
  const kit = useKitText();
  const { isOrganiser, timeZone } = useCurrentClass();
  const casting = useCastBallot();
  const update = useUpdatePoll();
  const [changes, setChanges] = useState<Record<string, string | null>>({});
  const [asked, ask] = useState<Question>();
  const pick = (id: string, userId: string | null) => setChanges({ ...changes, [id]: userId });

  // A nominee who has left the class is no longer a pick.
  const classmate = (userId?: string | null) => classmates.find((each) => each.userId === userId);
  const sentFor = (id: string) =>
    classmate(sent.votes.find((vote) => vote.questionId === id)?.nomineeUserId);
  const pickFor = (id: string) => (id in changes ? classmate(changes[id]) : sentFor(id));
  const votes = poll.questions.flatMap(({ id }) => {
    const nomineeUserId = pickFor(id)?.userId;
    return nomineeUserId ? [{ questionId: id, nomineeUserId }] : [];
  });
  const isChanged = poll.questions.some(({ id }) => pickFor(id) !== sentFor(id));
  useLeaveGuard(() => isChanged);

  const send = () => casting.run({ params: { id: poll.id }, body: { votes } });

  const isWithdrawal = isChanged && votes.length === 0;
  const footer =
    poll.hasVoted && !isChanged ? (
      <Notice mood="success" title={t("poll.saved")} />
    ) : (
      <Button
        label={
          isWithdrawal
            ? t("poll.withdraw")
            : t("poll.send", { count: votes.length, total: poll.questions.length })
        }
        disabled={!isChanged}
        busy={casting.isPending}
        onPress={send}
      />
    );

  return (
    <Screen footer={footer}>
      <Turnout ballot={poll} timeZone={timeZone} />
      <Body tone="muted">{t("poll.intro")}</Body>
      {poll.questions.map(({ id, text }) => (
        <Labelled key={id} label={text}>
          <View className="flex-row items-center gap-1">
            <PickerButton
              label={text}
              icon={mdiAccountOutline}
              value={pickFor(id)?.distinctName}
              placeholder={kit("people.choose")}
              onPress={() => ask({ id, text })}
            />
            {pickFor(id) && (
              <IconButton
                icon={mdiClose}
                label={t("poll.clearPick", { question: text })}
                onPress={() => pick(id, null)}
              />
            )}
          </View>
        </Labelled>
      ))}
      {isOrganiser && (
        <BallotControls ballot={poll} update={update} sendPicks={isChanged ? send : undefined} />
      )}
      {asked && (
        <PersonSheet
          title={asked.text}
          people={classmates}
          value={pickFor(asked.id)?.userId}
          onChange={(userId) => pick(asked.id, userId)}
          onClose={() => ask(undefined)}
        />
      )}
    </Screen>
  );
}

/** Waits for the ballot that was sent before, since sending replaces all of it. */
export function PollBallot({ poll }: { poll: Poll }) {
  const myId = useMe().id;
  const members = useMembers();
  const ballot = useBallot(poll.id);
  return (
    <QueryView query={ballot}>
      {(sent) => (
        <QueryView query={members}>
          {({ items }) => (
            <BallotForm
              poll={poll}
              sent={sent}
              classmates={items.filter((member) => member.userId !== myId && hasName(member))}
            />
          )}
        </QueryView>
      )}
    </QueryView>
  );
}
