import {
  mdiAccountCheck,
  mdiCalendarClock,
  mdiFormatListBulleted,
  mdiGift,
  mdiHanger,
  mdiPackageVariant,
  mdiTable,
} from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { Row } from "../../../components/cards/Row";
import { RowGroup } from "../../../components/cards/RowGroup";
import { STACK_SCREENS } from "../../../routes/stackScreens";
import { useClothingText } from "../../../translations/clothing";
import { useLanguage } from "../../../translations/i18n";

const LINKS = [
  { screen: "Collection", icon: mdiHanger },
  { screen: "Deadline", icon: mdiCalendarClock },
  { screen: "Roster", icon: mdiAccountCheck },
  { screen: "AllOrders", icon: mdiFormatListBulleted },
  { screen: "OrderOverview", icon: mdiTable },
  { screen: "HandOut", icon: mdiPackageVariant },
] as const;
// Samples help to choose, so they are there before the first item is.
const SAMPLES = { screen: "Samples", icon: mdiGift } as const;

export function OrganiserLinks({ hasItems }: { hasItems: boolean }) {
  const t = useClothingText();
  const language = useLanguage();
  const navigation = useNavigation();

  return (
    <RowGroup title={t("tab.organising")}>
      {[...(hasItems ? LINKS : []), SAMPLES].map(({ screen, icon }) => (
        <Row
          key={screen}
          icon={icon}
          label={STACK_SCREENS[screen].title[language]}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </RowGroup>
  );
}
