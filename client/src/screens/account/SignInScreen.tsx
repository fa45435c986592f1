import { Screen } from "../../components/screen/Screen";
import { usePendingSignIn } from "../../hooks/account/useSignIn";
import { CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";

export default function SignInScreen() {
  const { inviteCode, sentTo, mailed } = usePendingSignIn();
  const email = mailed?.email ?? sentTo;
  return (
    <Screen centred>
      {email ? (
        <CodeStep
          key={mailed?.code}
          email={email}
          mailedCode={mailed?.code}
          wasAskedForHere={email === sentTo}
        />
      ) : (
        <EmailStep inviteCode={inviteCode} />
      )}
    </Screen>
  );
}
