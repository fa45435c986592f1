import { Button } from "../../components/buttons/Button";
import { Section } from "../../components/cards/Section";
import { Screen } from "../../components/screen/Screen";
import { Caption } from "../../components/text/Typography";
import { useSignOut, useUpdateMe } from "../../hooks/account/useAccount";
import { useMe } from "../../hooks/account/useSession";
import { useServiceInfo } from "../../hooks/api/useServiceInfo";
import { useScreenLink } from "../../hooks/screen/useScreenLink";
import type { ScreenProps } from "../../routes/types";
import { useAccountText } from "../../translations/account";
import { HouseRules } from "../about/HouseRules";
import { Greeting } from "./Greeting";
import { NameForm } from "./NameForm";

const ACCEPTED = { hasAcceptedRules: true } as const;

/** A newcomer accepts the house rules with their name. Someone who has a name sees only the rules. */
export default function GiveNameScreen({ navigation }: ScreenProps<"GiveName">) {
  const t = useAccountText();
  const me = useMe();
  const updateMe = useUpdateMe();
  const signOut = useSignOut();
  const deletion = useScreenLink()("DeleteAccount");
  const hasTerms = Boolean(useServiceInfo().data?.terms);
  const consent = (
    <>
      <Caption>{t(hasTerms ? "rules.consentWithTerms" : "rules.consent")}</Caption>
      {hasTerms && (
        <Button
          variant="outlined"
          label={t("rules.readTerms")}
          onPress={() => navigation.navigate("HouseRules")}
        />
      )}
    </>
  );
  return (
    <Screen centred>
      {me.firstName ? (
        <>
          <Greeting title={t("rules.title")} text={t("rules.why")} />
          <HouseRules />
          {consent}
          <Button
            label={t("rules.accept")}
            busy={updateMe.isPending}
            onPress={() => updateMe.run({ body: ACCEPTED })}
          />
        </>
      ) : (
        <>
          <Greeting title={t("name.title")} text={t("name.why")} />
          <NameForm
            isOwn
            name={me}
            action={t("name.next")}
            onSave={(name) => updateMe.mutateAsync({ body: { ...name, ...ACCEPTED } })}
          >
            <Section title={t("rules.title")}>
              <HouseRules />
            </Section>
            {consent}
          </NameForm>
        </>
      )}
      <Button variant="text" label={t("settings.signOut")} onPress={signOut} />
      <Button variant="text" label={deletion.label} onPress={deletion.open} />
    </Screen>
  );
}
