import { useNavigation } from "@react-navigation/native";
import type { Checked } from "@yearbook/common/schemas/prints";

const ABOUT_NAMES: Checked["code"][] = [
  "print_needs_names",
  "name_too_tall",
  "names_doubtful",
  "names_missing",
];

/** Opens the screen on which a finding of the check is put right. */
export function useMending(roundId?: string) {
  const navigation = useNavigation();
  return ({ code, itemId, position }: Checked) => {
    if (code === "contact_missing" || code === "delivery_missing")
      return navigation.navigate("PrinterDetails", { roundId });
    if (ABOUT_NAMES.includes(code)) return navigation.navigate("Names", { roundId });
    if (!itemId || code === "below_minimum")
      return navigation.navigate("OrderOverview", { roundId }, { pop: true });
    const item = { itemId, roundId };
    if (code === "pieces_unavailable") return navigation.navigate("Availability", item);
    if (code === "shade_unknown") return navigation.navigate("EditItem", item);
    if (position) return navigation.navigate("PrintEditor", { ...item, position });
    navigation.navigate("Prints", item);
  };
}
