import { mdiPackageVariant } from "@mdi/js";
import { CLOTHING_LIMITS } from "@yearbook/common/limits/clothing";
import type { Grid } from "@yearbook/common/schemas/printer";
import { readySchema, type Round } from "@yearbook/common/schemas/rounds";
import { Button } from "../../components/buttons/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { QueryView } from "../../components/feedback/QueryView";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { TextField } from "../../components/fields/TextField";
import { Screen } from "../../components/screen/Screen";
import { Body } from "../../components/text/Typography";
import { useOverview } from "../../hooks/clothing/usePrinter";
import { useOrdering } from "../../hooks/clothing/useRound";
import { useSetReady, useUpdateRound } from "../../hooks/clothing/useRounds";
import { useEditForm } from "../../hooks/forms/useEditForm";
import { showToast } from "../../hooks/prompts/toast";
import type { ScreenProps } from "../../routes/types";
import { useKitText } from "../../translations/kit";
import { usePrinterText } from "../../translations/printer";
import { useRoundsText } from "../../translations/rounds";
import { ItemTicks } from "./ItemTicks";

const schema = readySchema.omit({ roundId: true }).required();

interface Props {
  round: Round;
  /** Of the items that were ordered. */
  grids: Grid[];
  onSaved: () => void;
}

function ReadyForm({ round: { id, note }, grids, onSaved }: Props) {
  const t = useRoundsText();
  const kit = useKitText();
  const printer = usePrinterText();
  const setReady = useSetReady();
  const update = useUpdateRound();
  const ready = grids.filter((grid) => grid.ready);
  // Most deliveries come whole.
  const itemIds = (ready.length > 0 ? ready : grids).map(({ itemId }) => itemId);
  const form = useEditForm(
    schema,
    { itemIds, note },
    { fields: { itemIds: t("ready.arrived"), note: t("ready.note") } },
  );
  const ticked = form.watch("itemIds");

  const announce = form.submit(async (values) => {
    const { told } = await setReady.mutateAsync({ body: { ...values, roundId: id } });
    showToast(told > 0 ? t("ready.told", { count: told }) : t("ready.saved"));
    onSaved();
  });
  const saveNote = form.submit(async (values) => {
    const body = { note: values.note, seen: { note } };
    await update.mutateAsync({ params: { id }, body });
    onSaved();
  });

  const label = ticked.length > 0 ? t("ready.announce") : kit("save");
  return (
    <Screen footer={<SubmitButton form={form} label={label} onPress={announce} />}>
      <Body tone="muted">{t("ready.intro")}</Body>
      <ItemTicks
        title={t("ready.arrived")}
        items={grids.map(({ itemId, name, pieces }) => ({
          id: itemId,
          name,
          detail: printer("pieces", { count: pieces }),
        }))}
        ids={ticked}
        onChange={(ids) => form.setValue("itemIds", ids, { shouldDirty: true })}
      />
      <TextField
        form={form}
        name="note"
        label={t("ready.note")}
        hint={t("ready.noteHint")}
        optional
        multiline
        lines={2}
        limit={CLOTHING_LIMITS.noteLength}
      />
      {form.watch("note") !== note && (
        <Button variant="outlined" label={t("ready.noteOnly")} onPress={saveNote} />
      )}
    </Screen>
  );
}

export default function ReadyScreen({ navigation, route }: ScreenProps<"Ready">) {
  const t = useRoundsText();
  const { phase, query } = useOrdering(route.params?.roundId);
  const overview = useOverview(route.params?.roundId);
  const grids = overview.data?.grids.filter(({ pieces }) => pieces > 0) ?? [];
  return (
    <QueryView query={overview}>
      {() => (
        <QueryView query={query}>
          {(round) =>
            phase === "closed" && grids.length > 0 ? (
              <ReadyForm round={round} grids={grids} onSaved={navigation.goBack} />
            ) : (
              <Screen>
                <EmptyState
                  icon={mdiPackageVariant}
                  title={t("ready.empty")}
                  text={t("ready.emptyText")}
                />
              </Screen>
            )
          }
        </QueryView>
      )}
    </QueryView>
  );
}
