import { EXPORT_LIMITS } from "@yearbook/common/limits/exports";
import { printerDetailsSchema, type Overview } from "@yearbook/common/schemas/printer";
import { QueryView } from "../../components/feedback/QueryView";
import { DateField } from "../../components/fields/DateFields";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { TextField } from "../../components/fields/TextField";
import { dayOf, today } from "../../components/pickers/typedClock";
import { Screen } from "../../components/screen/Screen";
import { Body } from "../../components/text/Typography";
import { useCurrentClass } from "../../hooks/account/useSession";
import { useEditForm } from "../../hooks/forms/useEditForm";
import { useOverview, useSavePrinterDetails } from "../../hooks/clothing/usePrinter";
import type { ScreenProps } from "../../routes/types";
import { useKitText } from "../../translations/kit";
import { usePrinterText } from "../../translations/printer";

function DetailsForm({ overview, onSaved }: { overview: Overview; onSaved: () => void }) {
  const { details, roundId } = overview;
  const t = usePrinterText();
  const kit = useKitText();
  const saveDetails = useSavePrinterDetails();
  const earliest = dayOf(today(useCurrentClass().timeZone));
  // A date that has passed since it was saved must not hold up other changes.
  const schema = printerDetailsSchema.refine(
    ({ deliveryDate: day }) => !day || day >= earliest || day === details.deliveryDate,
    { path: ["deliveryDate"], params: { text: t("details.inPast") } },
  );
  const form = useEditForm(schema, details, {
    fields: {
      contact: t("details.contact"),
      deliveryDate: t("details.deliveryDate"),
      note: t("details.note"),
    },
  });
  const save = form.submit(async (_, { changes }) => {
    await saveDetails.mutateAsync({ body: { ...changes, roundId } });
    onSaved();
  });
  return (
    <Screen footer={<SubmitButton form={form} label={kit("save")} onPress={save} />}>
      <Body tone="muted">{t("details.intro")}</Body>
      <TextField
        form={form}
        name="contact"
        label={t("details.contact")}
        hint={t("details.contactHint")}
        multiline
        lines={3}
        limit={EXPORT_LIMITS.contactLength}
      />
      <DateField
        form={form}
        name="deliveryDate"
        label={t("details.deliveryDate")}
        earliest={earliest}
        optional
      />
      <TextField
        form={form}
        name="note"
        label={t("details.note")}
        hint={t("details.noteHint")}
        optional
        multiline
        lines={3}
        limit={EXPORT_LIMITS.printerNoteLength}
      />
    </Screen>
  );
}

export default function PrinterDetailsScreen({ navigation, route }: ScreenProps<"PrinterDetails">) {
  return (
    <QueryView query={useOverview(route.params?.roundId)}>
      {(overview) => <DetailsForm overview={overview} onSaved={navigation.goBack} />}
    </QueryView>
  );
}
