import { Screen } from "../../components/layout/Screen";
import { Display } from "../../components/text/Typography";
import { useKitText } from "../../translations/kit";

export default function GiveNameScreen() {
  const t = useKitText();
  return (
    <Screen centred>
      <Display>{t("appName")}</Display>
    </Screen>
  );
}
