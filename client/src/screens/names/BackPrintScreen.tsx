import { useNavigation } from "@react-navigation/native";
import { CLOTHING_LIMITS } from "@yearbook/common/limits/clothing";
import { backPrintNameSchema, type Participation } from "@yearbook/common/schemas/orders";
import { useState } from "react";
import { z } from "zod";
import { Button } from "../../components/buttons/Button";
import { Row } from "../../components/cards/Row";
import { RowGroup } from "../../components/cards/RowGroup";
import { Notice } from "../../components/feedback/Notice";
import { QueryView } from "../../components/feedback/QueryView";
import { showToast } from "../../hooks/prompts/toast";
import { ToggleField } from "../../components/fields/ChoiceFields";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { TextField } from "../../components/fields/TextField";
import { Screen } from "../../components/screen/Screen";
import { Body } from "../../components/text/Typography";
import { useParticipation, useUpdateParticipation } from "../../hooks/clothing/useOrders";
import { useOrdering } from "../../hooks/clothing/useRound";
import { useEditForm } from "../../hooks/forms/useEditForm";
import { useMe } from "../../hooks/account/useSession";
import { useNamesText } from "../../translations/names";
import { useKitText } from "../../translations/kit";

const schema = z
  .discriminatedUnion("isPrinted", [
    z.object({ isPrinted: z.literal(true), name: backPrintNameSchema }),
    z.object({ isPrinted: z.literal(false), name: z.string() }),
  ])
  .transform(({ isPrinted, name }) => ({ backPrintName: isPrinted ? name : null }));

function ListLink() {
  const t = useNamesText();
  const navigation = useNavigation();
  const open = () => navigation.navigate("Names", undefined, { pop: true });
  return <Button variant="outlined" label={t("own.proofread")} onPress={open} />;
}

function BackPrintForm({
  participation,
  roundId,
}: {
  participation: Participation;
  roundId: string;
}) {
  const t = useNamesText();
  const kit = useKitText();
  const navigation = useNavigation();
  const update = useUpdateParticipation();
  const { displayName } = useMe();
  const form = useEditForm(schema, participation, {
    valuesOf: ({ backPrintName }) => ({
      isPrinted: backPrintName !== null,
      name: backPrintName ?? displayName,
    }),
    fields: { isPrinted: t("own.print"), name: t("own.name") },
  });
  const save = form.submit(async (_, { whole }) => {
    await update.mutateAsync({ body: { ...whole, roundId } });
    showToast(kit("saved"));
    navigation.goBack();
  });
  return (
    <Screen footer={<SubmitButton form={form} label={kit("save")} onPress={save} />}>
      <Body>{t("own.intro")}</Body>
      <ToggleField form={form} name="isPrinted" label={t("own.print")} />
      {form.watch("isPrinted") && (
        <TextField
          form={form}
          name="name"
          label={t("own.name")}
          limit={CLOTHING_LIMITS.backPrintLength}
          autoCorrect={false}
          onSubmitEditing={save}
        />
      )}
      <ListLink />
    </Screen>
  );
}

function Closed({
  participation,
  hasOpened,
}: {
  participation: Participation;
  hasOpened: boolean;
}) {
  const t = useNamesText();
  const reason = participation.backPrintLocked ? "locked" : hasOpened ? "frozen" : "notOpened";
  return (
    <Screen>
      <RowGroup>
        <Row label={t("own.name")} detail={participation.backPrintName ?? t("own.notPrinted")} />
      </RowGroup>
      <Notice text={t(`own.${reason}`)} />
      <ListLink />
    </Screen>
  );
}

export default function BackPrintScreen() {
  const participation = useParticipation();
  const { phase, query } = useOrdering();
  // A form that is open at the deadline stays, with its text, and its save says why it fails.
  const [wasOpen, setWasOpen] = useState(false);
  if (phase === "open" && !wasOpen) setWasOpen(true);
  return (
    <QueryView query={query}>
      {({ id }) => (
        <QueryView query={participation}>
          {(own) =>
            wasOpen && !own.backPrintLocked ? (
              <BackPrintForm participation={own} roundId={id} />
            ) : (
              <Closed participation={own} hasOpened={phase === "closed"} />
            )
          }
        </QueryView>
      )}
    </QueryView>
  );
}
