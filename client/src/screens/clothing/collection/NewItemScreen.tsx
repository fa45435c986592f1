import { SIZE_PRESETS } from "@yearbook/common/rules/clothing/sizes";
import type { Garment } from "@yearbook/common/schemas/clothing";
import { showToast } from "../../../hooks/prompts/toast";
import { SubmitButton } from "../../../components/fields/SubmitButton";
import { Screen } from "../../../components/screen/Screen";
import { useCreateItem } from "../../../hooks/clothing/useCollection";
import { useOrdering } from "../../../hooks/clothing/useRound";
import type { ScreenProps } from "../../../routes/types";
import { useClothingText } from "../../../translations/clothing";
import { useKitText } from "../../../translations/kit";
import { ItemFields } from "./ItemFields";
import { useItemForm } from "./useItemForm";

export default function NewItemScreen({ navigation }: ScreenProps<"NewItem">) {
  const t = useClothingText();
  const kit = useKitText();
  const createItem = useCreateItem();
  const roundId = useOrdering().query.data?.id;

  const suggestionFor = (garment: Garment) => ({
    name: garment === "other" ? "" : t(`garments.${garment}`),
    sizes: (garment === "bag" ? [t("item.presets.oneSize")] : SIZE_PRESETS.adults).map((name) => ({
      name,
    })),
  });
  const form = useItemForm({}, () => ({
    garment: "hoodie",
    colours: [],
    sharesMinimumWith: [],
    ...suggestionFor("hoodie"),
  }));

  /** The name and sizes follow the garment until the organiser changes them. */
  function followGarment(from: Garment, to: Garment) {
    for (const field of ["name", "sizes"] as const) {
      const isUntouched =
        JSON.stringify(form.getValues(field)) === JSON.stringify(suggestionFor(from)[field]);
      if (isUntouched) form.setValue(field, suggestionFor(to)[field]);
    }
  }

  const save = form.submit(async (body) => {
    await createItem.mutateAsync({ body: { ...body, roundId } });
    showToast(kit("saved"));
    navigation.goBack();
  });

  return (
    <Screen footer={<SubmitButton form={form} label={t("item.add")} onPress={save} />}>
      <ItemFields form={form} onGarmentChange={followGarment} />
    </Screen>
  );
}
