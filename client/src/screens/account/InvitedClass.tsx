import { Notice } from "../../components/feedback/Notice";
import { Spinner } from "../../components/feedback/Spinner";
import { useErrorText } from "../../hooks/api/useErrorText";
import { useInvitation } from "../../hooks/account/useSignIn";
import { useAccountText } from "../../translations/account";
import { ClassCard } from "./ClassCard";

/** The class that an invitation leads to, or why it cannot be shown. */
export function InvitedClass({ inviteCode }: { inviteCode: string }) {
  const t = useAccountText();
  const errorText = useErrorText();
  const { data, error } = useInvitation(inviteCode);
  if (data) return <ClassCard schoolClass={data} caption={t("signIn.invited")} />;
  return error ? <Notice mood="warn" text={errorText(error)} /> : <Spinner />;
}
