import { mdiCalendarPlus } from "@mdi/js";
import { classPagePath, invitationPath } from "@yearbook/common/rules/links";
import type { Round } from "@yearbook/common/schemas/rounds";
import { View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { Card } from "../../../components/cards/Card";
import { Section } from "../../../components/cards/Section";
import { Body } from "../../../components/text/Typography";
import { useCurrentClass } from "../../../hooks/account/useSession";
import { useDeadlineCalendar, useRoundName } from "../../../hooks/clothing/useRounds";
import { CAN_SHARE, useShareLink } from "../../../hooks/device/useShareLink";
import { useRoundsText } from "../../../translations/rounds";
import { useFormats } from "../useFormats";

/** The deadline as a sentence with its link, and as an entry for a calendar. */
export function ShareDeadline({ round, deadline }: { round: Round; deadline: string }) {
  const t = useRoundsText();
  const { id, inviteUrl, inviteCode, isOrganiser } = useCurrentClass();
  const when = useFormats().when(deadline, "zoned");
  const name = useRoundName(round.id);
  const url = inviteUrl.replace(invitationPath(inviteCode), classPagePath("clothing", id));
  const sentence = name
    ? t("deadline.namedSentence", { name, when, url })
    : t("deadline.sentence", { when, url });
  const { copy, share } = useShareLink(sentence);
  const calendar = useDeadlineCalendar();
  const send = CAN_SHARE
    ? { ...share, label: t("deadline.share") }
    : { ...copy, label: t("deadline.copy") };

  return (
    <Section
      title={t(round.quiet && isOrganiser ? "deadline.shareQuietTitle" : "deadline.shareTitle")}
    >
      <Card className="gap-3">
        <View className="rounded-xl bg-raised p-3">
          <Body selectable>{sentence}</Body>
        </View>
        <View className="flex-row flex-wrap gap-2">
          <Button
            compact
            className="max-w-full grow"
            variant={isOrganiser ? "filled" : "outlined"}
            {...send}
          />
          <Button
            compact
            className="max-w-full grow"
            variant={isOrganiser ? "outlined" : "filled"}
            icon={mdiCalendarPlus}
            label={t("deadline.calendar")}
            busy={calendar.isPending}
            onPress={() => calendar.run({ query: { roundId: round.id } })}
          />
        </View>
      </Card>
    </Section>
  );
}
