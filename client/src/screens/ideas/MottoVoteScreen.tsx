import { mdiVoteOutline } from "@mdi/js";
import { pendingVote } from "@yearbook/common/rules/ideas";
import type { MottoState } from "@yearbook/common/schemas/ideas";
import { EmptyState } from "../../components/feedback/EmptyState";
import { QueryView } from "../../components/feedback/QueryView";
import { useMottoState } from "../../hooks/mottos/useClassMotto";
import type { ScreenProps } from "../../routes/types";
import { useIdeasText } from "../../translations/ideas";
import { MottoBallot } from "./MottoBallot";
import { MottoResult } from "./MottoResult";

export default function MottoVoteScreen({ navigation }: ScreenProps<"MottoVote">) {
  const t = useIdeasText();
  const query = useMottoState();
  const toIdeas = () => navigation.navigate("Ideas", undefined, { pop: true });

  function content(state: MottoState) {
    const { vote, motto } = state;
    if (!vote) {
      return (
        <EmptyState
          icon={mdiVoteOutline}
          title={t("vote.noneTitle")}
          text={t("vote.noneText")}
          action={{ label: t("idea.toList"), onPress: toIdeas }}
        />
      );
    }
    const { id, result } = vote;
    if (!result) return <MottoBallot key={id} vote={vote} onRefresh={query.refetch} />;
    return (
      <MottoResult key={id} isPending={pendingVote(state) !== null} {...{ vote, result, motto }} />
    );
  }
  return <QueryView query={query}>{content}</QueryView>;
}
