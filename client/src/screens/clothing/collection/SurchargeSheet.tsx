import { centsSchema, type OptionDraft } from "@yearbook/common/schemas/clothing";
import { View } from "react-native";
import { z } from "zod";
import { MoneyField } from "../../../components/fields/NumberFields";
import { SubmitButton } from "../../../components/fields/SubmitButton";
import { Sheet } from "../../../components/overlays/Sheet";
import { Body, Label } from "../../../components/text/Typography";
import { useForm } from "../../../hooks/forms/useForm";
import { useClothingText } from "../../../translations/clothing";
import { useKitText } from "../../../translations/kit";

const schema = z.object({ surcharges: z.array(centsSchema.nullable()) });

interface Props {
  sizes: OptionDraft[];
  onSave: (sizes: OptionDraft[]) => void;
  onClose: () => void;
}

export function SurchargeSheet({ sizes, onSave, onClose }: Props) {
  const t = useClothingText();
  const kit = useKitText();
  const start = { surcharges: sizes.map(({ surchargeCents }) => surchargeCents || null) };
  const form = useForm(schema, start, { guard: false });
  const save = form.submit(({ surcharges }) => {
    onSave(sizes.map((size, index) => ({ ...size, surchargeCents: surcharges[index] ?? 0 })));
    onClose();
  });
  return (
    <Sheet
      title={t("surcharges.title")}
      onClose={onClose}
      footer={<SubmitButton form={form} label={kit("done")} onPress={save} />}
    >
      <Body>{t("surcharges.intro")}</Body>
      <View className="gap-2">
        {sizes.map(({ name }, index) => (
          <View key={name} className="flex-row gap-3">
            <Label className="flex-1 pt-3">{name}</Label>
            <View className="w-3/5">
              <MoneyField
                hideLabel
                form={form}
                name={`surcharges.${index}`}
                label={t("surcharges.of", { name })}
                leading={<Label tone="muted">+</Label>}
              />
            </View>
          </View>
        ))}
      </View>
    </Sheet>
  );
}
