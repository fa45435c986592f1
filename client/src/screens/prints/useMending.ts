import { useNavigation } from "@react-navigation/native";
import type { Checked } from "@yearbook/common/schemas/prints";

/** Opens the screen on which a finding of the check is put right. */
export function useMending(roundId?: string) {
  const navigation = useNavigation();
  return ({ code, itemId, position }: Checked) => {
    if (code === "contact_missing" || code === "delivery_missing")
      return navigation.navigate("PrinterDetails");
    if (code === "print_needs_names" || code === "name_too_tall")
      return navigation.navigate("BackPrint");
    if (!itemId || code === "below_minimum")
      return navigation.navigate("OrderOverview", undefined, { pop: true });
    const item = { itemId, roundId };
    if (code === "pieces_unavailable") return navigation.navigate("Availability", item);
    if (code === "shade_unknown") return navigation.navigate("EditItem", item);
    if (position) return navigation.navigate("PrintEditor", { ...item, position });
    navigation.navigate("Prints", item);
  };
}
