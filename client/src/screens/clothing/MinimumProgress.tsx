import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import { View } from "react-native";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { Caption } from "../../components/text/Typography";
import { useClothingText } from "../../translations/clothing";

interface Props {
  item: ClothingItem;
  track?: "card" | "canvas";
}

export function MinimumProgress({ item, track }: Props) {
  const t = useClothingText();
  const { minimum, piecesTowardsMinimum: ordered, sharesMinimumWith, notMade } = item;
  if (minimum === null || notMade) return null;
  const isReached = ordered >= minimum;
  const counted = t(sharesMinimumWith.length > 0 ? "sharedMinimum" : "minimum", {
    ordered,
    minimum,
  });
  const label = isReached ? t("minimumReached") : counted;
  return (
    <View className="gap-1">
      <ProgressBar
        progress={ordered / minimum}
        tone={isReached ? "success" : "chosen"}
        {...{ label, track }}
      />
      <Caption>{label}</Caption>
    </View>
  );
}
