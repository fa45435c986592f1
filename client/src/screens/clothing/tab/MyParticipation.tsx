import { useNavigation } from "@react-navigation/native";
import type { Participation } from "@yearbook/common/schemas/orders";
import { Row } from "../../../components/cards/Row";
import { RowGroup } from "../../../components/cards/RowGroup";
import { Toggle } from "../../../components/inputs/Toggle";
import { useCurrentClass } from "../../../hooks/account/useSession";
import { useUpdateParticipation } from "../../../hooks/clothing/useOrders";
import { useOrdering } from "../../../hooks/clothing/useRound";
import { useScreenLink } from "../../../hooks/screen/useScreenLink";
import { useClothingText } from "../../../translations/clothing";

export function MyParticipation({
  participation,
  canChange,
}: {
  participation: Participation;
  canChange: boolean;
}) {
  const t = useClothingText();
  const navigation = useNavigation();
  // Organisers have the list among their own links.
  const { isOrganiser } = useCurrentClass();
  const names = useScreenLink()("Names");
  const update = useUpdateParticipation();
  const roundId = useOrdering().query.data?.id;
  return (
    <RowGroup>
      <Row
        label={t("tab.backPrint")}
        detail={participation.backPrintName ?? t("tab.notPrinted")}
        onPress={() => navigation.navigate("BackPrint")}
      />
      {!isOrganiser && <Row label={names.label} onPress={names.open} />}
      {canChange && participation.state !== "ordered" && (
        <Toggle
          inset
          kind="checkbox"
          label={t("tab.notOrdering")}
          detail={t("tab.notOrderingDetail")}
          value={participation.state === "notOrdering"}
          disabled={update.isPending}
          onChange={(notOrdering) => update.run({ body: { notOrdering, roundId } })}
        />
      )}
    </RowGroup>
  );
}
