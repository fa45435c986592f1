import { mdiAccountGroup, mdiBellRing, mdiCheckAll } from "@mdi/js";
import type { AnswerState, Roster } from "@yearbook/common/schemas/orders";
import { useState } from "react";
import { Button } from "../../../components/buttons/Button";
import { Card } from "../../../components/cards/Card";
import { Row } from "../../../components/cards/Row";
import { EmptyState } from "../../../components/feedback/EmptyState";
import { showToast } from "../../../components/feedback/toast";
import { Avatar } from "../../../components/icons/Avatar";
import { ChoiceChips } from "../../../components/inputs/ChoiceChips";
import { ListScreen } from "../../../components/layout/ListScreen";
import { Caption } from "../../../components/text/Typography";
import { useOrdering, useRoster, useSendReminder } from "../../../hooks/round";
import { useClothingText } from "../../../translations/clothing";
import { useFormats } from "../useFormats";

const STATES: AnswerState[] = ["noAnswer", "ordered", "notOrdering"];

function RemindButton({ count, nextAt }: { count: number; nextAt: string | null }) {
  const t = useClothingText();
  const { when } = useFormats();
  const remind = useSendReminder();
  return (
    <>
      <Caption className="text-center">
        {nextAt ? t("roster.nextReminder", { when: when(nextAt, "short") }) : t("roster.automatic")}
      </Caption>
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
  const printed =
    backPrintName === null
      ? t("roster.notPrinted")
      : t("roster.printedAs", { name: backPrintName });
  return (
    <Card flush>
      <Row leading={<Avatar name={name} />} label={name} detail={printed} />
    </Card>
  );
}

export default function RosterScreen() {
  const t = useClothingText();
  const roster = useRoster();
  const isOpen = useOrdering().phase === "open";
  const [shown, setShown] = useState<AnswerState>("noAnswer");
  const inState = (state: AnswerState) =>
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
        isOpen &&
        shown === "noAnswer" &&
        silent > 0 && <RemindButton count={silent} nextAt={roster.data?.nextReminderAt ?? null} />
      }
    />
  );
}
