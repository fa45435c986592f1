import { mdiPlus, mdiVoteOutline } from "@mdi/js";
import { Button } from "../../components/buttons/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ListScreen } from "../../components/screen/ListScreen";
import { useCurrentClass } from "../../hooks/account/useSession";
import { useDesignVotes } from "../../hooks/prints/useDesignVotes";
import type { ScreenProps } from "../../routes/types";
import { useDesignVotesText } from "../../translations/designVotes";
import { VoteCard } from "./VoteCard";

export default function DesignVotesScreen({ navigation }: ScreenProps<"DesignVotes">) {
  const t = useDesignVotesText();
  const { isOrganiser } = useCurrentClass();
  const query = useDesignVotes();
  const create = () => navigation.navigate("NewDesignVote");
  return (
    <ListScreen
      query={query}
      items={query.data ?? []}
      keyOf={({ id }) => id}
      renderItem={(vote) => <VoteCard vote={vote} />}
      empty={<EmptyState icon={mdiVoteOutline} title={t("emptyTitle")} text={t("emptyText")} />}
      footer={isOrganiser && <Button icon={mdiPlus} label={t("create")} onPress={create} />}
    />
  );
}
