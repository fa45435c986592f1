import type { StackScreens } from "../stackScreen";

export type ProfilesParams = {
  Profiles: undefined;
  MyProfile: undefined;
  ProfileTemplate: undefined;
  Profile: { id: string };
};

export const profilesScreens: StackScreens<ProfilesParams> = {
  Profiles: {
    path: "/app/profiles",
    title: { en: "Profiles", de: "Steckbriefe" },
    access: "member",
    load: () => import("../../screens/profiles/ProfilesScreen"),
  },
  MyProfile: {
    path: "/app/profiles/mine",
    title: { en: "My profile", de: "Mein Steckbrief" },
    access: "member",
    load: () => import("../../screens/profiles/MyProfileScreen"),
  },
  ProfileTemplate: {
    path: "/app/profiles/template",
    title: { en: "Profile template", de: "Steckbrief-Vorlage" },
    access: "organiser",
    load: () => import("../../screens/profiles/TemplateScreen"),
  },
  Profile: {
    path: "/app/profiles/:id",
    title: { en: "Profile", de: "Steckbrief" },
    access: "member",
    load: () => import("../../screens/profiles/ProfileScreen"),
  },
};
