import { mdiChevronUp, mdiRuler } from "@mdi/js";
import { unitPriceFor } from "@yearbook/common/rules/clothing/price";
import type { ItemOption } from "@yearbook/common/schemas/clothing";
import { memo, useState } from "react";
import { View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { Backdrop } from "../../../components/clothing/Backdrop";
import { BothSides } from "../../../components/clothing/BothSides";
import { Swatch } from "../../../components/clothing/Swatch";
import { ChoiceField, StepperField } from "../../../components/fields/ChoiceFields";
import { Label } from "../../../components/text/Typography";
import { useClothingText } from "../../../translations/clothing";
import { colourToShow } from "../colourToShow";
import { MinimumProgress } from "../MinimumProgress";
import { useFormats } from "../useFormats";
import { PersonalTextField } from "./PersonalTextField";
import { SizeTableView } from "./SizeTableView";
import type { OrderFieldProps } from "./useOrderForm";

export const OrderFields = memo(function OrderFields(props: OrderFieldProps) {
  const { item, control, sizeId, colourId, quantity, maxQuantity, isFrozen } = props;
  const form = { control };
  const t = useClothingText();
  const { money, surcharge } = useFormats();
  const [showsTable, setShowsTable] = useState(false);
  const colour = colourToShow(item, colourId);

  const choiceOf = ({ id, name, unavailable, surchargeCents }: ItemOption) => ({
    value: id,
    label: name,
    detail: surcharge(surchargeCents),
    disabled: unavailable || (isFrozen && id !== sizeId && id !== colourId),
  });
  function unavailableIn(options: ItemOption[]) {
    const names = options.flatMap(({ name, unavailable }) => (unavailable ? name : [])).join(", ");
    return names && t("order.unavailable", { names });
  }

  return (
    <>
      {/* The drawing takes the room that the choices leave, so that they need no scrolling. */}
      <Backdrop className="max-h-80 min-h-36 grow rounded-2xl">
        <BothSides item={item} colour={colour} />
      </Backdrop>
      <ChoiceField
        form={form}
        name="colour"
        label={t("colour")}
        hint={unavailableIn(item.colourOptions)}
        choices={item.colourOptions.map((option) => ({
          ...choiceOf(option),
          // The ring keeps a dark colour visible on the chosen chip.
          leading: (
            <View className="-m-px rounded-full border border-raised">
              <Swatch swatch={option.swatch} />
            </View>
          ),
        }))}
      />
      <View className="gap-1.5">
        <View className="flex-row flex-wrap items-center justify-between">
          <Label>{t("size")}</Label>
          {item.sizeTable && (
            <Button
              compact
              variant="text"
              className="-my-2 -mr-3"
              icon={showsTable ? mdiChevronUp : mdiRuler}
              label={t("sizeTable.title")}
              aria-expanded={showsTable}
              onPress={() => setShowsTable(!showsTable)}
            />
          )}
        </View>
        <ChoiceField
          hideLabel
          form={form}
          name="size"
          label={t("size")}
          hint={[item.fitNote, unavailableIn(item.sizeOptions)].filter(Boolean).join("\n")}
          choices={item.sizeOptions.map(choiceOf)}
        />
        {item.sizeTable && showsTable && (
          <SizeTableView table={item.sizeTable} sizes={item.sizeOptions} chosenId={sizeId} />
        )}
      </View>
      {item.personalText && (
        <PersonalTextField offer={item.personalText} swatch={colour?.swatch} {...props} />
      )}
      <View className="flex-row flex-wrap items-end gap-x-6 gap-y-3">
        <StepperField
          form={form}
          name="quantity"
          label={t("quantity")}
          hint={t("order.each", { price: money(unitPriceFor(item, props)) })}
          min={isFrozen ? quantity : 1}
          max={isFrozen ? quantity : maxQuantity}
        />
        <View className="grow basis-[7.5rem] pb-1">
          <MinimumProgress item={item} track="card" />
        </View>
      </View>
    </>
  );
});
