import { APP_PAGES } from "@yearbook/common/rules/links";
import type { StackScreens } from "../stackScreen";

export type AboutParams = Record<
  "Support" | "HouseRules" | "Privacy" | "Imprint" | "Licences",
  undefined
>;

export const aboutScreens: StackScreens<AboutParams> = {
  Support: {
    path: "/app/support",
    title: { en: "Help", de: "Hilfe" },
    access: "public",
    load: () => import("../../screens/about/SupportScreen"),
  },
  HouseRules: {
    path: "/app/rules",
    title: { en: "House rules", de: "Hausregeln" },
    access: "public",
    load: () => import("../../screens/about/HouseRulesScreen"),
  },
  Privacy: {
    path: APP_PAGES.privacy,
    title: { en: "Privacy", de: "Datenschutz" },
    access: "public",
    load: () => import("../../screens/about/PrivacyScreen"),
  },
  Imprint: {
    path: "/app/imprint",
    title: { en: "Imprint", de: "Impressum" },
    access: "public",
    load: () => import("../../screens/about/ImprintScreen"),
  },
  Licences: {
    path: "/app/licences",
    title: { en: "Licences", de: "Lizenzen" },
    access: "public",
    load: () => import("../../screens/about/LicencesScreen"),
  },
};
