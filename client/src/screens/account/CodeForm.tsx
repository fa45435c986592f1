import { useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";
import { z } from "zod";
import { Button } from "../../components/buttons/Button";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { useField } from "../../components/fields/useField";
import { isRefusal, useErrorText } from "../../hooks/api/useErrorText";
import { useSlowCall } from "../../hooks/api/useSlowCall";
import { useForm } from "../../hooks/forms/useForm";
import { showToast } from "../../hooks/prompts/toast";
import { useAccountText } from "../../translations/account";
import { CODE_LENGTH, CodeBoxes } from "./CodeBoxes";
import { SlowNotice } from "./SlowNotice";

const codeSchema = z.object({ code: z.string().length(CODE_LENGTH) });

interface Props {
  action: string;
  filledIn?: string;
  /** Sends the code that is filled in, without waiting for a tap. */
  sendsAtOnce?: boolean;
  onCode: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
  onOtherAddress: () => void;
}

/** Takes a mailed code, and sends it as soon as it is whole. */
export function CodeForm({ action, filledIn = "", sendsAtOnce, ...handlers }: Props) {
  const t = useAccountText();
  const errorText = useErrorText();
  const slowCall = useSlowCall();
  const [isResending, setResending] = useState(false);
  const form = useForm(
    codeSchema,
    { code: filledIn },
    { guard: false, explain: () => t("code.incomplete") },
  );
  const field = useField<string, { code: string }, { code: string }>({ form, name: "code" });

  const submit = form.submit(({ code }) =>
    slowCall
      .watch(() => handlers.onCode(code))
      .catch((error: unknown) => {
        if (isRefusal(error, "wrong_code", "code_used_up")) form.reset({ code: "" });
        throw error;
      }),
  );

  const start = useEffectEvent(() => sendsAtOnce && submit());
  useEffect(() => void start(), []);

  function change(code: string) {
    field.onChange(code);
    if (code.length === CODE_LENGTH && code !== field.value) void submit();
  }

  async function resend() {
    setResending(true);
    await handlers.onResend().then(
      () => showToast(t("code.resent")),
      (error) => showToast(errorText(error), "warn"),
    );
    setResending(false);
  }

  return (
    <>
      <CodeBoxes
        hideLabel
        label={t("code.label")}
        value={field.value}
        error={field.error}
        onChange={change}
        onSubmit={submit}
      />
      <SubmitButton form={form} label={action} onPress={submit} />
      <SlowNotice retry={slowCall.retry} />
      <View>
        <Button variant="text" label={t("code.resend")} busy={isResending} onPress={resend} />
        <Button variant="text" label={t("code.otherAddress")} onPress={handlers.onOtherAddress} />
      </View>
    </>
  );
}
