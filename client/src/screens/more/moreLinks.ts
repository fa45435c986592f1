import {
  mdiAccountCancel,
  mdiAccountGroup,
  mdiAccountPlus,
  mdiArchiveEdit,
  mdiBookshelf,
  mdiLightbulbOn,
  mdiBullhorn,
  mdiCog,
  mdiFlag,
  mdiFolderZip,
  mdiHandshake,
  mdiHelpCircle,
  mdiInformation,
  mdiLicense,
  mdiPackageVariant,
  mdiSchool,
  mdiShieldLock,
  mdiSwapHorizontal,
  mdiTableLarge,
  mdiTruckDelivery,
} from "@mdi/js";
import type { FeatureParams } from "../../routes/stackScreens";

/** A row takes its label, and who sees it, from the screen's route. */
interface MoreLink {
  screen: keyof FeatureParams;
  icon: string;
}

const motto: MoreLink[] = [
  { screen: "Mottos", icon: mdiBookshelf },
  { screen: "Ideas", icon: mdiLightbulbOn },
];

const schoolClass: MoreLink[] = [
  { screen: "Broadcasts", icon: mdiBullhorn },
  { screen: "Members", icon: mdiAccountGroup },
  { screen: "Invitation", icon: mdiAccountPlus },
];

const organising: MoreLink[] = [
  { screen: "OrderOverview", icon: mdiTableLarge },
  { screen: "Samples", icon: mdiPackageVariant },
  { screen: "ExportCentre", icon: mdiFolderZip },
  { screen: "Reports", icon: mdiFlag },
  { screen: "EditClass", icon: mdiSchool },
];

const operating: MoreLink[] = [
  { screen: "CurateMottos", icon: mdiArchiveEdit },
  { screen: "SampleRequests", icon: mdiTruckDelivery },
  { screen: "OperatorReports", icon: mdiFlag },
];

const account: MoreLink[] = [
  { screen: "Classes", icon: mdiSwapHorizontal },
  { screen: "Blocked", icon: mdiAccountCancel },
  { screen: "Settings", icon: mdiCog },
];

const about: MoreLink[] = [
  { screen: "Support", icon: mdiHelpCircle },
  { screen: "HouseRules", icon: mdiHandshake },
  { screen: "Privacy", icon: mdiShieldLock },
  { screen: "Imprint", icon: mdiInformation },
  { screen: "Licences", icon: mdiLicense },
];

export const MORE_LINKS = { motto, schoolClass, organising, operating, account, about };
