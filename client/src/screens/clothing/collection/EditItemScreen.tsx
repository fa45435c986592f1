import { useNavigation } from "@react-navigation/native";
import type { ClothingItem, ItemOption } from "@yearbook/common/schemas/clothing";
import { Notice } from "../../../components/feedback/Notice";
import { showToast } from "../../../hooks/prompts/toast";
import { SubmitButton } from "../../../components/fields/SubmitButton";
import { Screen } from "../../../components/screen/Screen";
import { useUpdateItem } from "../../../hooks/clothing/useCollection";
import { useOrdering } from "../../../hooks/clothing/useRound";
import type { ScreenProps } from "../../../routes/types";
import { useClothingText } from "../../../translations/clothing";
import { useKitText } from "../../../translations/kit";
import { WithItem } from "../WithItem";
import { DetailFields, ItemFields } from "./ItemFields";
import { useItemForm, type ItemValues } from "./useItemForm";

const draftsOf = (options: ItemOption[]) =>
  options.map(({ id, name, swatch, surchargeCents = 0 }) => ({ id, name, swatch, surchargeCents }));

function valuesOf(item: ClothingItem): ItemValues {
  const { name, garment, priceCents, fitNote, articleNumber, printNote, minimum } = item;
  const options = { sizes: draftsOf(item.sizeOptions), colours: draftsOf(item.colourOptions) };
  const { sharesMinimumWith, sizeTable, personalText } = item;
  const quote = { priceCents, minimum, sharesMinimumWith, sizeTable, personalText };
  return { name, garment, fitNote, articleNumber, printNote, ...quote, ...options };
}

function EditItem({ item, roundId }: { item: ClothingItem; roundId?: string }) {
  const t = useClothingText();
  const kit = useKitText();
  const navigation = useNavigation();
  const updateItem = useUpdateItem();
  const form = useItemForm(item, valuesOf, { itemId: item.id, roundId });
  const isOver = useOrdering(roundId).query.data?.newest === false;

  const save = form.submit(async (_, { changes, record }) => {
    // `colours` would show only names; the version covers their shades too.
    const body = { ...changes, seen: { version: record.version } };
    await updateItem.mutateAsync({ params: { id: item.id }, body });
    showToast(kit("saved"));
    navigation.goBack();
  });

  return (
    <Screen footer={<SubmitButton form={form} label={kit("save")} onPress={save} />}>
      {isOver && <Notice title={item.name} text={t("item.roundOver")} />}
      {!isOver && item.orderedQuantity > 0 && <Notice text={t("item.toldOfChanges")} />}
      {isOver ? <DetailFields form={form} /> : <ItemFields form={form} />}
    </Screen>
  );
}

export default function EditItemScreen({ route }: ScreenProps<"EditItem">) {
  return (
    <WithItem {...route.params}>
      {(item) => <EditItem item={item} roundId={route.params.roundId} />}
    </WithItem>
  );
}
