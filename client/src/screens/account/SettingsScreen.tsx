import { mdiDeleteOutline, mdiDevices, mdiEmailEditOutline, mdiLogout } from "@mdi/js";
import { useState } from "react";
import { Card } from "../../components/cards/Card";
import { Row } from "../../components/cards/Row";
import { RowGroup } from "../../components/cards/RowGroup";
import { Section } from "../../components/cards/Section";
import { showToast } from "../../hooks/prompts/toast";
import { Avatar } from "../../components/icons/Avatar";
import { ChoiceChips } from "../../components/inputs/ChoiceChips";
import { Screen } from "../../components/screen/Screen";
import { Sheet } from "../../components/overlays/Sheet";
import { useSignOut, useSignOutEverywhere, useUpdateMe } from "../../hooks/account/useAccount";
import {
  chooseAppearance,
  chooseLanguage,
  useAppearance,
  useLanguageChoice,
} from "../../hooks/device/usePreferences";
import { useMe } from "../../hooks/account/useSession";
import type { ScreenProps } from "../../routes/types";
import { useAccountText } from "../../translations/account";
import { useKitText } from "../../translations/kit";
import { CorrectedNames } from "./CorrectedNames";
import { LeaveClassRow } from "./LeaveClassRow";
import { NameForm } from "./NameForm";

const APPEARANCES = ["system", "light", "dark"] as const;

export default function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const t = useAccountText();
  const kit = useKitText();
  const me = useMe();
  const appearance = useAppearance();
  const languageChoice = useLanguageChoice();
  const updateMe = useUpdateMe();
  const signOut = useSignOut();
  const signOutEverywhere = useSignOutEverywhere();
  const [isRenaming, setRenaming] = useState(false);

  async function changeLanguage(choice: typeof languageChoice) {
    const language = await chooseLanguage(choice);
    if (language === me.language) return;
    await updateMe
      .mutateAsync({ body: { language } })
      .catch(() => showToast(t("settings.mailLanguage", { lng: language }), "warn"));
  }

  return (
    <Screen>
      <RowGroup title={t("settings.you")}>
        <Row
          leading={<Avatar name={me.displayName} />}
          label={me.displayName}
          detail={me.email}
          onPress={() => setRenaming(true)}
        />
        <Row
          icon={mdiEmailEditOutline}
          label={t("address.change")}
          onPress={() => navigation.navigate("ChangeAddress")}
        />
      </RowGroup>
      <CorrectedNames />
      <Section title={t("settings.app")}>
        <Card flush className="gap-4 p-4">
          <ChoiceChips
            label={t("settings.language")}
            value={languageChoice}
            onChange={changeLanguage}
            choices={[
              { value: "system", label: t("settings.system") },
              { value: "en", label: "English" },
              { value: "de", label: "Deutsch" },
            ]}
          />
          <ChoiceChips
            label={t("settings.appearance")}
            value={appearance}
            onChange={chooseAppearance}
            choices={APPEARANCES.map((value) => ({ value, label: t(`settings.${value}`) }))}
          />
        </Card>
      </Section>
      <RowGroup title={t("more.account")}>
        <Row icon={mdiLogout} label={t("settings.signOut")} trailing={null} onPress={signOut} />
        <Row
          icon={mdiDevices}
          label={t("settings.everywhere")}
          trailing={null}
          onPress={signOutEverywhere}
        />
        {me.classes.length > 0 && (
          <LeaveClassRow onLeft={() => navigation.reset({ routes: [{ name: "Tabs" }] })} />
        )}
        <Row
          icon={mdiDeleteOutline}
          label={t("deletion.action")}
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </RowGroup>
      {isRenaming && (
        <Sheet title={t("settings.changeName")} onClose={() => setRenaming(false)}>
          <CorrectedNames />
          <NameForm
            isOwn
            name={me}
            action={kit("save")}
            onSave={(body) => updateMe.mutateAsync({ body }).then(() => setRenaming(false))}
          />
        </Sheet>
      )}
    </Screen>
  );
}
