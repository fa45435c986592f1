import { topThree } from "@yearbook/common/rules/polls";
import type { Poll } from "@yearbook/common/schemas/polls";
import { Card } from "../../components/cards/Card";
import { ListScreen } from "../../components/screen/ListScreen";
import { ResultChart } from "../../components/polls/ResultChart";
import { Turnout } from "../../components/polls/Turnout";
import { Body, Title } from "../../components/text/Typography";
import { usePollResults } from "../../hooks/yearbook/usePolls";
import { useCurrentClass } from "../../hooks/account/useSession";
import { usePollsText } from "../../translations/polls";

export function PollRankings({ poll }: { poll: Poll }) {
  const t = usePollsText();
  const { timeZone } = useCurrentClass();
  const query = usePollResults(poll.id);
  return (
    <ListScreen
      query={query}
      items={query.data?.questions}
      keyOf={({ id }) => id}
      header={<Turnout ballot={poll} timeZone={timeZone} />}
      empty={null}
      renderItem={({ text, ranking }) => (
        <Card>
          <Title role="heading" aria-level={2}>
            {text}
          </Title>
          {ranking.length === 0 ? (
            <Body tone="muted">{t("results.none")}</Body>
          ) : (
            <ResultChart
              places={topThree(ranking).map((place) => ({
                ...place,
                id: place.userId,
                label: place.displayName,
              }))}
            />
          )}
        </Card>
      )}
    />
  );
}
