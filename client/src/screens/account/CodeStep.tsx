import { useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";
import { z } from "zod";
import { Button } from "../../components/buttons/Button";
import { showToast } from "../../hooks/prompts/toast";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { useField } from "../../components/fields/useField";
import { CODE_LENGTH, CodeBoxes } from "./CodeBoxes";
import { isRefusal, useErrorText } from "../../hooks/api/useErrorText";
import { useForm } from "../../hooks/forms/useForm";
import { forgetCode, sendCode, signIn } from "../../hooks/account/useSignIn";
import { useSlowCall } from "../../hooks/api/useSlowCall";
import { useAccountText } from "../../translations/account";
import { Greeting } from "./Greeting";
import { SlowNotice } from "./SlowNotice";

const codeSchema = z.object({ code: z.string().length(CODE_LENGTH) });

interface Props {
  email: string;
  mailedCode?: string;
  wasAskedForHere: boolean;
}

export function CodeStep({ email, mailedCode, wasAskedForHere }: Props) {
  const t = useAccountText();
  const errorText = useErrorText();
  const slowCall = useSlowCall();
  const [isResending, setResending] = useState(false);
  const form = useForm(
    codeSchema,
    { code: mailedCode ?? "" },
    { guard: false, explain: () => t("code.incomplete") },
  );
  const field = useField<string, { code: string }, { code: string }>({ form, name: "code" });

  const submit = form.submit(({ code }) =>
    slowCall
      .watch(() => signIn(email, code))
      .catch((error: unknown) => {
        if (isRefusal(error, "wrong_code")) form.reset({ code: "" });
        throw error;
      }),
  );

  // On any other device the link needs a tap: a mail scanner that opens it must use nothing up.
  const followLink = useEffectEvent(() => mailedCode && wasAskedForHere && submit());
  useEffect(() => void followLink(), []);

  function change(code: string) {
    field.onChange(code);
    if (code.length === CODE_LENGTH && code !== field.value) void submit();
  }

  async function resend() {
    setResending(true);
    await sendCode(email).then(
      () => showToast(t("code.resent")),
      (error) => showToast(errorText(error), "warn"),
    );
    setResending(false);
  }

  return (
    <>
      <Greeting
        title={t(mailedCode ? "code.linkTitle" : "code.title")}
        text={t(mailedCode ? "code.linkText" : "code.sentTo", { email })}
      />
      <CodeBoxes
        hideLabel
        label={t("code.label")}
        value={field.value}
        error={field.error}
        onChange={change}
        onSubmit={submit}
      />
      <SubmitButton form={form} label={t("code.submit")} onPress={submit} />
      <SlowNotice retry={slowCall.retry} />
      <View>
        <Button variant="text" label={t("code.resend")} busy={isResending} onPress={resend} />
        <Button variant="text" label={t("code.otherAddress")} onPress={forgetCode} />
      </View>
    </>
  );
}
