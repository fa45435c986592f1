import Constants from "expo-constants";
import { Caption } from "../../components/text/Typography";
import { useAccountText } from "../../translations/account";

export function Version() {
  const t = useAccountText();
  return (
    <Caption selectable className="text-center">
      {t("more.version", { version: Constants.expoConfig?.version ?? "" })}
    </Caption>
  );
}
