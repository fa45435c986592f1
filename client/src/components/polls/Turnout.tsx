import { mdiClockOutline, mdiLockOutline } from "@mdi/js";
import { formatInstant } from "@yearbook/common/rules/timeZones";
import type { BallotState } from "@yearbook/common/schemas/polls";
import { View } from "react-native";
import { useDateLocale } from "../../translations/dateLocale";
import { usePollsText } from "../../translations/polls";
import { Card } from "../cards/Card";
import { ProgressBar } from "../feedback/ProgressBar";
import { LineIcon } from "../icons/LineIcon";
import { Caption, Label } from "../text/Typography";

const Fact = ({ icon, text }: { icon: string; text: string }) => (
  <View className="flex-row gap-2">
    <LineIcon beside="caption" path={icon} tone="muted" />
    <Caption className="flex-1">{text}</Caption>
  </View>
);

/** All that anyone may know about a vote before its counts: how many took part, and until when. */
export function Turnout({ ballot, timeZone }: { ballot: BallotState; timeZone: string }) {
  const t = usePollsText();
  const locale = useDateLocale();
  const { status, closesAt, voterCount, memberCount } = ballot;
  const isOpen = status === "open";
  const turnout = t(isOpen ? "ballot.turnout" : "ballot.tookPart", { voterCount, memberCount });
  const when = closesAt && formatInstant(closesAt, timeZone, locale, "short");
  return (
    <Card surface="raised">
      <Label>{turnout}</Label>
      <ProgressBar progress={voterCount / memberCount} label={turnout} tone="idea" track="card" />
      <Fact
        icon={mdiClockOutline}
        text={
          when ? t(isOpen ? "ballot.closes" : "ballot.closed", { when }) : t("ballot.openEnded")
        }
      />
      {isOpen && <Fact icon={mdiLockOutline} text={t("ballot.secret")} />}
    </Card>
  );
}
