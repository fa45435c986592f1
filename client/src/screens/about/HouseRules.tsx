import { Card } from "../../components/cards/Card";
import { Body } from "../../components/text/Typography";
import { useAccountText } from "../../translations/account";

const RULES = ["respect", "consentOfOthers", "report"] as const;

export function HouseRules() {
  const t = useAccountText();
  return (
    <Card className="gap-2">
      {RULES.map((rule) => (
        <Body key={rule}>{t(`rules.${rule}`)}</Body>
      ))}
    </Card>
  );
}
