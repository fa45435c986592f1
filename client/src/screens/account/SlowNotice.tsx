import { Button } from "../../components/buttons/Button";
import { Notice } from "../../components/feedback/Notice";
import { useAccountText } from "../../translations/account";
import { useKitText } from "../../translations/kit";

export function SlowNotice({ retry }: { retry: (() => void) | undefined }) {
  const t = useAccountText();
  const kit = useKitText();
  return (
    retry && (
      <Notice text={t("signIn.slow")}>
        <Button compact variant="outlined" label={kit("retry")} onPress={retry} />
      </Notice>
    )
  );
}
