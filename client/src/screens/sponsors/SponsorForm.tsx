import { SPONSOR_LIMITS } from "@yearbook/common/limits/sponsors";
import {
  AD_SIZES,
  SPONSOR_DEFAULTS,
  sponsorFieldsSchema,
  type SponsorFields,
} from "@yearbook/common/schemas/sponsors";
import type { PropsWithChildren } from "react";
import { ChoiceField, ToggleField } from "../../components/fields/ChoiceFields";
import { MoneyField } from "../../components/fields/NumberFields";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { TextField } from "../../components/fields/TextField";
import { Screen } from "../../components/screen/Screen";
import { useMoney } from "../../hooks/account/useMoney";
import { useEditForm, type Edit } from "../../hooks/forms/useEditForm";
import { useKitText } from "../../translations/kit";
import { useSponsorsText } from "../../translations/sponsors";

type Props = PropsWithChildren<{
  sponsor?: SponsorFields;
  onSave: (fields: SponsorFields, edit: Edit<SponsorFields>) => Promise<unknown>;
}>;

export function SponsorForm({ sponsor, onSave, children }: Props) {
  const t = useSponsorsText();
  const kit = useKitText();
  const money = useMoney();
  const saved: Partial<SponsorFields> = sponsor ?? { name: "", ...SPONSOR_DEFAULTS };
  const form = useEditForm(sponsorFieldsSchema, saved, {
    fields: {
      name: t("name"),
      contact: t("contact"),
      amountCents: { label: t("amount"), show: money },
      adSize: { label: t("adSize"), show: (size) => t(`adSizes.${size}`) },
      paid: t("paid"),
      wantsCopy: t("wantsCopy"),
      note: t("note"),
    },
  });
  const adSizes = AD_SIZES.map((value) => ({ value, label: t(`adSizes.${value}`) }));
  return (
    <Screen footer={<SubmitButton form={form} label={kit("save")} onPress={form.submit(onSave)} />}>
      <TextField form={form} name="name" label={t("name")} autoCapitalize="words" />
      <TextField form={form} name="contact" label={t("contact")} optional autoCapitalize="words" />
      <MoneyField form={form} name="amountCents" label={t("amount")} />
      <ChoiceField form={form} name="adSize" label={t("adSize")} choices={adSizes} />
      <ToggleField form={form} name="paid" label={t("paid")} />
      <ToggleField form={form} name="wantsCopy" label={t("wantsCopy")} />
      <TextField
        form={form}
        name="note"
        label={t("note")}
        optional
        multiline
        lines={3}
        limit={SPONSOR_LIMITS.noteLength}
      />
      {children}
    </Screen>
  );
}
