import { Section } from "../../components/cards/Section";
import { Screen } from "../../components/screen/Screen";
import { useAboutText } from "../../translations/about";
import { HouseRules } from "./HouseRules";
import { OperatorText } from "./OperatorText";

export default function HouseRulesScreen() {
  const t = useAboutText();
  return (
    <Screen>
      <HouseRules />
      <Section title={t("terms")}>
        <OperatorText kind="terms" />
      </Section>
    </Screen>
  );
}
