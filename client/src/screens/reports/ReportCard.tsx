import { mdiDownload } from "@mdi/js";
import { deviceTimeZone, formatInstant } from "@yearbook/common/rules/timeZones";
import type { Report } from "@yearbook/common/schemas/reports";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Card } from "../../components/cards/Card";
import { Photo, PhotoFrame } from "../../components/photos/Photo";
import { Body, Caption, Title } from "../../components/text/Typography";
import { confirm } from "../../hooks/prompts/confirm";
import { useReportActions, type Desk } from "../../hooks/reports/useReports";
import { useDateLocale } from "../../translations/dateLocale";
import { useReportsText } from "../../translations/reports";

const LETTERS_AT_FIRST = 600;

export function ReportCard({ desk, report }: { desk: Desk; report: Report }) {
  const { id, kind, school, text, photoIds, file, notes, isLastOrganiser } = report;
  const t = useReportsText();
  const locale = useDateLocale();
  const timeZone = deviceTimeZone();
  const { removal, dismissal, download } = useReportActions(desk);
  const [isCut, setCut] = useState(text.length > LETTERS_AT_FIRST);
  const name = report.name ?? t("list.formerMember");
  const about = `${t(`kinds.${kind}`)} · ${name}`;
  const labelled = (action: string) => ({
    label: action,
    "aria-label": t("list.actionFor", { action, about }),
  });

  async function remove() {
    const question = t(kind === "person" ? "removePerson" : "remove", {
      name,
      returnObjects: true,
    });
    if (await confirm({ ...question, destructive: true })) await removal.run({ params: { id } });
  }

  return (
    <Card className="gap-3" testID="report">
      <View>
        <Title>{about}</Title>
        {desk === "operators" && <Caption>{school}</Caption>}
      </View>
      {!!text && (
        <Card surface="raised">
          <Body selectable>{isCut ? `${text.slice(0, LETTERS_AT_FIRST)}…` : text}</Body>
        </Card>
      )}
      {isCut && <Button variant="text" label={t("list.showAll")} onPress={() => setCut(false)} />}
      {photoIds.map((photoId, index) => (
        <PhotoFrame key={photoId} className="w-full max-w-sm self-center rounded-xl">
          <Photo
            id={photoId}
            size={desk === "operators" ? "reported" : "preview"}
            fit="contain"
            label={t("list.photo", { number: index + 1 })}
          />
        </PhotoFrame>
      ))}
      {file && (
        <Button
          variant="outlined"
          icon={mdiDownload}
          label={file.name}
          busy={download.isPending}
          onPress={() => download.run({ params: { id: file.id } })}
        />
      )}
      {notes.map(({ note, createdAt }, index) => (
        <View key={index}>
          <Caption>{formatInstant(createdAt, timeZone, locale, "date")}</Caption>
          <Body tone={note ? undefined : "muted"}>{note || t("list.noNote")}</Body>
        </View>
      ))}
      {isLastOrganiser && <Body tone="muted">{t("list.lastOrganiser")}</Body>}
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button
          compact
          variant="outlined"
          {...labelled(t("list.dismiss"))}
          busy={dismissal.isPending}
          onPress={() => dismissal.run({ params: { id } })}
        />
        {!isLastOrganiser && (
          <Button
            compact
            variant="destructive"
            {...labelled(t("list.remove"))}
            busy={removal.isPending}
            onPress={remove}
          />
        )}
      </View>
    </Card>
  );
}
