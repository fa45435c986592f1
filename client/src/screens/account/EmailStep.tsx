import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Notice } from "../../components/feedback/Notice";
import { showToast } from "../../hooks/prompts/toast";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { TextField } from "../../components/fields/TextField";
import { Caption } from "../../components/text/Typography";
import { isRefusal, useErrorText } from "../../hooks/api/useErrorText";
import { useAddressForm } from "../../hooks/account/useAddressForm";
import {
  forgetInvitation,
  sendCode,
  signInToDemo,
  useDemoAccounts,
  useInvitation,
  useWasDeleted,
  useWasSignedOut,
} from "../../hooks/account/useSignIn";
import { useSlowCall } from "../../hooks/api/useSlowCall";
import { useAccountText } from "../../translations/account";
import { useKitText } from "../../translations/kit";
import { useMoreLinks } from "../more/useMoreLinks";
import { EMAIL_INPUT } from "./emailInput";
import { Greeting } from "./Greeting";
import { InvitedClass } from "./InvitedClass";
import { SlowNotice } from "./SlowNotice";

export function EmailStep({ inviteCode }: { inviteCode?: string }) {
  const t = useAccountText();
  const kit = useKitText();
  const slowCall = useSlowCall();
  const invitation = useInvitation(inviteCode);
  const wasSignedOut = useWasSignedOut();
  const wasDeleted = useWasDeleted();
  const publicLinks = useMoreLinks("about");
  const { form, autoFocus } = useAddressForm();
  const send = form.submit(async ({ email }) => {
    if (isRefusal(invitation.error)) await forgetInvitation();
    await slowCall.watch(() => sendCode(email));
  });

  return (
    <>
      <Greeting title={kit("appName")} text={t("signIn.tagline")} />
      {wasDeleted && <Notice mood="success" text={t("deletion.done")} />}
      {wasSignedOut && <Notice mood="warn" text={t("signIn.signedOut")} />}
      {!!inviteCode && <InvitedClass inviteCode={inviteCode} />}
      {isRefusal(invitation.error, "unknown_invitation") ? (
        <Notice text={t("signIn.replacedLink")} />
      ) : (
        !!inviteCode && (
          <Button compact variant="text" label={t("signIn.dismiss")} onPress={forgetInvitation} />
        )
      )}
      <TextField
        {...EMAIL_INPUT}
        form={form}
        name="email"
        autoFocus={autoFocus}
        label={t("signIn.email")}
        hint={t("signIn.emailHint")}
        onSubmitEditing={send}
      />
      <SubmitButton form={form} label={t("signIn.send")} onPress={send} />
      {isRefusal(form.failure, "too_often") && <Notice text={t("signIn.codesSent")} />}
      <SlowNotice retry={slowCall.retry} />
      <DemoAccounts />
      <View className="flex-row flex-wrap justify-center">
        {publicLinks.map(({ screen, label, open }) => (
          <Button key={screen} compact variant="text" label={label} onPress={open} />
        ))}
      </View>
    </>
  );
}

function DemoAccounts() {
  const t = useAccountText();
  const errorText = useErrorText();
  const accounts = useDemoAccounts();
  if (accounts.length === 0) return null;
  return (
    <View className="gap-2 pt-2">
      <Caption className="text-center">{t("signIn.demo")}</Caption>
      <View className="flex-row flex-wrap gap-2">
        {accounts.map(({ email, role }) => (
          <Button
            key={email}
            compact
            variant="outlined"
            className="grow"
            label={t(`signIn.${role}`)}
            onPress={() =>
              signInToDemo(email).catch((error) => showToast(errorText(error), "warn"))
            }
          />
        ))}
      </View>
    </View>
  );
}
