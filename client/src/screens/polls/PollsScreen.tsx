import { mdiCheck, mdiPlus, mdiPodium } from "@mdi/js";
import type { Poll } from "@yearbook/common/schemas/polls";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Card } from "../../components/cards/Card";
import { Badge } from "../../components/feedback/Badge";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ListScreen } from "../../components/screen/ListScreen";
import { Caption, Title } from "../../components/text/Typography";
import { usePolls } from "../../hooks/yearbook/usePolls";
import { useCurrentClass } from "../../hooks/account/useSession";
import type { ScreenProps } from "../../routes/types";
import { usePollsText } from "../../translations/polls";
import { useForumAction } from "../forum/useForumAction";

const ORDER = ["open", "draft", "closed"];

function PollCard({ poll, onPress }: { poll: Poll; onPress: () => void }) {
  const t = usePollsText();
  const { status, hasVoted, voterCount, memberCount } = poll;
  const facts = [
    t("list.questions", { count: poll.questions.length }),
    status !== "draft" &&
      t(status === "open" ? "ballot.turnout" : "ballot.tookPart", { voterCount, memberCount }),
  ];
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-start gap-2">
        <Title className="flex-1">{poll.title}</Title>
        {status === "open" && hasVoted ? (
          <Badge mood="success" icon={mdiCheck} label={t("status.voted")} />
        ) : (
          <Badge mood={status === "open" ? "accent" : "info"} label={t(`status.${status}`)} />
        )}
      </View>
      <Caption>{facts.filter(Boolean).join(" · ")}</Caption>
    </Card>
  );
}

export default function PollsScreen({ navigation }: ScreenProps<"Polls">) {
  const t = usePollsText();
  const { isOrganiser } = useCurrentClass();
  const query = usePolls();
  const polls = [...(query.data?.items ?? [])].sort(
    (a, b) => ORDER.indexOf(a.status) - ORDER.indexOf(b.status),
  );
  const create = {
    label: t("list.create"),
    icon: mdiPlus,
    onPress: () => navigation.navigate("PollForm"),
  };
  const askInForum = useForumAction();
  return (
    <ListScreen
      query={query}
      items={polls}
      keyOf={({ id }) => id}
      renderItem={(poll) => (
        <PollCard poll={poll} onPress={() => navigation.navigate("Poll", { id: poll.id })} />
      )}
      empty={
        <EmptyState
          icon={mdiPodium}
          title={t(isOrganiser ? "list.emptyOrganiser" : "list.empty")}
          text={t(isOrganiser ? "list.emptyOrganiserText" : "list.emptyText")}
          action={isOrganiser ? create : askInForum}
        />
      }
      footer={isOrganiser && polls.length > 0 && <Button {...create} />}
    />
  );
}
