import {
  mdiAccountCheck,
  mdiCalendarClock,
  mdiFormatListBulleted,
  mdiGift,
  mdiHanger,
  mdiPackageVariant,
  mdiTable,
} from "@mdi/js";
import { Row } from "../../../components/cards/Row";
import { RowGroup } from "../../../components/cards/RowGroup";
import { useScreenLink } from "../../../hooks/screen/useScreenLink";
import { useClothingText } from "../../../translations/clothing";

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
  const linkTo = useScreenLink();

  return (
    <RowGroup title={t("tab.organising")}>
      {[...(hasItems ? LINKS : []), SAMPLES].map(({ screen, icon }) => (
        <Row key={screen} icon={icon} label={linkTo(screen).label} onPress={linkTo(screen).open} />
      ))}
    </RowGroup>
  );
}
