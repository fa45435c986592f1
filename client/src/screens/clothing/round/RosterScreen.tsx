import { mdiAccountGroup, mdiBellRing, mdiCheckAll } from "@mdi/js";
import { CLOTHING_LIMITS } from "@yearbook/common/limits/clothing";
import { HOUR } from "@yearbook/common/rules/durations";
import type { ParticipationState, Roster } from "@yearbook/common/schemas/orders";
import { useState } from "react";
import { Button } from "../../../components/buttons/Button";
import { Card } from "../../../components/cards/Card";
import { Row } from "../../../components/cards/Row";
import { EmptyState } from "../../../components/feedback/EmptyState";
import { showToast } from "../../../hooks/prompts/toast";
import { Avatar } from "../../../components/icons/Avatar";
import { ChoiceChips } from "../../../components/inputs/ChoiceChips";
import { ListScreen } from "../../../components/screen/ListScreen";
import { Caption } from "../../../components/text/Typography";
import { useOrdering, useRoster, useSendReminder } from "../../../hooks/clothing/useRound";
import { serverNow } from "../../../hooks/api/useServerNow";
import { useAccountText } from "../../../translations/account";
import { useClothingText } from "../../../translations/clothing";
import { useFormats } from "../useFormats";

const STATES: ParticipationState[] = ["noAnswer", "ordered", "notOrdering"];

interface RemindProps {
  count: number;
  deadline: string;
  nextAt: string | null;
}

function RemindButton({ count, deadline, nextAt }: RemindProps) {
  const t = useClothingText();
  const { when } = useFormats();
  const remind = useSendReminder();
  const isAutomaticToCome =
    Date.parse(deadline) - serverNow() > CLOTHING_LIMITS.reminderLeadHours * HOUR;
  const note = nextAt
    ? t("roster.nextReminder", { when: when(nextAt, "short") })
    : isAutomaticToCome && t("roster.automatic");
  return (
    <>
      {!!note && <Caption className="text-center">{note}</Caption>}
      <Button
        icon={mdiBellRing}
        label={t("roster.remind", { count })}
        disabled={nextAt !== null}
        busy={remind.isPending}
        onPress={async () => (await remind.run({})) && showToast(t("roster.reminded"))}
      />
    </>
  );
}

function Person({ name, backPrintName }: Roster["items"][number]) {
  const t = useClothingText();
  const account = useAccountText();
  const printed =
    backPrintName === null
      ? t("roster.notPrinted")
      : t("roster.printedAs", { name: backPrintName });
  return (
    <Card flush>
      <Row
        leading={<Avatar name={name} />}
        label={name || account("members.unnamed")}
        detail={name && printed}
      />
    </Card>
  );
}

export default function RosterScreen() {
  const t = useClothingText();
  const roster = useRoster();
  const { phase, deadline } = useOrdering();
  const [shown, setShown] = useState<ParticipationState>("noAnswer");
  const inState = (state: ParticipationState) =>
    roster.data?.items.filter((person) => person.state === state) ?? [];
  const silent = inState("noAnswer").length;
  const choices = STATES.map((state) => ({
    value: state,
    label: `${t(`roster.states.${state}`)} · ${inState(state).length}`,
  }));

  return (
    <ListScreen
      query={roster}
      items={inState(shown)}
      keyOf={({ userId }) => userId}
      renderItem={(person) => <Person {...person} />}
      pinned={
        roster.data && (
          <ChoiceChips
            hideLabel
            label={t("roster.filter")}
            choices={choices}
            value={shown}
            onChange={setShown}
          />
        )
      }
      empty={
        shown === "noAnswer" ? (
          <EmptyState icon={mdiCheckAll} title={t("roster.allAnswered")} />
        ) : (
          <EmptyState icon={mdiAccountGroup} title={t("roster.nobody")} />
        )
      }
      footer={
        phase === "open" &&
        shown === "noAnswer" &&
        silent > 0 && (
          <RemindButton
            count={silent}
            deadline={deadline}
            nextAt={roster.data?.nextReminderAt ?? null}
          />
        )
      }
    />
  );
}
