import { signInRequestSchema } from "@yearbook/common/schemas/accounts";
import { useState } from "react";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { TextField } from "../../components/fields/TextField";
import { Screen } from "../../components/screen/Screen";
import { Body } from "../../components/text/Typography";
import { moveToAddress, sendAddressCode } from "../../hooks/account/address";
import { useMe } from "../../hooks/account/useSession";
import { useForm } from "../../hooks/forms/useForm";
import { showToast } from "../../hooks/prompts/toast";
import type { ScreenProps } from "../../routes/types";
import { useAccountText } from "../../translations/account";
import { CodeForm } from "./CodeForm";
import { EMAIL_INPUT } from "./emailInput";

export default function ChangeAddressScreen({ navigation }: ScreenProps<"ChangeAddress">) {
  const t = useAccountText();
  const me = useMe();
  const [sentTo, setSentTo] = useState<string>();
  const form = useForm(signInRequestSchema, { email: "" }, { guard: false });
  const send = form.submit(({ email }) => sendAddressCode(email).then(() => setSentTo(email)));

  async function move(email: string, code: string) {
    await moveToAddress(email, code);
    showToast(t("address.changed", { email }));
    navigation.goBack();
  }

  return sentTo ? (
    <Screen>
      <Body>{t("address.sentTo", { email: sentTo })}</Body>
      <CodeForm
        action={t("address.change")}
        onCode={(code) => move(sentTo, code)}
        onResend={() => sendAddressCode(sentTo)}
        onOtherAddress={() => setSentTo(undefined)}
      />
    </Screen>
  ) : (
    <Screen>
      <Body>{t("address.current", { email: me.email })}</Body>
      <TextField
        {...EMAIL_INPUT}
        form={form}
        name="email"
        label={t("address.label")}
        hint={t("address.hint")}
        onSubmitEditing={send}
      />
      <SubmitButton form={form} label={t("signIn.send")} onPress={send} />
    </Screen>
  );
}
