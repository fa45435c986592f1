import { mdiAccountPlus, mdiFormatListChecks, mdiTshirtCrew } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import type { YearbookProgress } from "@yearbook/common/schemas/yearbook";
import { Button } from "../../components/buttons/Button";
import { Row } from "../../components/cards/Row";
import { RowGroup } from "../../components/cards/RowGroup";
import { useCollection } from "../../hooks/clothing/useCollection";
import { hideSteps, useAreStepsHidden } from "../../hooks/device/usePreferences";
import { useCurrentClass } from "../../hooks/account/useSession";
import { useYearbookText } from "../../translations/yearbook";

/** What an organiser has still to set up. A step goes once it is done. */
export function FirstSteps({ progress }: { progress: YearbookProgress }) {
  const t = useYearbookText();
  const navigation = useNavigation();
  const { id } = useCurrentClass();
  const isHidden = useAreStepsHidden(id);
  const items = useCollection().data;
  const steps = [
    {
      ...t("firstSteps.invite", { returnObjects: true }),
      icon: mdiAccountPlus,
      isOpen: progress.members === 1,
      onPress: () => navigation.navigate("Invitation"),
    },
    {
      ...t("firstSteps.clothing", { returnObjects: true }),
      icon: mdiTshirtCrew,
      isOpen: items?.length === 0,
      onPress: () => navigation.navigate("Tabs", { screen: "Clothing" }),
    },
    {
      ...t("firstSteps.profiles", { returnObjects: true }),
      icon: mdiFormatListChecks,
      isOpen: !progress.profiles.hasQuestions,
      onPress: () => navigation.navigate("ProfileTemplate"),
    },
  ].filter(({ isOpen }) => isOpen);
  if (isHidden || steps.length === 0) return null;

  return (
    <RowGroup
      title={t("firstSteps.title")}
      action={
        <Button compact variant="text" label={t("firstSteps.hide")} onPress={() => hideSteps(id)} />
      }
    >
      {steps.map(({ label, detail, icon, onPress }) => (
        <Row key={label} {...{ label, detail, icon, onPress }} />
      ))}
    </RowGroup>
  );
}
