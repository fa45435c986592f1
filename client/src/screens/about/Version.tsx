import { Caption } from "../../components/text/Typography";
import { useAccountText } from "../../translations/account";
import { APP_VERSION } from "./appVersion";

export function Version() {
  const t = useAccountText();
  return (
    <Caption selectable className="text-center">
      {t("more.version", { version: APP_VERSION })}
    </Caption>
  );
}
