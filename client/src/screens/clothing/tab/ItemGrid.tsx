import { useNavigation } from "@react-navigation/native";
import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import { View } from "react-native";
import { Card } from "../../../components/cards/Card";
import { Section } from "../../../components/cards/Section";
import { GarmentDrawing } from "../../../components/clothing/GarmentDrawing";
import { Swatch } from "../../../components/clothing/Swatch";
import { Body, Caption, Title } from "../../../components/text/Typography";
import { useClassMotto } from "../../../hooks/classMotto";
import { useClothingText } from "../../../translations/clothing";
import { colourToShow } from "../ItemThumb";
import { MinimumProgress } from "../MinimumProgress";
import { useFormats } from "../useFormats";

const SWATCHES_SHOWN = 5;

function ItemCard({ item, motto }: { item: ClothingItem; motto?: string }) {
  const navigation = useNavigation();
  const price = useFormats().euros(item.priceCents);
  const colours = item.colourOptions.filter(({ unavailable }) => !unavailable);
  return (
    <Card
      flush
      className="grow gap-2 p-2 pb-3"
      aria-label={`${item.name}, ${price}`}
      onPress={() => navigation.navigate("NewOrder", { itemId: item.id })}
    >
      <View className="items-center rounded-xl bg-raised py-2">
        <GarmentDrawing
          garment={item.garment}
          swatch={colourToShow(item)?.swatch}
          size={122}
          motto={motto}
        />
      </View>
      <View className="gap-1.5 px-1.5">
        <View>
          <Title numberOfLines={3}>{item.name}</Title>
          <Body>{price}</Body>
        </View>
        <View className="flex-row flex-wrap items-center gap-1">
          {colours.slice(0, SWATCHES_SHOWN).map(({ id, swatch }) => (
            <Swatch key={id} swatch={swatch} size={16} />
          ))}
          {colours.length > SWATCHES_SHOWN && <Caption>+{colours.length - SWATCHES_SHOWN}</Caption>}
        </View>
        <MinimumProgress item={item} />
      </View>
    </Card>
  );
}

export function ItemGrid({ items }: { items: ClothingItem[] }) {
  const t = useClothingText();
  const motto = useClassMotto();
  if (items.length === 0) return null;
  return (
    <Section title={t("tab.collection")}>
      <View className="-m-1.5 flex-row flex-wrap">
        {items.map((item) => (
          <View key={item.id} className="w-1/2 p-1.5 sm:w-1/3">
            <ItemCard item={item} motto={motto?.text} />
          </View>
        ))}
      </View>
    </Section>
  );
}
