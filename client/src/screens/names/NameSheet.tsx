import { BACK_PRINT_LIMITS } from "@yearbook/common/limits/backPrint";
import { correctedNameSchema, type ListedName } from "@yearbook/common/schemas/backPrint";
import { View } from "react-native";
import { z } from "zod";
import { Button } from "../../components/buttons/Button";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { TextField } from "../../components/fields/TextField";
import { Sheet } from "../../components/overlays/Sheet";
import { useMe } from "../../hooks/account/useSession";
import { useCorrectName, useStrikeName } from "../../hooks/clothing/useNames";
import { useEditForm } from "../../hooks/forms/useEditForm";
import { confirm } from "../../hooks/prompts/confirm";
import { useWhileShown } from "../../hooks/screen/useWhileShown";
import { useKitText } from "../../translations/kit";
import { useNamesText } from "../../translations/names";
import { NameNotes } from "./NameRow";

const schema = z.object({ name: correctedNameSchema });

interface Props {
  listed: ListedName;
  onClose: () => void;
}

function NameForm({ listed, onClose }: Props) {
  const t = useNamesText();
  const kit = useKitText();
  const me = useMe();
  const close = useWhileShown(onClose);
  const correct = useCorrectName();
  const strike = useStrikeName();
  const form = useEditForm(schema, listed, { fields: { name: t("own.name") } });
  const { id, name, userId, accountName, omitted, doubts, locked } = listed;
  const entry = { params: { id }, about: name };

  const mayOverrule = () =>
    confirm({
      title: t("sheet.declinedTitle"),
      message: t("sheet.declinedText", { name: accountName ?? name }),
      action: t("sheet.putOn"),
    });

  const save = form.submit(async (_, { changes }) => {
    if (omitted === "declined" && !(await mayOverrule())) return;
    const body = omitted ? { ...changes, omitted: null } : { ...changes, checked: true as const };
    await correct.mutateAsync({ ...entry, body });
    close();
  });

  async function strikeOut() {
    const isSure = await confirm({
      title: t("sheet.strikeTitle", { name }),
      message: t(userId ? "sheet.strikeMember" : "sheet.strikeAdded"),
      action: t("sheet.strike"),
    });
    if (isSure && (await strike.run(entry))) close();
  }

  async function unlock() {
    if (await correct.run({ ...entry, body: { locked: false } })) close();
  }

  const isOnlyChecked = doubts.length > 0 && form.watch("name") === name;
  const label = isOnlyChecked ? t("sheet.looksRight") : kit("save");
  const isOwnerTold = accountName !== null && userId !== me.id;
  return (
    <>
      <View>
        <NameNotes {...listed} />
      </View>
      <TextField
        form={form}
        name="name"
        label={t("own.name")}
        hint={isOwnerTold ? t("sheet.ownerIsTold", { name: accountName }) : undefined}
        limit={BACK_PRINT_LIMITS.nameLength}
        autoCorrect={false}
        onSubmitEditing={save}
      />
      <SubmitButton form={form} label={omitted ? t("sheet.putOn") : label} onPress={save} />
      {locked && <Button variant="outlined" label={t("sheet.unlock")} onPress={unlock} />}
      {!omitted && (
        <Button
          variant="destructive"
          label={t("sheet.strike")}
          busy={strike.isPending}
          onPress={strikeOut}
        />
      )}
    </>
  );
}

export const NameSheet = (props: Props) => (
  <Sheet title={props.listed.name} onClose={props.onClose}>
    <NameForm {...props} />
  </Sheet>
);
