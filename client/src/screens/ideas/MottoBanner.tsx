import { mdiChartBar, mdiCheckCircle, mdiLightbulbOn, mdiTimerSand, mdiVote } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { pendingVote } from "@yearbook/common/rules/ideas";
import type { MottoVote, Words } from "@yearbook/common/schemas/ideas";
import type { ComponentProps } from "react";
import { View } from "react-native";
import { Card } from "../../components/cards/Card";
import { Row } from "../../components/cards/Row";
import { useMottoState } from "../../hooks/mottos/useClassMotto";
import { useIdeasText } from "../../translations/ideas";
import { LetteredPoster } from "./LetteredPoster";

const Link = (row: ComponentProps<typeof Row>) => (
  <Card flush surface="idea">
    <Row {...row} tone="idea" />
  </Card>
);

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
  return <Link {...row} onPress={() => navigation.navigate("MottoVote")} />;
}

export function OurMotto({ motto, height }: { motto: Words; height: number }) {
  const t = useIdeasText();
  const navigation = useNavigation();
  const open = () => navigation.navigate("ClassMotto");
  return <LetteredPoster words={motto} kicker={t("banner.motto")} height={height} onPress={open} />;
}

/**
 * Heads a tab: the class's motto, a vote on it, or else the way to the archive. At `home` the poster
 * is larger, and the way to the archive stays until there is a motto.
 */
export function MottoBanner({ home = false }) {
  const t = useIdeasText();
  const navigation = useNavigation();
  const { data, error } = useMottoState();
  // Holding the space keeps the tab from jumping when the reply comes.
  if (!data && !error) return <View className="h-[60px] rounded-2xl bg-idea-soft" />;
  if (!data && !home) return null;
  const { motto, awaitingCount = 0 } = data ?? {};
  const vote = data && pendingVote(data);
  return (
    <View className="gap-3">
      {motto && <OurMotto motto={motto} height={home ? 170 : 96} />}
      {vote && <VoteLink vote={vote} />}
      {!motto && (home || !vote) && (
        <Link
          icon={mdiLightbulbOn}
          label={t(data && !vote ? "banner.noMotto" : "banner.archive")}
          detail={t("banner.find")}
          onPress={() => navigation.navigate("Mottos")}
        />
      )}
      {home && awaitingCount > 0 && (
        <Link
          icon={mdiTimerSand}
          label={t("approval.awaiting", { count: awaitingCount })}
          onPress={() => navigation.navigate("Ideas", { filter: "awaiting" })}
        />
      )}
    </View>
  );
}
