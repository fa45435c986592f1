import {
  mdiAccount,
  mdiBug,
  mdiCellphone,
  mdiDeleteOutline,
  mdiEye,
  mdiFlag,
  mdiImage,
  mdiShareVariant,
  mdiVote,
} from "@mdi/js";
import { Section } from "../../components/cards/Section";
import { Screen } from "../../components/screen/Screen";
import { useAboutText } from "../../translations/about";
import { OperatorText } from "./OperatorText";
import { Topics } from "./Topics";

const TOPICS = [
  ["account", mdiAccount],
  ["content", mdiEye],
  ["votes", mdiVote],
  ["photos", mdiImage],
  ["reports", mdiFlag],
  ["device", mdiCellphone],
  ["others", mdiShareVariant],
  ["crashes", mdiBug],
  ["deleting", mdiDeleteOutline],
] as const;

export default function PrivacyScreen() {
  const t = useAboutText();
  const topics = TOPICS.map(([key, icon]) => ({
    icon,
    title: t(`privacy.${key}.title`),
    text: t(`privacy.${key}.text`),
  }));
  return (
    <Screen>
      <Topics title={t("privacy.stored")} topics={topics} />
      <Section title={t("privacy.notice")}>
        <OperatorText kind="privacy" />
      </Section>
    </Screen>
  );
}
