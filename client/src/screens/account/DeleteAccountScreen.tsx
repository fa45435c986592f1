import { defaultHeir } from "@yearbook/common/rules/members";
import { useState } from "react";
import { Button } from "../../components/buttons/Button";
import { Card } from "../../components/cards/Card";
import { Notice } from "../../components/feedback/Notice";
import { QueryView } from "../../components/feedback/QueryView";
import { showToast } from "../../hooks/prompts/toast";
import { Screen } from "../../components/screen/Screen";
import { confirm } from "../../hooks/prompts/confirm";
import { PersonPicker } from "../../components/pickers/PersonPicker";
import { Body, Title } from "../../components/text/Typography";
import { useClassesToHandOver, useDeleteAccount } from "../../hooks/account/useAccount";
import { useAccountText } from "../../translations/account";

export default function DeleteAccountScreen() {
  const t = useAccountText();
  const handOvers = useClassesToHandOver();
  const deletion = useDeleteAccount();
  const [chosen, setChosen] = useState<Record<string, string>>({});

  async function deleteAccount() {
    const isConfirmed = await confirm({
      title: t("deletion.confirmTitle"),
      message: t("deletion.confirmText"),
      action: t("deletion.confirm"),
      destructive: true,
    });
    const successors = Object.entries(chosen).map(([classId, userId]) => ({ classId, userId }));
    if (isConfirmed && (await deletion.run({ body: { successors } })))
      showToast(t("deletion.done"));
  }

  return (
    <Screen
      footer={
        <Button
          variant="destructive"
          label={t("deletion.action")}
          disabled={!handOvers.data}
          busy={deletion.isPending}
          onPress={deleteAccount}
        />
      }
    >
      <Card>
        <Title>{t("deletion.goesTitle")}</Title>
        <Body>{t("deletion.goes")}</Body>
      </Card>
      <Card>
        <Title>{t("deletion.staysTitle")}</Title>
        <Body>{t("deletion.stays")}</Body>
      </Card>
      <QueryView query={handOvers}>
        {(classes) =>
          classes.map(({ schoolClass: { id, label }, others }) =>
            others.length === 0 ? (
              <Notice key={id} mood="warn" text={t("deletion.classGoes", { label })} />
            ) : (
              <PersonPicker
                key={id}
                label={t("deletion.successor", { label })}
                hint={t("deletion.successorHint")}
                people={others}
                value={chosen[id] ?? defaultHeir(others)?.userId}
                onChange={(userId) => setChosen({ ...chosen, [id]: userId })}
              />
            ),
          )
        }
      </QueryView>
    </Screen>
  );
}
