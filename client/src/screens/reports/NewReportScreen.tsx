import { REPORT_LIMITS } from "@yearbook/common/limits/reports";
import { newReportSchema } from "@yearbook/common/schemas/reports";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { TextField } from "../../components/fields/TextField";
import { Screen } from "../../components/screen/Screen";
import { Body, Heading } from "../../components/text/Typography";
import { useMembers } from "../../hooks/account/useMembers";
import { useForm } from "../../hooks/forms/useForm";
import { showToast } from "../../hooks/prompts/toast";
import { useCreateReport } from "../../hooks/reports/useReports";
import type { ScreenProps } from "../../routes/types";
import { useReportsText } from "../../translations/reports";
import { BlockOffer } from "./BlockOffer";

const noteSchema = newReportSchema.pick({ note: true });

export default function NewReportScreen({ navigation, route }: ScreenProps<"NewReport">) {
  const { kind, id: subjectId, by } = route.params ?? {};
  const t = useReportsText();
  const createReport = useCreateReport();
  const person = useMembers().data?.items.find(({ userId }) => userId === by);
  const form = useForm(noteSchema, { note: "" });
  const send = form.submit(async ({ note }) => {
    await createReport.mutateAsync({ body: { kind, subjectId, note } });
    showToast(t("form.sent"));
    navigation.goBack();
  });

  return (
    <Screen footer={<SubmitButton form={form} label={t("form.send")} onPress={send} />}>
      <Heading>
        {[t(`kinds.${kind}`, ""), person?.distinctName].filter(Boolean).join(" · ")}
      </Heading>
      <Body tone="muted">{t("form.who")}</Body>
      <TextField
        form={form}
        name="note"
        label={t("form.note")}
        optional
        multiline
        limit={REPORT_LIMITS.noteLength}
      />
      {person && <BlockOffer userId={person.userId} name={person.distinctName} />}
    </Screen>
  );
}
