import { mdiDeleteOutline, mdiPencilOutline, mdiPlusBoxMultipleOutline } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { CLOTHING_LIMITS } from "@yearbook/common/limits/clothing";
import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import { newRoundSchema, type Round } from "@yearbook/common/schemas/rounds";
import { useState } from "react";
import { Row } from "../../components/cards/Row";
import { RowGroup } from "../../components/cards/RowGroup";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { TextField } from "../../components/fields/TextField";
import { Sheet } from "../../components/overlays/Sheet";
import { useDiscardRound, useRoundName, useUpdateRound } from "../../hooks/clothing/useRounds";
import { useEditForm } from "../../hooks/forms/useEditForm";
import { confirm } from "../../hooks/prompts/confirm";
import { showToast } from "../../hooks/prompts/toast";
import { useWhileShown } from "../../hooks/screen/useWhileShown";
import { useKitText } from "../../translations/kit";
import { useRoundsText } from "../../translations/rounds";

const nameSchema = newRoundSchema.pick({ name: true });

function RenameSheet({ id, name, onClose }: { id: string; name: string; onClose: () => void }) {
  const t = useRoundsText();
  const kit = useKitText();
  const update = useUpdateRound();
  const close = useWhileShown(onClose);
  const form = useEditForm(
    nameSchema,
    { name },
    { fields: { name: t("start.name") }, guard: false },
  );
  const save = form.submit(async (_, { changes }) => {
    await update.mutateAsync({ params: { id }, body: changes });
    close();
  });
  return (
    <Sheet
      title={t("rename")}
      onClose={onClose}
      footer={<SubmitButton form={form} label={kit("save")} onPress={save} />}
    >
      <TextField
        form={form}
        name="name"
        label={t("start.name")}
        limit={CLOTHING_LIMITS.roundNameLength}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}

interface Props {
  round: Round;
  items: ClothingItem[];
  isClosed: boolean;
}

/** Starting, renaming and discarding. While a class's only round runs, there is none of it. */
export function RoundActions({ round: { id, newest }, items, isClosed }: Props) {
  const t = useRoundsText();
  const navigation = useNavigation();
  const name = useRoundName(id);
  const discard = useDiscardRound();
  const [isRenaming, setRenaming] = useState(false);
  const canStart = newest && isClosed;
  if (!canStart && !name) return null;

  async function askToDiscard(name: string) {
    const isConfirmed = await confirm({
      title: t("discard.title", { name }),
      message: t("discard.message"),
      action: t("discard.action"),
      destructive: true,
    });
    if (isConfirmed && (await discard.run({ params: { id } }))) showToast(t("discard.done"));
  }

  return (
    <>
      <RowGroup>
        {canStart && (
          <Row
            icon={mdiPlusBoxMultipleOutline}
            label={t("start.action")}
            onPress={() => navigation.navigate("NewRound")}
          />
        )}
        {!!name && (
          <Row icon={mdiPencilOutline} label={t("rename")} onPress={() => setRenaming(true)} />
        )}
        {!!name && items.every(({ orderedQuantity }) => orderedQuantity === 0) && (
          <Row
            icon={mdiDeleteOutline}
            tone="accent"
            label={t("discard.action")}
            trailing={null}
            onPress={() => discard.isPending || askToDiscard(name)}
          />
        )}
      </RowGroup>
      {isRenaming && !!name && (
        <RenameSheet id={id} name={name} onClose={() => setRenaming(false)} />
      )}
    </>
  );
}
