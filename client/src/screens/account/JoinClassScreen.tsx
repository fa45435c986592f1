import { z } from "zod";
import { showToast } from "../../hooks/prompts/toast";
import { Button } from "../../components/buttons/Button";
import { Notice } from "../../components/feedback/Notice";
import { Body } from "../../components/text/Typography";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { TextField } from "../../components/fields/TextField";
import { Screen } from "../../components/screen/Screen";
import { useJoinClass } from "../../hooks/account/useClasses";
import { useForm } from "../../hooks/forms/useForm";
import { isRefusal } from "../../hooks/api/useErrorText";
import { useSession } from "../../hooks/account/useSession";
import { inviteCodeIn, useInvitation } from "../../hooks/account/useSignIn";
import type { ScreenProps } from "../../routes/types";
import { useAccountText } from "../../translations/account";
import { InvitedClass } from "./InvitedClass";

const linkSchema = z.object({ link: z.string() });

export default function JoinClassScreen({ navigation, route }: ScreenProps<"JoinClass">) {
  const t = useAccountText();
  const joinClass = useJoinClass();
  const openedCode = route.params?.code;
  const opened = useInvitation(openedCode);
  const { schoolClass } = useSession();
  const toClass = () => navigation.reset({ routes: [{ name: "Tabs" }] });
  const schema = linkSchema
    .transform(({ link }) => ({ code: openedCode ?? inviteCodeIn(link) ?? "" }))
    .refine(({ code }) => code !== "", { path: ["link"], params: { text: t("join.notALink") } });
  const form = useForm(schema, { link: "" }, { guard: false });
  const inviteCode = openedCode ?? inviteCodeIn(form.watch("link"));

  const join = form.submit(async (params) => {
    const { label } = await joinClass.mutateAsync({ params });
    showToast(t("join.joined", { label }));
    toClass();
  });

  if (schoolClass && isRefusal(opened.error, "unknown_invitation")) {
    return (
      <Screen footer={<Button label={t("invitation.toClass")} onPress={toClass} />}>
        <Notice text={t("join.replacedLink", { label: schoolClass.label })} />
        <Body tone="muted">{t("join.otherClass")}</Body>
      </Screen>
    );
  }

  return (
    <Screen footer={<SubmitButton form={form} label={t("join.submit")} onPress={join} />}>
      {!openedCode && (
        <TextField
          form={form}
          name="link"
          label={t("join.link")}
          hint={t("join.hint")}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={join}
        />
      )}
      {!!inviteCode && <InvitedClass inviteCode={inviteCode} />}
    </Screen>
  );
}
