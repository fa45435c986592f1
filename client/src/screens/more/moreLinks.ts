import {
  mdiAccountGroup,
  mdiAccountPlus,
  mdiCog,
  mdiFolderZipOutline,
  mdiSchool,
  mdiSwapHorizontal,
  mdiTableLarge,
} from "@mdi/js";
import type { FeatureParams } from "../../routes/stackScreens";

/** A row takes its label, and who sees it, from the screen's route. */
interface MoreLink {
  screen: keyof FeatureParams;
  icon: string;
}

const motto: MoreLink[] = [];

const schoolClass: MoreLink[] = [
  { screen: "Members", icon: mdiAccountGroup },
  { screen: "Invitation", icon: mdiAccountPlus },
];

const organising: MoreLink[] = [
  { screen: "OrderOverview", icon: mdiTableLarge },
  { screen: "ExportCentre", icon: mdiFolderZipOutline },
  { screen: "EditClass", icon: mdiSchool },
];

const operating: MoreLink[] = [];

const account: MoreLink[] = [
  { screen: "Classes", icon: mdiSwapHorizontal },
  { screen: "Settings", icon: mdiCog },
];

const about: MoreLink[] = [];

export const MORE_LINKS = { motto, schoolClass, organising, operating, account, about };
