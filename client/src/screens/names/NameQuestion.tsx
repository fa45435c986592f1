import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Card } from "../../components/cards/Card";
import { Caption, Heading, Title } from "../../components/text/Typography";
import { useParticipation, useUpdateParticipation } from "../../hooks/clothing/useOrders";
import { useOrdering } from "../../hooks/clothing/useRound";
import { useNamesText } from "../../translations/names";

/** Shown from a person's first order until they have answered, on whichever device. */
export function NameQuestion() {
  const t = useNamesText();
  const navigation = useNavigation();
  const { phase, query } = useOrdering();
  const { state, backPrintChosen, backPrintName, backPrintLocked } = useParticipation().data ?? {};
  const update = useUpdateParticipation();
  const isSettled = backPrintChosen || backPrintLocked || !backPrintName;
  if (phase !== "open" || state !== "ordered" || isSettled) return null;
  const confirmName = () =>
    update.run({ body: { backPrintChosen: true, roundId: query.data?.id } });
  return (
    <Card>
      <Title>{t("question.title")}</Title>
      <View className="items-center gap-1 rounded-xl bg-raised p-3">
        <Heading className="text-center">{backPrintName}</Heading>
        <Caption className="text-center">{t("question.text")}</Caption>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="grow"
          label={t("question.yes")}
          busy={update.isPending}
          onPress={confirmName}
        />
        <Button
          className="grow"
          variant="outlined"
          label={t("question.change")}
          onPress={() => navigation.navigate("BackPrint")}
        />
      </View>
    </Card>
  );
}
