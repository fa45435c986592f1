import { printedLength } from "@yearbook/common/rules/clothing/personalText";
import { UNDYED, inkOn } from "@yearbook/common/rules/prints/clothPaints";
import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import { View } from "react-native";
import { TextField } from "../../../components/fields/TextField";
import { Caption, Title } from "../../../components/text/Typography";
import { useClothingText } from "../../../translations/clothing";
import { useFormats } from "../useFormats";
import type { OrderFieldProps } from "./useOrderForm";

interface Props extends OrderFieldProps {
  offer: NonNullable<ClothingItem["personalText"]>;
  swatch?: string | null;
}

export function PersonalTextField(props: Props) {
  const { offer, swatch, control, quantity, personalText, isFrozen } = props;
  const t = useClothingText();
  const { money } = useFormats();
  const { label, maxLength, surchargeCents } = offer;
  const cloth = swatch ?? UNDYED;
  const used = printedLength(personalText);
  return (
    <View className="gap-2">
      <TextField
        optional
        form={{ control }}
        name="personalText"
        label={label}
        hint={
          surchargeCents > 0
            ? t("order.textCosts", { amount: money(surchargeCents) })
            : t("order.textIsFree")
        }
        limit={maxLength}
        used={used}
        readOnly={isFrozen}
        // The keyboard must not change a nickname's spelling.
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {used > 0 && used <= maxLength && (
        <View
          testID="printedText"
          className="items-center rounded-xl border border-line px-3 py-2"
          style={{ backgroundColor: cloth }}
        >
          <Caption className="text-center" style={{ color: inkOn(cloth) }}>
            {t(quantity > 1 ? "order.printedOnEach" : "order.printed")}
          </Caption>
          <Title className="max-w-full text-center" style={{ color: inkOn(cloth) }}>
            {personalText}
          </Title>
        </View>
      )}
    </View>
  );
}
