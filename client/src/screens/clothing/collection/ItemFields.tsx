import { GARMENTS, type Garment } from "@yearbook/common/schemas/clothing";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { Touchable } from "../../../components/buttons/Touchable";
import { Backdrop } from "../../../components/clothing/Backdrop";
import { GarmentDrawing } from "../../../components/clothing/GarmentDrawing";
import { MultiChoiceField } from "../../../components/fields/ChoiceFields";
import { MoneyField, WholeNumberField } from "../../../components/fields/NumberFields";
import { TextField } from "../../../components/fields/TextField";
import { Labelled } from "../../../components/inputs/Labelled";
import { Caption, Heading } from "../../../components/text/Typography";
import { useClothingText } from "../../../translations/clothing";
import { ColoursField, SizesField } from "./OptionFields";
import { QuoteFields } from "./QuoteFields";
import type { ItemForm } from "./useItemForm";

interface Props {
  form: ItemForm;
  onGarmentChange?: (from: Garment, to: Garment) => void;
}

function GarmentField({ form, onGarmentChange }: Props) {
  const t = useClothingText();
  const [chosen, colours] = useWatch({ control: form.control, name: ["garment", "colours"] });
  function choose(garment: Garment) {
    form.setValue("garment", garment, { shouldDirty: true });
    onGarmentChange?.(chosen, garment);
  }
  return (
    <Labelled label={t("item.garment")}>
      <View role="radiogroup" aria-label={t("item.garment")} className="flex-row flex-wrap gap-1.5">
        {GARMENTS.map((garment) => (
          <Touchable
            key={garment}
            role="radio"
            aria-checked={garment === chosen}
            onPress={() => choose(garment)}
            className={`min-w-[5.25rem] items-center gap-0.5 rounded-xl p-1 ${garment === chosen ? "bg-chosen" : "bg-card"}`}
          >
            <Backdrop className="self-stretch rounded-lg py-0.5">
              <GarmentDrawing garment={garment} swatch={colours.at(-1)?.swatch} size={56} />
            </Backdrop>
            <Caption tone={garment === chosen ? "on-chosen" : "ink"}>
              {t(`garments.${garment}`)}
            </Caption>
          </Touchable>
        ))}
      </View>
    </Labelled>
  );
}

function MinimumFields({ form }: Props) {
  const t = useClothingText();
  const [minimum, shared = []] = useWatch({
    control: form.control,
    name: ["minimum", "sharesMinimumWith"],
  });
  return (
    <>
      <WholeNumberField
        optional
        form={form}
        name="minimum"
        label={t("item.minimum")}
        hint={t("item.minimumHint")}
      />
      {form.others.length > 0 && (!!minimum || shared.length > 0) && (
        <MultiChoiceField
          optional
          form={form}
          name="sharesMinimumWith"
          label={t("item.sharesMinimum")}
          hint={t("item.sharesMinimumHint")}
          choices={form.others.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
    </>
  );
}

/** What can still change once a newer round has begun. */
export function DetailFields({ form }: Props) {
  const t = useClothingText();
  const extra = { form, optional: true };
  return (
    <>
      <TextField {...extra} name="fitNote" label={t("item.fitNote")} hint={t("item.fitNoteHint")} />
      <MinimumFields form={form} />
      <TextField
        {...extra}
        name="articleNumber"
        label={t("item.articleNumber")}
        autoCorrect={false}
      />
      <TextField
        {...extra}
        name="printNote"
        label={t("item.printNote")}
        hint={t("item.printNoteHint")}
      />
    </>
  );
}

export function ItemFields({ form, onGarmentChange }: Props) {
  const t = useClothingText();
  return (
    <>
      <GarmentField {...{ form, onGarmentChange }} />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <TextField form={form} name="name" label={t("item.name")} />
        </View>
        <View className="w-32">
          <MoneyField form={form} name="priceCents" label={t("item.price")} />
        </View>
      </View>
      <ColoursField form={form} />
      <SizesField form={form} />
      <Heading className="pt-2">{t("item.details")}</Heading>
      <QuoteFields form={form} />
      <DetailFields form={form} />
    </>
  );
}
