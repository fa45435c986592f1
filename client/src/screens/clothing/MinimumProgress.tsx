import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import { View } from "react-native";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { Caption } from "../../components/text/Typography";
import { useClothingText } from "../../translations/clothing";

interface Props {
  item: ClothingItem;
  track?: "card" | "canvas";
}

export function MinimumProgress({ item: { minimum, orderedQuantity: ordered }, track }: Props) {
  const t = useClothingText();
  if (minimum === null) return null;
  const isReached = ordered >= minimum;
  const label = isReached ? t("minimumReached") : t("minimum", { ordered, minimum });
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
