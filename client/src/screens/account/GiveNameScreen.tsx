import { Button } from "../../components/buttons/Button";
import { Screen } from "../../components/screen/Screen";
import { useSignOut, useUpdateMe } from "../../hooks/account/useAccount";
import { useMe } from "../../hooks/account/useSession";
import { useAccountText } from "../../translations/account";
import { Greeting } from "./Greeting";
import { NameForm } from "./NameForm";

export default function GiveNameScreen() {
  const t = useAccountText();
  const me = useMe();
  const updateMe = useUpdateMe();
  const signOut = useSignOut();
  return (
    <Screen centred>
      <Greeting title={t("name.title")} text={t("name.why")} />
      <NameForm
        isOwn
        name={me}
        action={t("name.next")}
        onSave={(body) => updateMe.mutateAsync({ body })}
      />
      <Button variant="text" label={t("settings.signOut")} onPress={signOut} />
    </Screen>
  );
}
