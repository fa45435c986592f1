import { mdiVote } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import type { DesignVote } from "@yearbook/common/schemas/designVotes";
import { Card } from "../../components/cards/Card";
import { Row } from "../../components/cards/Row";
import { useDesignVotesText } from "../../translations/designVotes";

export function VoteCard({ vote: { id, title, status, hasVoted } }: { vote: DesignVote }) {
  const t = useDesignVotesText();
  const navigation = useNavigation();
  const state = status === "closed" ? "closed" : hasVoted ? "voted" : "open";
  return (
    <Card flush surface={state === "open" ? "idea" : "card"}>
      <Row
        icon={mdiVote}
        tone={state === "open" ? "idea" : undefined}
        label={title}
        detail={t(state)}
        onPress={() => navigation.navigate("DesignVote", { id })}
      />
    </Card>
  );
}
