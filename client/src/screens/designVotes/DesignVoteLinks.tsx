import { mdiVoteOutline } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { Row } from "../../components/cards/Row";
import { RowGroup } from "../../components/cards/RowGroup";
import { useCurrentClass } from "../../hooks/account/useSession";
import { useDesignVotes } from "../../hooks/prints/useDesignVotes";
import { useDesignVotesText } from "../../translations/designVotes";
import { VoteCard } from "./VoteCard";

/** The open votes that still wait for this person. */
export function AwaitedVotes() {
  const { data: votes = [] } = useDesignVotes();
  return votes
    .filter(({ status, hasVoted }) => status === "open" && !hasVoted)
    .map((vote) => <VoteCard key={vote.id} vote={vote} />);
}

/** Leads to the class's votes, or an organiser to the first one. */
export function DesignVotesLink() {
  const t = useDesignVotesText();
  const navigation = useNavigation();
  const { isOrganiser } = useCurrentClass();
  const { data: votes } = useDesignVotes();
  const isFirst = !votes?.length;
  if (!votes || (isFirst && !isOrganiser)) return null;
  return (
    <RowGroup>
      <Row
        icon={mdiVoteOutline}
        label={t(isFirst ? "invite" : "title")}
        detail={isFirst ? t("inviteDetail") : undefined}
        onPress={() => navigation.navigate(isFirst ? "NewDesignVote" : "DesignVotes")}
      />
    </RowGroup>
  );
}
