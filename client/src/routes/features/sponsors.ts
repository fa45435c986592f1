import type { StackScreens } from "../stackScreen";

export type SponsorsParams = {
  Sponsors: undefined;
  NewSponsor: undefined;
  Sponsor: { id: string };
};

export const sponsorsScreens: StackScreens<SponsorsParams> = {
  Sponsors: {
    path: "/app/sponsors",
    title: { en: "Sponsors", de: "Sponsoren" },
    access: "organiser",
    load: () => import("../../screens/sponsors/SponsorsScreen"),
  },
  NewSponsor: {
    path: "/app/sponsors/new",
    title: { en: "New sponsor", de: "Neuer Sponsor" },
    access: "organiser",
    load: () => import("../../screens/sponsors/NewSponsorScreen"),
  },
  Sponsor: {
    path: "/app/sponsors/:id",
    title: { en: "Sponsor", de: "Sponsor" },
    access: "organiser",
    load: () => import("../../screens/sponsors/SponsorScreen"),
  },
};
