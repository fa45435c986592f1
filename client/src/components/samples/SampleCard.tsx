import { mdiCancel, mdiClockOutline, mdiTruckDelivery } from "@mdi/js";
import { formatInstant } from "@yearbook/common/rules/timeZones";
import type { SampleRequest } from "@yearbook/common/schemas/samples";
import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { useDateLocale } from "../../translations/dateLocale";
import { useSamplesText } from "../../translations/samples";
import { Card } from "../cards/Card";
import { Badge } from "../feedback/Badge";
import { Notice } from "../feedback/Notice";
import { Body, Caption, Label, Title } from "../text/Typography";

const STATUS_LOOKS = {
  requested: { mood: "info", icon: mdiClockOutline },
  shipped: { mood: "success", icon: mdiTruckDelivery },
  rejected: { mood: "warn", icon: mdiCancel },
} as const;

type Props = PropsWithChildren<{ request: SampleRequest; timeZone: string; showSchool?: boolean }>;

export function SampleCard({ request, timeZone, showSchool, children }: Props) {
  const t = useSamplesText();
  const date = formatInstant(request.createdAt, timeZone, useDateLocale(), "date");
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Title>{t(`lines.${request.line}`)}</Title>
        <Badge label={t(`statuses.${request.status}`)} {...STATUS_LOOKS[request.status]} />
      </View>
      {showSchool && <Label>{request.school}</Label>}
      <Body selectable>{request.address}</Body>
      <Caption>{t("byline", { name: request.requesterName, date })}</Caption>
      {!!request.note && <Notice text={request.note} />}
      {children}
    </Card>
  );
}
