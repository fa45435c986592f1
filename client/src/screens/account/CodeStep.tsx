import { forgetCode, sendCode, signIn } from "../../hooks/account/useSignIn";
import { useChunksAhead } from "../../hooks/chunks/useChunk";
import { useAccountText } from "../../translations/account";
import { CodeForm } from "./CodeForm";
import { Greeting } from "./Greeting";

interface Props {
  email: string;
  mailedCode?: string;
  wasAskedForHere: boolean;
}

/** The person waits for a mail anyway. This brings the code that the screens share. */
const LOADED_AHEAD = [() => import("./StartScreen")];

export function CodeStep({ email, mailedCode, wasAskedForHere }: Props) {
  const t = useAccountText();
  useChunksAhead(LOADED_AHEAD);
  return (
    <>
      <Greeting
        title={t(mailedCode ? "code.linkTitle" : "code.title")}
        text={t(mailedCode ? "code.linkText" : "code.sentTo", { email })}
      />
      <CodeForm
        action={t("code.submit")}
        filledIn={mailedCode}
        // On any other device the link needs a tap: a mail scanner that opens it must use nothing up.
        sendsAtOnce={!!mailedCode && wasAskedForHere}
        onCode={(code) => signIn(email, code)}
        onResend={() => sendCode(email)}
        onOtherAddress={forgetCode}
      />
    </>
  );
}
