import { mdiClockEditOutline, mdiFlagCheckered } from "@mdi/js";
import type { BallotState } from "@yearbook/common/schemas/polls";
import { useState, type PropsWithChildren } from "react";
import { Row } from "../../components/cards/Row";
import { RowGroup } from "../../components/cards/RowGroup";
import { confirm } from "../../hooks/prompts/confirm";
import { useKitText } from "../../translations/kit";
import { usePollsText } from "../../translations/polls";
import { ClosingTimeSheet } from "./ClosingTimeSheet";

interface Change {
  params: { id: string };
  body: { status?: "closed"; closesAt?: string | null };
}

type Props = PropsWithChildren<{
  ballot: BallotState;
  update: Record<"run" | "mutateAsync", (change: Change) => Promise<unknown>>;
  /** Given while the organiser has picks of their own to send. Resolves to whether they arrived. */
  sendPicks?: () => Promise<boolean>;
}>;

/** What organisers can do with any open vote. The children are further rows. */
export function BallotControls({ ballot, update, sendPicks, children }: Props) {
  const t = usePollsText();
  const kit = useKitText();
  const [isTiming, setTiming] = useState(false);
  const { id, voterCount, memberCount } = ballot;

  async function close() {
    const text = t("ballot.closeText", { voterCount, memberCount });
    const message = sendPicks ? `${text} ${t("ballot.picksFirst")}` : text;
    if (!(await confirm({ title: t("ballot.closeTitle"), message, action: t("ballot.close") })))
      return;
    if (sendPicks && !(await sendPicks())) return;
    await update.run({ params: { id }, body: { status: "closed" } });
  }

  return (
    <>
      <RowGroup title={t("ballot.organisers")}>
        <Row icon={mdiFlagCheckered} label={t("ballot.close")} onPress={close} />
        <Row
          icon={mdiClockEditOutline}
          label={t("ballot.changeTime")}
          onPress={() => setTiming(true)}
        />
        {children}
      </RowGroup>
      {isTiming && (
        <ClosingTimeSheet
          title={t("ballot.changeTime")}
          text={t("ballot.timeText")}
          action={kit("save")}
          closesAt={ballot.closesAt}
          onSubmit={(body) => update.mutateAsync({ params: { id }, body })}
          onClose={() => setTiming(false)}
        />
      )}
    </>
  );
}
