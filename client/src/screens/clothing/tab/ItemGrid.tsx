import { mdiChevronRight } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import { memo } from "react";
import { View, useWindowDimensions } from "react-native";
import { Card } from "../../../components/cards/Card";
import { Section } from "../../../components/cards/Section";
import { Backdrop } from "../../../components/clothing/Backdrop";
import { colourToShow } from "../colourToShow";
import { ItemPortrait } from "./ItemPortrait";
import { Swatch } from "../../../components/clothing/Swatch";
import { Icon } from "../../../components/icons/Icon";
import { useColumns } from "../../../hooks/screen/useColumns";
import { Body, Caption, Label, Title } from "../../../components/text/Typography";
import { useClothingText } from "../../../translations/clothing";
import { MinimumProgress } from "../MinimumProgress";
import { available, hindranceOf } from "../offer";
import { useFormats } from "../useFormats";

const SWATCHES_SHOWN = 5;

interface CardProps {
  item: ClothingItem;
  isWide: boolean;
  isOpen: boolean;
}

const ItemCard = memo(function ItemCard({ item, isWide, isOpen }: CardProps) {
  const t = useClothingText();
  const navigation = useNavigation();
  const price = useFormats().money(item.priceCents);
  const drawingSize = Math.min(200, useWindowDimensions().width / 2 - 44);
  const colours = available(item.colourOptions);
  const hindrance = hindranceOf(item);
  return (
    <Card
      flush
      className={`grow gap-2 p-2 ${isWide ? "flex-row items-center" : "pb-3"}`}
      {...(!hindrance && {
        "aria-label": `${item.name}, ${price}`,
        onPress: () => navigation.navigate("NewOrder", { itemId: item.id }),
      })}
    >
      <Backdrop
        className={`rounded-xl py-2 ${isWide ? "w-1/2" : ""} ${hindrance ? "opacity-50" : "opacity-100"}`}
      >
        <ItemPortrait item={item} swatch={colourToShow(item)?.swatch} size={drawingSize} />
      </Backdrop>
      <View className={`gap-1.5 px-1.5 ${isWide ? "flex-1" : "grow"}`}>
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
        {hindrance ? (
          <Label tone="muted">{t(`hindrances.${hindrance}`)}</Label>
        ) : (
          <MinimumProgress item={item} />
        )}
        {isOpen && !hindrance && (
          <View className="mt-auto flex-row items-center">
            <Label tone="accent">{t("tab.order")}</Label>
            <Icon path={mdiChevronRight} size={20} tone="accent" />
          </View>
        )}
      </View>
    </Card>
  );
});

export function ItemGrid({ items, isOpen }: { items: ClothingItem[]; isOpen: boolean }) {
  const t = useClothingText();
  const isCramped = useColumns() === 1;
  if (items.length === 0) return null;
  // With an odd number, the first takes a row of its own and no gap is left.
  const isWide = (index: number) => !isCramped && index === 0 && items.length % 2 === 1;
  return (
    <Section title={t("tab.collection")}>
      <View className="-m-1.5 flex-row flex-wrap">
        {items.map((item, index) => (
          <View
            key={item.id}
            className={`p-1.5 ${isCramped || isWide(index) ? "w-full" : "w-1/2"}`}
          >
            <ItemCard item={item} isWide={isWide(index)} isOpen={isOpen} />
          </View>
        ))}
      </View>
    </Section>
  );
}
