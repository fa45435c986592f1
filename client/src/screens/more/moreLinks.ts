import { mdiFolderZipOutline, mdiTableLarge } from "@mdi/js";
import type { FeatureParams } from "../../routes/stackScreens";

/** A row takes its label, and who sees it, from the screen's route. */
interface MoreLink {
  screen: keyof FeatureParams;
  icon: string;
}

const motto: MoreLink[] = [];

const schoolClass: MoreLink[] = [];

const organising: MoreLink[] = [
  { screen: "OrderOverview", icon: mdiTableLarge },
  { screen: "ExportCentre", icon: mdiFolderZipOutline },
];

const operating: MoreLink[] = [];

const account: MoreLink[] = [];

const about: MoreLink[] = [];

export const MORE_LINKS = { motto, schoolClass, organising, operating, account, about };
