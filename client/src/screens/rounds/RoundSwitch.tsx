import { mdiHistory } from "@mdi/js";
import type { Overview } from "@yearbook/common/schemas/printer";
import type { Round } from "@yearbook/common/schemas/rounds";
import { Card } from "../../components/cards/Card";
import { Row } from "../../components/cards/Row";
import { ChoiceChips } from "../../components/inputs/ChoiceChips";
import { useOverview } from "../../hooks/clothing/usePrinter";
import { useRoundsText } from "../../translations/rounds";
import { useNextStep } from "./useNextStep";

/** Each one costs a request, and those before them were handed out long ago. */
const ROUNDS_WATCHED = 3;

interface ReminderProps {
  round: Round;
  onPress: () => void;
}

function StepLeft({ round, overview, onPress }: ReminderProps & { overview: Overview }) {
  const step = useNextStep(round, overview);
  if (!step?.stage) return null;
  return (
    <Card flush surface="raised">
      <Row icon={mdiHistory} label={round.name} detail={step.title} onPress={onPress} />
    </Card>
  );
}

function Unfinished(props: ReminderProps) {
  const overview = useOverview(props.round.id).data;
  return overview && <StepLeft overview={overview} {...props} />;
}

interface Props {
  /** Newest first. */
  rounds: Round[];
  /** Nothing stands for the newest. */
  earlierId?: string;
  onChange: (earlierId?: string) => void;
}

/** An organiser's choice of round. Beside the newest, it says what earlier ones still need. */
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
