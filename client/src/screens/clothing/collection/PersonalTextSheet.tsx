import { CLOTHING_LIMITS } from "@yearbook/common/limits/clothing";
import {
  centsSchema,
  personalTextSchema,
  type ClothingItem,
} from "@yearbook/common/schemas/clothing";
import { Button } from "../../../components/buttons/Button";
import { MoneyField, WholeNumberField } from "../../../components/fields/NumberFields";
import { SubmitButton } from "../../../components/fields/SubmitButton";
import { TextField } from "../../../components/fields/TextField";
import { Sheet } from "../../../components/overlays/Sheet";
import { Body } from "../../../components/text/Typography";
import { useForm } from "../../../hooks/forms/useForm";
import { useClothingText } from "../../../translations/clothing";
import { useKitText } from "../../../translations/kit";
import type { ItemValues } from "./useItemForm";

const USUAL_LENGTH = 15;

const schema = personalTextSchema.extend({
  surchargeCents: centsSchema.nullable().transform((cents) => cents ?? 0),
});

interface Props {
  offer: ItemValues["personalText"];
  onSave: (offer: ClothingItem["personalText"]) => void;
  onClose: () => void;
}

export function PersonalTextSheet({ offer, onSave, onClose }: Props) {
  const t = useClothingText();
  const kit = useKitText();
  const start = {
    label: offer?.label ?? t("personalText.usualLabel"),
    maxLength: offer?.maxLength ?? USUAL_LENGTH,
    surchargeCents: offer?.surchargeCents || null,
  };
  const form = useForm(schema, start, { guard: false });
  function finish(saved: ClothingItem["personalText"]) {
    onSave(saved);
    onClose();
  }
  return (
    <Sheet
      title={t("personalText.title")}
      onClose={onClose}
      footer={<SubmitButton form={form} label={kit("done")} onPress={form.submit(finish)} />}
    >
      <Body>{t("personalText.intro")}</Body>
      <TextField
        form={form}
        name="label"
        label={t("personalText.label")}
        limit={CLOTHING_LIMITS.personalTextLabelLength}
      />
      <WholeNumberField form={form} name="maxLength" label={t("personalText.maxLength")} />
      <MoneyField
        optional
        form={form}
        name="surchargeCents"
        label={t("personalText.surcharge")}
        hint={t("personalText.surchargeHint")}
      />
      {offer && (
        <Button
          variant="destructive"
          label={t("personalText.remove")}
          onPress={() => finish(null)}
        />
      )}
    </Sheet>
  );
}
