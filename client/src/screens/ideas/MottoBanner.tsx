import { mdiChartBar, mdiCheckCircle, mdiLightbulbOn, mdiVote } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { pendingVote } from "@yearbook/common/rules/ideas";
import type { MottoVote } from "@yearbook/common/schemas/ideas";
import { View } from "react-native";
import { Card } from "../../components/cards/Card";
import { Row } from "../../components/cards/Row";
import { MottoHeadline } from "./MottoHeadline";
import { useMottoState } from "../../hooks/mottos/useClassMotto";
import { useIdeasText } from "../../translations/ideas";

export function VoteLink({ vote }: { vote: MottoVote }) {
  const t = useIdeasText();
  const navigation = useNavigation();
  const { status, hasVoted, isRunOff, voterCount, memberCount } = vote;
  const invitation = isRunOff ? "banner.runOff" : "banner.vote";
  const row =
    status === "open"
      ? {
          icon: hasVoted ? mdiCheckCircle : mdiVote,
          label: t(hasVoted ? "banner.voted" : invitation),
          detail: t("banner.turnout", { voterCount, memberCount }),
        }
      : { icon: mdiChartBar, label: t("banner.result"), detail: t("banner.seeResult") };
  return (
    <Card flush surface="idea">
      <Row {...row} tone="idea" onPress={() => navigation.navigate("MottoVote")} />
    </Card>
  );
}

/** Heads a tab: the class's motto, a vote on it, or else the way to the archive. */
export function MottoBanner() {
  const t = useIdeasText();
  const navigation = useNavigation();
  const { data, error } = useMottoState();
  // Holding the space keeps the tab from jumping when the answer comes.
  if (!data) return error ? null : <View className="h-[60px] rounded-2xl bg-idea-soft" />;
  const { motto } = data;
  const vote = pendingVote(data);
  return (
    <View className="gap-3">
      {motto && (
        <Card surface="idea" onPress={() => navigation.navigate("Ideas")}>
          <MottoHeadline words={motto} kicker={t("banner.motto")} />
        </Card>
      )}
      {vote && <VoteLink vote={vote} />}
      {!motto && !vote && (
        <Card flush surface="idea">
          <Row
            icon={mdiLightbulbOn}
            tone="idea"
            label={t("banner.noMotto")}
            detail={t("banner.find")}
            onPress={() => navigation.navigate("Mottos")}
          />
        </Card>
      )}
    </View>
  );
}
