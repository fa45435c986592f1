import { useNavigation } from "@react-navigation/native";
import { Row } from "../../../components/cards/Row";
import { describeOrder } from "../useFormats";
import { useOwnerName, type Line } from "./lines";

/** An order with its personal text first, for reading them all through. */
export function TextLine({ order, item, canChange }: Line & { canChange: boolean }) {
  const navigation = useNavigation();
  const ownerName = useOwnerName();
  const { personalText, ...pieces } = order;
  const edit = () => navigation.navigate("EditOrder", { orderId: order.id });
  return (
    <Row
      label={personalText ?? ""}
      detail={`${ownerName(order)} · ${describeOrder(pieces, item.name)}`}
      onPress={canChange ? edit : undefined}
    />
  );
}
