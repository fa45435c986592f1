import { Screen } from "../../components/screen/Screen";
import { Body } from "../../components/text/Typography";
import { useAboutText } from "../../translations/about";
import { OperatorText } from "./OperatorText";
import { Version } from "./Version";

export default function ImprintScreen() {
  const t = useAboutText();
  return (
    <Screen>
      <Body tone="muted">{t("whoRuns")}</Body>
      <OperatorText kind="imprint" />
      <Version />
    </Screen>
  );
}
