import { mdiAccountGroup, mdiCloudOffOutline, mdiEmail, mdiNumeric, mdiTshirtCrew } from "@mdi/js";
import { Linking } from "react-native";
import { Row } from "../../components/cards/Row";
import { RowGroup } from "../../components/cards/RowGroup";
import { Section } from "../../components/cards/Section";
import { Notice } from "../../components/feedback/Notice";
import { QueryView } from "../../components/feedback/QueryView";
import { showToast } from "../../hooks/prompts/toast";
import { Screen } from "../../components/screen/Screen";
import { useServiceInfo } from "../../hooks/api/useServiceInfo";
import { useAboutText } from "../../translations/about";
import { Topics } from "./Topics";
import { Version } from "./Version";

const QUESTIONS = [
  ["code", mdiNumeric],
  ["joining", mdiAccountGroup],
  ["order", mdiTshirtCrew],
  ["offline", mdiCloudOffOutline],
] as const;

export default function SupportScreen() {
  const t = useAboutText();
  const questions = QUESTIONS.map(([key, icon]) => ({
    icon,
    title: t(`support.${key}.title`),
    text: t(`support.${key}.text`),
  }));
  const write = (address: string) =>
    Linking.openURL(`mailto:${address}`).catch(() => showToast(t("support.noMailApp"), "warn"));

  return (
    <Screen>
      <Topics title={t("support.questions")} topics={questions} />
      <Section title={t("support.contact")}>
        <QueryView query={useServiceInfo()}>
          {({ supportEmail }) =>
            supportEmail ? (
              <RowGroup>
                <Row
                  icon={mdiEmail}
                  label={t("support.write")}
                  detail={supportEmail}
                  onPress={() => write(supportEmail)}
                />
              </RowGroup>
            ) : (
              <Notice text={t("missing.support")} />
            )
          }
        </QueryView>
      </Section>
      <Version />
    </Screen>
  );
}
