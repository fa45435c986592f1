import { mdiFormatListBulleted, mdiMinus, mdiPlus } from "@mdi/js";
import type { PlannedRow } from "@yearbook/common/rules/backPrint/paste";
import { NAME_ORDERS, pastedNamesSchema } from "@yearbook/common/schemas/backPrint";
import { Card } from "../../components/cards/Card";
import { Row } from "../../components/cards/Row";
import { EmptyState } from "../../components/feedback/EmptyState";
import { Notice } from "../../components/feedback/Notice";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { TextField } from "../../components/fields/TextField";
import { ChoiceChips } from "../../components/inputs/ChoiceChips";
import { Toggle } from "../../components/inputs/Toggle";
import { ListScreen } from "../../components/screen/ListScreen";
import { Label } from "../../components/text/Typography";
import { useErrorText } from "../../hooks/api/useErrorText";
import { useAddNames, useNames } from "../../hooks/clothing/useNames";
import { useForm } from "../../hooks/forms/useForm";
import { showToast } from "../../hooks/prompts/toast";
import type { ScreenProps } from "../../routes/types";
import { useNamesText } from "../../translations/names";
import { isQuestion, usePastePlan } from "./usePastePlan";

const schema = pastedNamesSchema.pick({ text: true });

function PreviewRow({ row, onTick }: { row: PlannedRow; onTick: (isTicked: boolean) => void }) {
  const t = useNamesText();
  const { name, reason, match, isAdded } = row;
  const detail = reason
    ? t(`add.reasons.${reason}`, { name: match?.accountName ?? match?.name ?? "" })
    : t(match ? "add.late" : "add.isNew");
  return isQuestion(row) ? (
    <Card flush surface="warn">
      <Toggle
        inset
        kind="checkbox"
        label={name}
        detail={detail}
        value={isAdded}
        onChange={onTick}
      />
    </Card>
  ) : (
    <Card flush surface={isAdded ? "card" : "raised"}>
      <Row
        icon={isAdded ? mdiPlus : mdiMinus}
        tone={isAdded ? "ink" : "muted"}
        label={name}
        detail={detail}
      />
    </Card>
  );
}

export default function AddNamesScreen({ navigation, route }: ScreenProps<"AddNames">) {
  const t = useNamesText();
  const describe = useErrorText();
  const query = useNames(route.params?.roundId);
  const addNames = useAddNames();
  const form = useForm(schema, { text: "" });
  const { plan, failure, choices, setOrder, tick, isStale } = usePastePlan(
    form.watch("text"),
    query.data,
  );
  const rows = plan?.rows ?? [];
  const questions = rows.filter(isQuestion);
  const skipped = rows.filter((row) => !row.isAdded && !isQuestion(row));
  const count = rows.filter(({ isAdded }) => isAdded).length;
  const open = questions.filter(({ isAdded }) => !isAdded).length;

  const save = form.submit(async ({ text }) => {
    const body = { text, ...choices, roundId: query.data?.roundId };
    const { added } = await addNames.mutateAsync({ body });
    showToast(t("add.done", { count: added }));
    navigation.goBack();
  });

  return (
    <ListScreen
      query={query}
      items={[...questions, ...rows.filter(({ reason }) => !reason), ...skipped]}
      keyOf={({ row }) => String(row)}
      renderItem={(row) => <PreviewRow row={row} onTick={(isTicked) => tick(row.row, isTicked)} />}
      header={
        <>
          <TextField
            multiline
            form={form}
            name="text"
            label={t("add.label")}
            hint={t("add.hint")}
            lines={5}
            autoCorrect={false}
            autoCapitalize="words"
          />
          {failure !== undefined && <Notice mood="warn" text={describe(failure)} />}
          {!!plan?.example && (rows.length > 1 || plan.isAmbiguous || !!choices.order) && (
            <ChoiceChips
              label={t("add.order", { example: plan.example })}
              error={plan.isAmbiguous ? t("add.chooseOrder") : undefined}
              choices={NAME_ORDERS.map((value) => ({ value, label: t(`add.${value}`) }))}
              value={plan.isAmbiguous ? null : plan.order}
              onChange={setOrder}
            />
          )}
          {rows.length > 0 && (
            <Label>{t("add.summary", { added: count, open, skipped: skipped.length })}</Label>
          )}
        </>
      }
      empty={
        <EmptyState icon={mdiFormatListBulleted} title={t("add.empty")} text={t("add.emptyText")} />
      }
      footer={
        <SubmitButton
          form={form}
          label={count > 0 ? t("add.submit", { count }) : t("list.add")}
          disabled={isStale || (plan && (count === 0 || plan.isAmbiguous))}
          onPress={save}
        />
      }
    />
  );
}
