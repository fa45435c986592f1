import { useNavigation } from "@react-navigation/native";
import type { ClothingItem, ItemOption } from "@yearbook/common/schemas/clothing";
import { useState } from "react";
import { Notice } from "../../../components/feedback/Notice";
import { showToast } from "../../../hooks/prompts/toast";
import { SubmitButton } from "../../../components/fields/SubmitButton";
import { Screen } from "../../../components/screen/Screen";
import { useUpdateItem } from "../../../hooks/clothing/useCollection";
import type { ScreenProps } from "../../../routes/types";
import { useClothingText } from "../../../translations/clothing";
import { useKitText } from "../../../translations/kit";
import { WithItem } from "../WithItem";
import { ItemFields } from "./ItemFields";
import { useItemForm, type ItemValues } from "./useItemForm";

const draftsOf = (options: ItemOption[]) =>
  options.map(({ id, name, swatch }) => ({ id, name, swatch }));

function valuesOf(item: ClothingItem): ItemValues {
  const { name, garment, priceCents, fitNote, articleNumber, printNote, minimum } = item;
  const options = { sizes: draftsOf(item.sizeOptions), colours: draftsOf(item.colourOptions) };
  return { name, garment, priceCents, fitNote, articleNumber, printNote, minimum, ...options };
}

function changesIn(values: ItemValues, start: ItemValues): Partial<ItemValues> {
  const differs = ([field, value]: [string, unknown]) =>
    JSON.stringify(value) !== JSON.stringify(start[field as keyof ItemValues]);
  return Object.fromEntries(Object.entries(values).filter(differs));
}

function EditItem({ item }: { item: ClothingItem }) {
  const t = useClothingText();
  const kit = useKitText();
  const navigation = useNavigation();
  const updateItem = useUpdateItem();
  const [opened] = useState(item);
  const form = useItemForm(valuesOf(opened));
  const isStale = item.version > opened.version && !form.isSubmitting && !updateItem.data;

  const save = form.submit(async (values) => {
    const body = { ...changesIn(values, valuesOf(opened)), version: item.version };
    await updateItem.mutateAsync({ params: { id: item.id }, body });
    showToast(kit("saved"));
    navigation.goBack();
  });

  return (
    <Screen
      footer={
        <>
          {isStale && <Notice text={t("item.changedElsewhere")} />}
          <SubmitButton form={form} label={kit("save")} onPress={save} />
        </>
      }
    >
      {item.orderedQuantity > 0 && <Notice text={t("item.toldOfChanges")} />}
      <ItemFields form={form} />
    </Screen>
  );
}

export default function EditItemScreen({ route }: ScreenProps<"EditItem">) {
  return <WithItem itemId={route.params.itemId}>{(item) => <EditItem item={item} />}</WithItem>;
}
