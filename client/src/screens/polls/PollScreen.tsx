import { mdiPodium } from "@mdi/js";
import type { Poll } from "@yearbook/common/schemas/polls";
import { useLayoutEffect, useState } from "react";
import { Button } from "../../components/buttons/Button";
import { Row } from "../../components/cards/Row";
import { RowGroup } from "../../components/cards/RowGroup";
import { EmptyState } from "../../components/feedback/EmptyState";
import { Notice } from "../../components/feedback/Notice";
import { Screen } from "../../components/screen/Screen";
import { useUpdatePoll } from "../../hooks/yearbook/usePolls";
import { useHeaderAction } from "../../hooks/screen/useHeaderAction";
import { useCurrentClass } from "../../hooks/account/useSession";
import type { ScreenProps } from "../../routes/types";
import { usePollsText } from "../../translations/polls";
import { ClosingTimeSheet } from "./ClosingTimeSheet";
import { PollActions } from "./PollActions";
import { PollBallot } from "./PollBallot";
import { PollLoader } from "./PollLoader";
import { PollRankings } from "./PollRankings";

function PollDraft({ poll }: { poll: Poll }) {
  const t = usePollsText();
  const update = useUpdatePoll();
  const [isOpening, setOpening] = useState(false);
  return (
    <Screen footer={<Button label={t("poll.open")} onPress={() => setOpening(true)} />}>
      <Notice title={t("status.draft")} text={t("poll.draftText")} />
      <RowGroup>
        {poll.questions.map(({ id, text }) => (
          <Row key={id} label={text} />
        ))}
      </RowGroup>
      {isOpening && (
        <ClosingTimeSheet
          title={t("poll.open")}
          text={t("ballot.timeText")}
          action={t("poll.open")}
          closesAt={poll.closesAt}
          onSubmit={(time) =>
            update.mutateAsync({ params: { id: poll.id }, body: { ...time, status: "open" } })
          }
          onClose={() => setOpening(false)}
        />
      )}
    </Screen>
  );
}

function PollByStatus({
  poll,
  navigation,
}: { poll: Poll } & Pick<ScreenProps<"Poll">, "navigation">) {
  const t = usePollsText();
  const { isOrganiser } = useCurrentClass();
  useLayoutEffect(() => navigation.setOptions({ title: poll.title }), [navigation, poll.title]);
  useHeaderAction(isOrganiser && <PollActions poll={poll} />);

  if (poll.status === "draft") return <PollDraft poll={poll} />;
  if (poll.status === "open") return <PollBallot poll={poll} />;
  if (isOrganiser) return <PollRankings poll={poll} />;
  return <EmptyState icon={mdiPodium} title={t("poll.closedTitle")} text={t("poll.closedText")} />;
}

export default function PollScreen({ route, navigation }: ScreenProps<"Poll">) {
  return (
    <PollLoader id={route.params.id}>
      {(poll) => <PollByStatus poll={poll} navigation={navigation} />}
    </PollLoader>
  );
}
