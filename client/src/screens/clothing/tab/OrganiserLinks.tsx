import {
  mdiAccountCheck,
  mdiCalendarClock,
  mdiFormatListBulleted,
  mdiFormatText,
  mdiGift,
  mdiHanger,
  mdiPackageVariant,
  mdiTable,
  mdiTruckCheckOutline,
} from "@mdi/js";
import { CommonActions, useNavigation } from "@react-navigation/native";
import { Row } from "../../../components/cards/Row";
import { RowGroup } from "../../../components/cards/RowGroup";
import { useScreenLink } from "../../../hooks/screen/useScreenLink";
import { useClothingText } from "../../../translations/clothing";

interface Props {
  roundId?: string;
  hasItems: boolean;
  isNewest: boolean;
  isClosed: boolean;
}

export function OrganiserLinks({ roundId, hasItems, isNewest, isClosed }: Props) {
  const t = useClothingText();
  const navigation = useNavigation();
  const linkTo = useScreenLink();
  // A screen that is told its round stays with it when a colleague starts the next.
  const ofRound = roundId ? { roundId } : undefined;
  const ofEarlier = isNewest ? undefined : ofRound;
  const links = [
    { screen: "Collection", icon: mdiHanger, isShown: hasItems, params: ofEarlier },
    { screen: "Deadline", icon: mdiCalendarClock, isShown: hasItems && isNewest },
    { screen: "Roster", icon: mdiAccountCheck, isShown: hasItems && isNewest },
    { screen: "Names", icon: mdiFormatText, isShown: hasItems, params: ofEarlier },
    { screen: "AllOrders", icon: mdiFormatListBulleted, isShown: hasItems, params: ofRound },
    { screen: "OrderOverview", icon: mdiTable, isShown: hasItems, params: ofRound },
    { screen: "Ready", icon: mdiTruckCheckOutline, isShown: hasItems && isClosed, params: ofRound },
    { screen: "HandOut", icon: mdiPackageVariant, isShown: hasItems, params: ofRound },
    // Samples help to choose, so they are there before the first item is.
    { screen: "Samples", icon: mdiGift, isShown: isNewest },
  ] as const;
  const shown = links.filter(({ isShown }) => isShown);
  if (shown.length === 0) return null;

  return (
    <RowGroup title={t("tab.organising")}>
      {shown.map((link) => (
        <Row
          key={link.screen}
          icon={link.icon}
          label={linkTo(link.screen).label}
          onPress={() =>
            navigation.dispatch(
              CommonActions.navigate(link.screen, "params" in link ? link.params : undefined),
            )
          }
        />
      ))}
    </RowGroup>
  );
}
