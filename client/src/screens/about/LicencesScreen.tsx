import { Row } from "../../components/cards/Row";
import { RowGroup } from "../../components/cards/RowGroup";
import { Screen } from "../../components/screen/Screen";
import { Body } from "../../components/text/Typography";
import { useAboutText } from "../../translations/about";
import libraries from "./licences.json";
import { Version } from "./Version";

export default function LicencesScreen() {
  const t = useAboutText();
  return (
    <Screen>
      <Body tone="muted">{t("licences")}</Body>
      <RowGroup>
        {libraries.map(({ name, licence }) => (
          <Row key={name} label={name} detail={licence} />
        ))}
      </RowGroup>
      <Version />
    </Screen>
  );
}
