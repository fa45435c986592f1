import { mdiBullhornOutline } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { sumOf } from "@yearbook/common/rules/arrays";
import { orderSumFor } from "@yearbook/common/rules/clothing/price";
import type { Round } from "@yearbook/common/schemas/rounds";
import { Button } from "../../../components/buttons/Button";
import { Row } from "../../../components/cards/Row";
import { RowGroup } from "../../../components/cards/RowGroup";
import { Section } from "../../../components/cards/Section";
import { Notice } from "../../../components/feedback/Notice";
import { Title } from "../../../components/text/Typography";
import { useCurrentClass } from "../../../hooks/account/useSession";
import { useClothingText } from "../../../translations/clothing";
import { useUnavailableText, type Line } from "../order/lines";
import { OrderLine } from "../order/OrderLine";
import { useFormats } from "../useFormats";

export const isSettled = ({ order }: Line) => ["collected", "notMade"].includes(order.standing);

interface Props {
  title?: string;
  round?: Round;
  lines: Line[];
  canChange: boolean;
}

/** A person's orders of one round with their total, and what there is to do or know about them. */
export function OrderList({ title, round, lines, canChange }: Props) {
  const t = useClothingText();
  const navigation = useNavigation();
  const { money } = useFormats();
  const { isOrganiser } = useCurrentClass();
  const stranded = lines.find(useUnavailableText());
  const sum = sumOf(lines, ({ order, item }) => orderSumFor(item, order));
  const isReady = lines.some(({ order }) => order.standing === "ready");
  return (
    <Section title={title}>
      {!!round?.note && !lines.every(isSettled) && (
        <Notice
          mood={isReady ? "success" : "info"}
          icon={mdiBullhornOutline}
          title={t("tab.note")}
          text={round.note}
        />
      )}
      <RowGroup>
        {lines.map((line) => (
          <OrderLine key={line.order.id} {...line} canChange={canChange} />
        ))}
        <Row
          label={t("tab.total")}
          detail={t("tab.noPayment")}
          trailing={<Title>{money(sum)}</Title>}
        />
      </RowGroup>
      {stranded &&
        !canChange &&
        (isOrganiser && round?.newest ? (
          <Button
            variant="outlined"
            label={t("tab.resolve")}
            onPress={() => navigation.navigate("Availability", { itemId: stranded.item.id })}
          />
        ) : (
          <Notice text={t("tab.askOrganisers")} />
        ))}
    </Section>
  );
}
