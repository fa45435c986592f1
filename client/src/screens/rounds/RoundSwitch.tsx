import { mdiHistory, mdiPackageVariantClosedCheck } from "@mdi/js";
import type { Overview } from "@yearbook/common/schemas/printer";
import type { Round } from "@yearbook/common/schemas/rounds";
import type { ComponentProps } from "react";
import { Card } from "../../components/cards/Card";
import { Row } from "../../components/cards/Row";
import { ChoiceChips } from "../../components/inputs/ChoiceChips";
import { useCurrentClass } from "../../hooks/account/useSession";
import { useMyOrders } from "../../hooks/clothing/useOrders";
import { useOverview } from "../../hooks/clothing/usePrinter";
import { useRoundsText } from "../../translations/rounds";
import { useNextStep } from "./useNextStep";

/** Each one costs a request, and those before them were handed out long ago. */
const ROUNDS_WATCHED = 3;

interface ReminderProps {
  round: Round;
  onPress: () => void;
}

const Reminder = ({ tone, ...row }: ComponentProps<typeof Row>) => (
  <Card flush surface={tone === "success" ? "success" : "raised"}>
    <Row tone={tone} {...row} />
  </Card>
);

function StepLeft({ round, overview, onPress }: ReminderProps & { overview: Overview }) {
  const step = useNextStep(round, overview);
  if (!step?.stage) return null;
  return <Reminder icon={mdiHistory} label={round.name} detail={step.title} onPress={onPress} />;
}

/** What an earlier round still asks of this person: to run it, or to fetch something. */
function Unfinished({ round, onPress }: ReminderProps) {
  const t = useRoundsText();
  const overview = useOverview(round.id, useCurrentClass().isOrganiser).data;
  const isReady = useMyOrders(round.id).data?.some(({ standing }) => standing === "ready");
  if (overview) return <StepLeft {...{ round, overview, onPress }} />;
  if (!isReady) return null;
  return (
    <Reminder
      icon={mdiPackageVariantClosedCheck}
      tone="success"
      label={t("readyIn", { name: round.name })}
      detail={round.note}
      onPress={onPress}
    />
  );
}

interface Props {
  /** Newest first. */
  rounds: Round[];
  /** Nothing stands for the newest. */
  earlierId?: string;
  onChange: (earlierId?: string) => void;
}

export function RoundSwitch({ rounds, earlierId, onChange }: Props) {
  const t = useRoundsText();
  if (rounds.length < 2) return null;
  const watched = earlierId ? [] : rounds.slice(1, 1 + ROUNDS_WATCHED);
  return (
    <>
      <ChoiceChips
        hideLabel
        label={t("switch")}
        choices={rounds.map(({ id, name }, at) => ({ value: at ? id : undefined, label: name }))}
        value={earlierId}
        onChange={onChange}
      />
      {watched.map((round) => (
        <Unfinished key={round.id} round={round} onPress={() => onChange(round.id)} />
      ))}
    </>
  );
}
