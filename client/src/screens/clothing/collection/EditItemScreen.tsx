import { useNavigation } from "@react-navigation/native";
import type { ClothingItem, ItemOption } from "@yearbook/common/schemas/clothing";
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

function EditItem({ item }: { item: ClothingItem }) {
  const t = useClothingText();
  const kit = useKitText();
  const navigation = useNavigation();
  const updateItem = useUpdateItem();
  const form = useItemForm(item, valuesOf);

  const save = form.submit(async (_, { changes, record }) => {
    // `colours` would show only names; the version covers their shades too.
    const body = { ...changes, seen: { version: record.version } };
    await updateItem.mutateAsync({ params: { id: item.id }, body });
    showToast(kit("saved"));
    navigation.goBack();
  });

  return (
    <Screen footer={<SubmitButton form={form} label={kit("save")} onPress={save} />}>
      {item.orderedQuantity > 0 && <Notice text={t("item.toldOfChanges")} />}
      <ItemFields form={form} />
    </Screen>
  );
}

export default function EditItemScreen({ route }: ScreenProps<"EditItem">) {
  return <WithItem itemId={route.params.itemId}>{(item) => <EditItem item={item} />}</WithItem>;
}
