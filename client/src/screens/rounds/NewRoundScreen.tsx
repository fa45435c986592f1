import { CLOTHING_LIMITS } from "@yearbook/common/limits/clothing";
import { newRoundSchema } from "@yearbook/common/schemas/rounds";
import type { ComponentProps } from "react";
import { Notice } from "../../components/feedback/Notice";
import { QueryView } from "../../components/feedback/QueryView";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { TextField } from "../../components/fields/TextField";
import { Screen } from "../../components/screen/Screen";
import { Body } from "../../components/text/Typography";
import { useMoney } from "../../hooks/account/useMoney";
import { useCollection } from "../../hooks/clothing/useCollection";
import { useOrdering } from "../../hooks/clothing/useRound";
import { useRounds, useStartRound } from "../../hooks/clothing/useRounds";
import { useForm } from "../../hooks/forms/useForm";
import type { ScreenProps } from "../../routes/types";
import { useRoundsText } from "../../translations/rounds";
import { ItemTicks } from "./ItemTicks";

type CopyProps = Omit<ComponentProps<typeof ItemTicks>, "items"> & { roundId: string };

function ItemsToCopy({ roundId, ...ticks }: CopyProps) {
  const money = useMoney();
  return (
    <QueryView query={useCollection(roundId)}>
      {(items) => (
        <ItemTicks
          items={items.map(({ id, name, priceCents }) => ({ id, name, detail: money(priceCents) }))}
          {...ticks}
        />
      )}
    </QueryView>
  );
}

export default function NewRoundScreen({ navigation }: ScreenProps<"NewRound">) {
  const t = useRoundsText();
  const rounds = useRounds();
  const { phase, query } = useOrdering();
  const newestItems = useCollection();
  const start = useStartRound();
  const form = useForm(newRoundSchema, { name: "", copyItemIds: [] });
  const isBlocked = phase !== "closed" && !form.isSubmitting;

  const save = form.submit(async (body) => {
    await start.mutateAsync({ body, about: body.name });
    // Or the tab would show the last round's items for a moment.
    await newestItems.refetch();
    navigation.popTo("Tabs", { screen: "Clothing", params: { roundId: undefined } });
  });

  return (
    <Screen
      footer={
        <SubmitButton form={form} label={t("start.action")} disabled={isBlocked} onPress={save} />
      }
    >
      {isBlocked && query.data && <Notice text={t("start.notClosed")} />}
      <Body tone="muted">{t("start.intro")}</Body>
      <TextField
        form={form}
        name="name"
        label={t("start.name")}
        hint={t("start.nameHint")}
        limit={CLOTHING_LIMITS.roundNameLength}
      />
      <QueryView query={rounds}>
        {(all) => (
          <>
            {all.map(({ id, name }) => (
              <ItemsToCopy
                key={id}
                roundId={id}
                title={all.length > 1 ? t("start.copyFrom", { name }) : t("start.copy")}
                ids={form.watch("copyItemIds") ?? []}
                onChange={(ids) => form.setValue("copyItemIds", ids, { shouldDirty: true })}
              />
            ))}
            {phase === "closed" && all[0] && (
              <Notice text={t("start.final", { name: all[0].name })} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
